import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { goBackIfFocused } from '../../services/navigation';
import { deleteArchiveFolder, renameArchiveFolder } from '../../store/archiveStore';
import MenuButton from '../common/MenuButton';
import NameSheet from '../common/NameSheet';

const ArchiveFolderMenu = ({ folder }) => {
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);

  const confirmation = {
    title: 'Delete this folder?',
    message: 'Its items stay in your archive, under All my items.',
    confirmLabel: 'Delete',
  };
  const [deleteFolder] = useConfirmedAction(confirmation, async () => {
    await deleteArchiveFolder(folder.id);
    goBackIfFocused(navigation);
  });

  return (
    <>
      <MenuButton
        label="Folder options"
        title={folder.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: 'Delete folder', icon: 'delete-outline', tone: 'danger', onPress: deleteFolder },
        ]}
      />
      {isRenaming ? (
        <NameSheet
          title="Rename folder"
          initialName={folder.name}
          onSubmit={(name) => renameArchiveFolder(folder.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      ) : null}
    </>
  );
};

export default ArchiveFolderMenu;
