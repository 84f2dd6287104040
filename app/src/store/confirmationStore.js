import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { addSessionListener } from '../services/sessionEvents';

export const useConfirmationStore = create(() => ({
  confirmation: null,
  // The mounted ConfirmHosts, bottom first. Only the last one shows the dialog.
  hostIds: [],
}));

addSessionListener({ onEnd: () => answerConfirmation(false) });

/** Shows `{title, message, confirmLabel, cancelLabel, icon, tone}`; resolves to true on confirm. */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
  );
}

/** Returns whether a dialog was open. */
export function answerConfirmation(isConfirmed) {
  const { confirmation } = useConfirmationStore.getState();
  if (!confirmation) return false;
  useConfirmationStore.setState({ confirmation: null });
  confirmation.resolve(isConfirmed);
  return true;
}
