import { pinChangeSchema } from '@intray/rules/notes/schemas.js';
import AppButton from '../../components/common/AppButton';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import PasswordField from '../../components/fields/PasswordField';
import PinField from '../../components/notes/PinField';
import { useAction } from '../../hooks/useAction';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { goBackIfFocused } from '../../services/navigation';
import { showToast } from '../../services/toasts';
import { deleteStoredPin, setNotePin } from '../../store/notePinStore';

const NotePinScreen = ({ navigation }) => {
  const form = useAppForm(pinChangeSchema, { password: '', pin: '' });
  const { methodName, hasStoredPin } = useBiometricStatus();

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await setNotePin(values);
    showToast('PIN saved');
    goBackIfFocused(navigation);
  });

  const [disableBiometrics] = useAction(async () => {
    await deleteStoredPin();
    showToast('Secure notes now ask for your PIN');
  });

  return (
    <Screen title="Secure note PIN">
      <ScrollBody>
        <NoticeStrip
          tone="action"
          icon="information"
          message="Your PIN opens all your secure notes. If you forget it, set a new one here: no note is lost."
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Account password"
          autoComplete="current-password"
        />
        <PinField control={form.control} label="New PIN" onSubmitEditing={submit} />
        <AppButton label="Save PIN" isLoading={isSubmitting} onPress={submit} />
        {hasStoredPin ? (
          <AppButton
            variant="outline"
            icon="fingerprint-off"
            label={`Stop using ${methodName}`}
            onPress={disableBiometrics}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
};

export default NotePinScreen;
