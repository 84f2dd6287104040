import { useState } from 'react';
import { findFolder, useMailFolders } from '../../../hooks/mail/useMailFolders';
import AppButton from '../../common/AppButton';
import OptionSheet from '../../fields/OptionSheet';
import { getFolderAppearance } from './folderAppearance';
import NewMailFolderSheet from './NewMailFolderSheet';

/** Calls `onSelect` with the folder that `rows` are to be moved to. */
const MoveMailSheet = ({ rows, onSelect, onClose }) => {
  const folders = useMailFolders();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const destinations = [
    findFolder(folders, rows.every((row) => row.outgoing) ? 'sent' : 'inbox'),
    ...folders.filter((folder) => folder.custom),
    findFolder(folders, 'junk'),
  ].filter((folder) => folder.id !== rows[0].folder);

  return (
    <OptionSheet
      title="Move to folder"
      options={destinations.map(({ id, name, custom }) => ({
        value: id,
        label: name,
        icon: getFolderAppearance(id).icon,
        tone: custom ? 'brand' : 'secondary',
      }))}
      onSelect={(folderId) => onSelect(findFolder(folders, folderId))}
      onClose={onClose}
      footer={
        <>
          <AppButton
            variant="outline"
            icon="folder-plus-outline"
            label="New folder"
            onPress={() => setIsCreatingFolder(true)}
            className="flex-1"
          />
          {isCreatingFolder ? (
            <NewMailFolderSheet onClose={() => setIsCreatingFolder(false)} />
          ) : null}
        </>
      }
    />
  );
};

export default MoveMailSheet;
