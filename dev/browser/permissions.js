import { showToast } from '../../app/src/services/toasts';

const MEDIA_CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };
const STATUSES_BY_BROWSER_STATE = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

/**
 * Camera and microphone are the browser's own. Contacts and phone are granted, unless
 * localStorage holds another status under `permission/contacts` or `permission/phone`.
 */
export const permissions = {
  getStatus,

  async requestPermission(name) {
    if (!MEDIA_CONSTRAINTS[name]) return getStatus(name);
    try {
      const stream = await navigator.mediaDevices.getUserMedia(MEDIA_CONSTRAINTS[name]);
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async openSystemSettings() {
    showToast("On a phone this opens Intray's system settings", { icon: 'cog', tone: 'action' });
  },
};

async function getStatus(name) {
  if (!MEDIA_CONSTRAINTS[name]) return localStorage.getItem(`permission/${name}`) ?? 'granted';
  return STATUSES_BY_BROWSER_STATE[(await navigator.permissions.query({ name })).state];
}
