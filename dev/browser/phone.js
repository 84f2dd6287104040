import { showToast } from '../../app/src/services/toasts';

const createStandIn = (description, icon) => async (number) =>
  showToast(`On a phone this ${description} ${number}`, { icon, tone: 'action' });

/** A browser cannot call or text, so a toast says what the phone would do. */
export const phone = {
  placeCall: createStandIn('calls', 'phone'),
  openDialer: createStandIn('opens the dialer with', 'dialpad'),
  openMessagingApp: createStandIn('starts a text message to', 'message-text'),
};
