import { passwordChangeSchema } from '@intray/rules/accounts/schemas.js';
import NewPasswordField from '../../components/auth/NewPasswordField';
import AppButton from '../../components/common/AppButton';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import PasswordField from '../../components/fields/PasswordField';
import CredentialResetNotice from '../../components/more/CredentialResetNotice';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { goBackIfFocused } from '../../services/navigation';
import { showToast } from '../../services/toasts';
import { changePassword, signOut } from '../../store/sessionStore';

/** Changes the password: by choice, or as the route FirstPassword, before anything else opens. */
const PasswordScreen = ({ navigation, route }) => {
  const isRequired = route.name === 'FirstPassword';
  const form = useAppForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  const [submit, isSubmitting] = useSubmit(form, async (passwords) => {
    await changePassword(passwords);
    showToast('Password changed');
    if (!isRequired) goBackIfFocused(navigation);
  });

  return (
    <Screen
      title={isRequired ? 'Choose your password' : 'Change password'}
      leading={isRequired ? null : undefined}
    >
      <ScrollBody>
        <CredentialResetNotice />
        <NoticeStrip
          tone="action"
          icon="information"
          message={
            isRequired
              ? 'Replace the password that your administrator gave you with one that only you know.'
              : 'Your other devices will be signed out.'
          }
        />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <NewPasswordField control={form.control} onSubmitEditing={submit} />
        <AppButton label="Save password" isLoading={isSubmitting} onPress={submit} />
        {isRequired ? <AppButton variant="text" label="Sign out" onPress={signOut} /> : null}
      </ScrollBody>
    </Screen>
  );
};

export default PasswordScreen;
