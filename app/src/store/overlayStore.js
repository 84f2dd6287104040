import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { addSessionListener } from '../services/sessionEvents';

export const useOverlayStore = create(() => ({
  isSideMenuOpen: false,
  confirmation: null,
  // The mounted ConfirmHosts, bottom first. Only the last one shows the dialog.
  confirmHostIds: [],
}));

addSessionListener({
  onEnd() {
    closeSideMenu();
    answerConfirmation(false);
  },
});

export const openSideMenu = () => useOverlayStore.setState({ isSideMenuOpen: true });
export const closeSideMenu = () => useOverlayStore.setState({ isSideMenuOpen: false });

/** Shows `{title, message, confirmLabel, cancelLabel, icon, tone}`; resolves to true on confirm. */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  answerConfirmation(false);
  return new Promise((resolve) =>
    useOverlayStore.setState({ confirmation: { ...options, resolve } }),
  );
}

/** Returns whether a dialog was open. */
export function answerConfirmation(isConfirmed) {
  const { confirmation } = useOverlayStore.getState();
  if (!confirmation) return false;
  useOverlayStore.setState({ confirmation: null });
  confirmation.resolve(isConfirmed);
  return true;
}
