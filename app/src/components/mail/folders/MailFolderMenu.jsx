import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '../../../services/navigation';
import { openSideMenu } from '../../../store/sideMenuStore';
import AppText from '../../common/AppText';
import CountBadge from '../../common/CountBadge';
import Divider from '../../common/Divider';
import SideMenu from '../../navigation/SideMenu';
import SideMenuItem from '../../navigation/SideMenuItem';
import { getFolderAppearance } from './folderAppearance';
import NewMailFolderSheet from './NewMailFolderSheet';

const MailFolderMenu = ({ folders, activeFolderId, onSelect, onClose }) => {
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  const closeAndRun = (action) => () => {
    onClose();
    action();
  };

  const renderFolder = (folder) => (
    <FolderItem
      key={folder.id}
      folder={folder}
      isActive={folder.id === activeFolderId}
      onPress={closeAndRun(() => onSelect(folder.id))}
    />
  );

  return (
    <SideMenu label="Mail folders" onClose={onClose}>
      {folders.filter((folder) => !folder.custom).map(renderFolder)}
      <AppText variant="overline" role="heading" className="px-4 pb-1 pt-4">
        My folders
      </AppText>
      {folders.filter((folder) => folder.custom).map(renderFolder)}
      <SideMenuItem
        label="New folder"
        icon="folder-plus-outline"
        tone="action"
        onPress={() => setIsCreatingFolder(true)}
      />
      <View className="py-2">
        <Divider />
      </View>
      <SideMenuItem
        label="Mail settings"
        icon="cog-outline"
        onPress={closeAndRun(() => openScreen('MailSettings'))}
      />
      <SideMenuItem
        label="Other modules"
        icon="view-grid-outline"
        onPress={closeAndRun(openSideMenu)}
      />
      {isCreatingFolder ? <NewMailFolderSheet onClose={() => setIsCreatingFolder(false)} /> : null}
    </SideMenu>
  );
};

const FolderItem = ({ folder, ...itemProps }) => {
  const showsTotal = isUnsentFolder(folder.id);
  const count = showsTotal ? folder.total : folder.unread;
  const countLabel = showsTotal ? `${count}` : `${count} unread`;
  return (
    <SideMenuItem
      label={folder.name}
      aria-label={count > 0 ? `${folder.name}, ${countLabel}` : folder.name}
      icon={getFolderAppearance(folder.id).icon}
      trailing={<CountBadge count={count} tone={showsTotal ? 'secondary' : 'action'} />}
      {...itemProps}
    />
  );
};

export default MailFolderMenu;
