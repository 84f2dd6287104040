import { loginSchema } from '@intray/rules/accounts/schemas.js';
import { accountApi } from '../../api/account';
import LoginFields from '../../components/auth/LoginFields';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';

const RequestCodeScreen = ({ navigation, route }) => {
  const form = useAppForm(loginSchema, route.params.login);
  const [submit, isSubmitting] = useSubmit(form, async (login) => {
    await accountApi.requestCode(login);
    navigation.navigate('RedeemCode', { login, isCodeRequested: true });
  });

  return (
    <Screen title="Forgot password">
      <ScrollBody>
        <AppText>
          We mail a code to your recovery address. If you have none, ask your administrator for a
          first password.
        </AppText>
        <LoginFields form={form} onDone={submit} />
        <AppButton label="Mail me a code" isLoading={isSubmitting} onPress={submit} />
      </ScrollBody>
    </Screen>
  );
};

export default RequestCodeScreen;
