import { codeRedemptionSchema } from '@intray/rules/accounts/schemas.js';
import { accountApi } from '../../api/account';
import LoginFields, { IDENTIFIER_INPUT_PROPS } from '../../components/auth/LoginFields';
import NewPasswordField from '../../components/auth/NewPasswordField';
import AppButton from '../../components/common/AppButton';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import TextField from '../../components/fields/TextField';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { showToast } from '../../services/toasts';
import { usePreferenceStore } from '../../store/preferenceStore';
import { signIn } from '../../store/sessionStore';

const RedeemCodeScreen = ({ navigation, route }) => {
  const { login, isCodeRequested } = route.params;
  const form = useAppForm(codeRedemptionSchema, { ...login, code: '', newPassword: '' });

  const [submit, isSubmitting] = useSubmit(form, async (redemption) => {
    const { companyCode, userId, newPassword } = redemption;
    await accountApi.redeemCode(redemption);
    usePreferenceStore.setState({ companyCode });
    showToast('Password saved');
    // The code is used up, so a failed sign-in continues on the Sign-in screen.
    await signIn({ companyCode, userId, password: newPassword }).catch(() => navigation.popToTop());
  });

  return (
    <Screen title="Set your password">
      <ScrollBody>
        {isCodeRequested ? (
          <NoticeStrip
            tone="action"
            icon="email-fast-outline"
            title="Check your mail"
            message="If this account has a recovery address, a code is on its way there."
          />
        ) : null}
        <LoginFields form={form} onDone={() => form.setFocus('code')} />
        <TextField
          control={form.control}
          name="code"
          label="Code"
          icon="key-outline"
          hint="From the newest mail that Intray sent you"
          autoComplete="one-time-code"
          onSubmitEditing={() => form.setFocus('newPassword')}
          {...IDENTIFIER_INPUT_PROPS}
        />
        <NewPasswordField control={form.control} onSubmitEditing={submit} />
        <AppButton label="Save and sign in" isLoading={isSubmitting} onPress={submit} />
      </ScrollBody>
    </Screen>
  );
};

export default RedeemCodeScreen;
