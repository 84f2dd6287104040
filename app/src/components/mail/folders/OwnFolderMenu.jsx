import { useState } from 'react';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { openTabScreen } from '../../../services/navigation';
import { showToast } from '../../../services/toasts';
import { deleteMailFolder, renameMailFolder } from '../../../store/mail/mailboxStore';
import MenuButton from '../../common/MenuButton';
import NameSheet from '../../common/NameSheet';

const OwnFolderMenu = ({ folder }) => {
  const [isRenaming, setIsRenaming] = useState(false);
  const [deleteFolder, isDeleting] = useConfirmedAction(
    {
      title: `Delete ${folder.name}?`,
      message: 'No mail is deleted. It goes back to Inbox or Sent.',
      confirmLabel: 'Delete',
    },
    async () => {
      await deleteMailFolder(folder.id);
      openTabScreen('Mailbox', { folder: 'inbox' });
      showToast('Folder deleted');
    },
  );

  return (
    <>
      <MenuButton
        label="Folder options"
        title={folder.name}
        isLoading={isDeleting}
        actions={[
          { label: 'Rename folder', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: 'Delete folder', icon: 'delete-outline', tone: 'danger', onPress: deleteFolder },
        ]}
      />
      {isRenaming ? (
        <NameSheet
          title="Rename folder"
          initialName={folder.name}
          onSubmit={(name) => renameMailFolder(folder.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      ) : null}
    </>
  );
};

export default OwnFolderMenu;
