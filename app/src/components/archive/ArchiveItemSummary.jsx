import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { MODULES } from '../../constants/modules';
import { useDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';
import { getFileIcon } from '../../utils/fileTypes';
import { formatByteCount, formatListTime } from '../../utils/format';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

const SOURCE_LABELS = { approval: 'Approval', mail: 'Mail', report: 'Report' };

/** Names the item's folder too, if it is among `folders`. */
const ArchiveItemSummary = ({ item, folders = [], titleLineCount }) => {
  const { title, sourceModule, file, folderId, createdAt } = item;
  const { icon, tone } = sourceModule ? MODULES[sourceModule] : getFileIcon(file.mime);
  const sharingText = describeSharing(item, useCurrentMember(), useDirectory());
  const details = [
    sourceModule ? SOURCE_LABELS[sourceModule] : formatByteCount(file.sizeBytes),
    formatListTime(createdAt),
    folders.find(({ id }) => id === folderId)?.name,
  ];

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size="medium" />
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        <AppText variant="meta">{details.filter(Boolean).join(' · ')}</AppText>
        {sharingText ? (
          <AppText variant="meta" tone="good">
            {sharingText}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

function describeSharing({ ownerId, sharedWith }, currentMember, { getMember }) {
  if (ownerId !== currentMember.id) return `Shared by ${getMember(ownerId).name}`;
  if (sharedWith.length === 0) return null;
  const [firstId, ...otherIds] = sharedWith;
  const othersText = otherIds.length > 0 ? ` and ${formatCount(otherIds.length, 'other')}` : '';
  return `Shared with ${getMember(firstId).name}${othersText}`;
}

export default ArchiveItemSummary;
