import { testMailSchema } from '@intray/rules/org/schemas.js';
import { useState } from 'react';
import { View } from 'react-native';
import { adminApi } from '../../api/admin';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AddressField from '../../components/fields/AddressField';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useCurrentMember } from '../../store/sessionStore';

const TestMailScreen = () => {
  const form = useAppForm(testMailSchema, { to: useCurrentMember().recoveryEmail ?? '' });
  const [result, setResult] = useState(null);
  const [submit, isSubmitting] = useSubmit(form, async (input) => {
    setResult(null);
    setResult(await adminApi.sendTestMail(input));
  });

  return (
    <Screen title="Test mail">
      <ScrollBody>
        <AppText>
          Outside mail and password codes leave through your company’s mail server. Check it with a
          mailbox that you can open.
        </AppText>
        <AddressField control={form.control} name="to" label="Send to" onSubmitEditing={submit} />
        <AppButton icon="send" label="Send test mail" isLoading={isSubmitting} onPress={submit} />
        {result ? <TestResult {...result} /> : null}
      </ScrollBody>
    </Screen>
  );
};

const TestResult = ({ accepted, reason }) => (
  <View role="alert">
    {accepted ? (
      <NoticeStrip
        tone="good"
        icon="check-circle"
        title="Handed to the mail server"
        message="Look for it in that mailbox, and in its spam folder."
      />
    ) : (
      <NoticeStrip tone="danger" title="The mail was not sent" message={reason} />
    )}
  </View>
);

export default TestMailScreen;
