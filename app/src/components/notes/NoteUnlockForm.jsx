import { noteUnlockSchema } from '@intray/rules/notes/schemas.js';
import { useAction } from '../../hooks/useAction';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { openScreen } from '../../services/navigation';
import { storePin, unlockNote, unlockNoteWithBiometrics } from '../../store/notePinStore';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import UnlockHeading from '../common/UnlockHeading';
import SwitchField from '../fields/SwitchField';
import PinField from './PinField';

/** Calls `onUnlock` with the note's content once the server has accepted the PIN. */
const NoteUnlockForm = ({ noteId, onUnlock }) => {
  const { methodName, hasStoredPin } = useBiometricStatus();
  const form = useAppForm(noteUnlockSchema, { pin: '', shouldStorePin: false });

  const [submit, isSubmitting] = useSubmit(form, async ({ pin, shouldStorePin }) => {
    const note = await unlockNote(noteId, pin);
    if (shouldStorePin) await storePin(pin);
    // The form stays mounted if the member has left meanwhile, and must not keep the PIN.
    form.reset();
    onUnlock(note);
  });

  const [unlockWithBiometrics, isChecking] = useAction(async () =>
    onUnlock(await unlockNoteWithBiometrics(noteId)),
  );

  return (
    <Card>
      <UnlockHeading title="Secure note" subtitle="Confirm that it is you to read it" />
      {hasStoredPin ? (
        <AppButton
          icon="fingerprint"
          label={`Unlock with ${methodName}`}
          isLoading={isChecking}
          onPress={unlockWithBiometrics}
        />
      ) : null}
      <PinField control={form.control} label="PIN" onSubmitEditing={submit} />
      {methodName && !hasStoredPin ? (
        <SwitchField
          control={form.control}
          name="shouldStorePin"
          label={`Use ${methodName} next time`}
        />
      ) : null}
      <AppButton
        variant={hasStoredPin ? 'outline' : 'primary'}
        label="Unlock"
        isLoading={isSubmitting}
        onPress={submit}
      />
      <AppButton variant="text" label="Forgot your PIN?" onPress={() => openScreen('NotePin')} />
    </Card>
  );
};

export default NoteUnlockForm;
