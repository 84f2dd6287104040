import { Platform } from 'react-native';

const IOS_MODAL_DISMISS_MS = 400;

/** iOS drops a picker or modal that is presented while another modal is still fading out. */
export function runAfterModalCloses(action) {
  if (Platform.OS === 'ios') setTimeout(action, IOS_MODAL_DISMISS_MS);
  else action();
}
