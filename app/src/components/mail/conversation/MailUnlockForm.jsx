import { mailUnlockSchema } from '@intray/rules/mail/schemas.js';
import { View } from 'react-native';
import { useAppForm, useSubmit } from '../../../hooks/useAppForm';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import IconTile from '../../common/IconTile';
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
      <View className="flex-row items-center gap-3">
        <IconTile icon="lock-outline" tone="brand" />
        <View className="flex-1">
          <AppText variant="rowTitle" role="heading">
            Secure mail
          </AppText>
          <AppText variant="meta">Enter the password that the sender gave you</AppText>
        </View>
      </View>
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
