import { mailUnlockSchema } from '@intray/rules/mail/schemas.js';
import { useAppForm, useSubmit } from '../../../hooks/useAppForm';
import AppButton from '../../common/AppButton';
import UnlockHeading from '../../common/UnlockHeading';
import PasswordField from '../../fields/PasswordField';

const MailUnlockForm = ({ hint, onUnlock }) => {
  const form = useAppForm(mailUnlockSchema, { password: '' });
  const [submit, isSubmitting] = useSubmit(form, async ({ password }) => {
    await onUnlock(password);
    // The form stays mounted if the member has left meanwhile, and must not keep the password.
    form.reset();
  });

  return (
    <>
      <UnlockHeading title="Secure mail" subtitle="Enter the password that the sender gave you" />
      <PasswordField
        control={form.control}
        name="password"
        label="Mail password"
        hint={hint ? `Hint: ${hint}` : undefined}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <AppButton label="Unlock" isLoading={isSubmitting} onPress={submit} />
    </>
  );
};

export default MailUnlockForm;
