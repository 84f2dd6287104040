import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { goBackIfFocused } from '../services/navigation';
import { requestConfirmation } from '../store/confirmationStore';

/**
 * Asks before the screen closes with unsaved changes in `form`. It is for forms without a draft.
 * Returns a function that closes the screen without asking, to call after a save.
 */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeScreen() {
    isSavedRef.current = true;
    goBackIfFocused(navigation);
  };
}

export const confirmDiscard = () =>
  requestConfirmation({
    title: 'Discard changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
