import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';

/** Each `number` is a result of `toDialString`. */
export const phone = {
  /** Android only. It needs the phone permission. */
  placeCall: (number) =>
    startActivityAsync('android.intent.action.CALL', { data: `tel:${number}` }),
  openDialer: (number) => openURL(`tel:${number}`),
  openMessagingApp: (number) => openURL(`sms:${number}`),
};
