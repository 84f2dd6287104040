import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { usePagedList } from '../../hooks/usePagedList';
import { openScreen } from '../../services/navigation';
import { archiveFolderStore } from '../../store/archiveStore';
import { MAX_LABEL_FONT_SCALE } from '../../theme/fontScales';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import NewFolderButton from './NewFolderButton';

const ArchiveFolderGrid = () => {
  const { items: folders } = usePagedList(archiveFolderStore);
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="overline" role="heading">
          Folders
        </AppText>
        <NewFolderButton variant="text" className="-mr-4" />
      </View>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
        {folders.map(({ id, name, itemCount }) => (
          <FolderCard
            key={id}
            icon="folder"
            tone="brand"
            name={name}
            caption={formatCount(itemCount, 'item')}
            onPress={() => openScreen('ArchiveFolder', { id })}
          />
        ))}
        <FolderCard
          icon="folder-account"
          tone="good"
          name="Shared with me"
          caption="By colleagues"
          onPress={() => openScreen('SharedWithMe')}
        />
      </View>
    </View>
  );
};

const FolderCard = ({ icon, tone, name, caption, onPress }) => (
  <View className="w-1/2 px-1.5">
    <Card isPadded={false} onPress={onPress} className="grow flex-row items-center gap-2 p-3">
      <Icon name={icon} tone={tone} size={28} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {name}
        </AppText>
        <AppText variant="meta">{caption}</AppText>
      </View>
    </Card>
  </View>
);

export default ArchiveFolderGrid;
