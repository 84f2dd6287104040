import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { View } from 'react-native';
import { findFolder, useMailFolders } from '../../../hooks/mail/useMailFolders';
import AppText from '../../common/AppText';
import StatePill from '../../common/StatePill';
import { getFolderAppearance } from '../folders/folderAppearance';
import StarButton from '../StarButton';

const ConversationHeading = ({ mail, row }) => {
  const folder = findFolder(useMailFolders(), row.folder);
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-2 pt-2">
        <AppText variant="heading" role="heading" selectable>
          {getSubjectLabel(mail)}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          <View className="max-w-full">
            <StatePill label={folder.name} icon={getFolderAppearance(folder.id).icon} />
          </View>
          {mail.secure ? <StatePill label="Secure" icon="lock" tone="brand" /> : null}
        </View>
      </View>
      {isUnsentFolder(row.folder) ? null : <StarButton row={row} label="Star" />}
    </View>
  );
};

export default ConversationHeading;
