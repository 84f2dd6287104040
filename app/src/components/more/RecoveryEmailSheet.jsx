import { recoveryEmailChangeSchema } from '@intray/rules/accounts/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { changeRecoveryEmail } from '../../store/profileStore';
import FormSheet from '../common/FormSheet';
import AddressField from '../fields/AddressField';
import PasswordField from '../fields/PasswordField';

const RecoveryEmailSheet = ({ recoveryEmail, onClose }) => {
  const form = useAppForm(recoveryEmailChangeSchema, { recoveryEmail, currentPassword: '' });
  return (
    <FormSheet
      title="Your recovery address"
      subtitle="It gets a code if you forget your password"
      form={form}
      submitLabel="Save"
      onSubmit={changeRecoveryEmail}
      onClose={onClose}
    >
      <AddressField
        control={form.control}
        name="recoveryEmail"
        label="Recovery address"
        hint="A personal mailbox. Only you and administrators see it."
      />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
    </FormSheet>
  );
};

export default RecoveryEmailSheet;
