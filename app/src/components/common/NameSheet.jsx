import { nameInputSchema } from '@intray/rules/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import TextField from '../fields/TextField';
import FormSheet from './FormSheet';

/** Asks for one name, as when a folder or group is created or renamed. */
const NameSheet = ({ title, initialName = '', submitLabel = 'Save', onSubmit, onClose }) => {
  const form = useAppForm(nameInputSchema, { name: initialName });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={({ name }) => onSubmit(name)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus />
    </FormSheet>
  );
};

export default NameSheet;
