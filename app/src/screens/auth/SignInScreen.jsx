import { signInSchema } from '@intray/rules/accounts/schemas.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LoginFields from '../../components/auth/LoginFields';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import FormScrollView from '../../components/common/FormScrollView';
import Logo from '../../components/common/Logo';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import PasswordField from '../../components/fields/PasswordField';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { usePreferenceStore } from '../../store/preferenceStore';
import { signIn, useSessionStore } from '../../store/sessionStore';
import { getErrorMessage } from '../../utils/errors';

const SignInScreen = ({ navigation }) => {
  const insets = useSafeAreaInsets();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const companyCode = usePreferenceStore((state) => state.companyCode);
  const [errorMessage, setErrorMessage] = useState(null);
  const form = useAppForm(signInSchema, { companyCode, userId: '', password: '' });

  const [submit, isSubmitting] = useSubmit(form, async (credentials) => {
    setErrorMessage(null);
    try {
      await signIn(credentials);
      usePreferenceStore.setState({ companyCode: credentials.companyCode });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  function openWithLogin(screen) {
    const { password, ...login } = form.getValues();
    navigation.navigate(screen, { login });
  }

  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <FormScrollView contentContainerClassName="grow justify-center">
        <View className="w-full max-w-md gap-4 self-center p-6">
          <View className="mb-4 items-center gap-2">
            <Logo />
            <AppText variant="figure" role="heading" className="mt-3">
              Intray
            </AppText>
            <AppText tone="secondary">Sign in to your working day</AppText>
          </View>
          {hasExpired ? (
            <NoticeStrip
              title="You were signed out"
              message="Sign in again. Your drafts are kept."
            />
          ) : null}
          <LoginFields form={form} onDone={() => form.setFocus('password')} />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          {errorMessage ? (
            <View role="alert">
              <NoticeStrip tone="danger" message={errorMessage} />
            </View>
          ) : null}
          <AppButton label="Sign in" isLoading={isSubmitting} onPress={submit} className="mt-2" />
          <View className="flex-row flex-wrap justify-center">
            <AppButton
              variant="text"
              label="Forgot password"
              onPress={() => openWithLogin('RequestCode')}
            />
            <AppButton
              variant="text"
              label="I have a code"
              onPress={() => openWithLogin('RedeemCode')}
            />
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
};

export default SignInScreen;
