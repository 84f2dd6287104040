import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createMailFolder } from '../../../store/mail/mailboxStore';
import NameSheet from '../../common/NameSheet';

const NewMailFolderSheet = ({ onClose }) => {
  const [id] = useState(randomUUID);
  return (
    <NameSheet
      title="New folder"
      submitLabel="Create folder"
      onSubmit={(name) => createMailFolder({ id, name })}
      onClose={onClose}
    />
  );
};

export default NewMailFolderSheet;
