import { useState } from 'react';
import { createArchiveFolder } from '../../store/archiveStore';
import AppButton from '../common/AppButton';
import NameSheet from '../common/NameSheet';

const NewFolderButton = (buttonProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton
        icon="folder-plus-outline"
        label="New folder"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen ? (
        <NameSheet
          title="New folder"
          submitLabel="Create folder"
          onSubmit={createArchiveFolder}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default NewFolderButton;
