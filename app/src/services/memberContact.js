import { toDialString } from '@intray/rules/org/phoneNumbers.js';
import { getDirectory } from '../store/directoryStore';
import { getAccount } from '../store/sessionStore';
import { getDevice } from './device';
import { showToast, showWarningToast } from './toasts';

export async function callMember(member) {
  const { permissions, phone } = getDevice();
  const number = toDialString(member.phone);
  const openDialer = () =>
    phone.openDialer(number).catch(() => showWarningToast('This device cannot make calls'));
  const canCallDirectly = (await permissions.requestPermission('phone')) === 'granted';
  await (canCallDirectly ? phone.placeCall(number).catch(openDialer) : openDialer());
}

export const openSmsComposer = (member) =>
  getDevice()
    .phone.openMessagingApp(toDialString(member.phone))
    .catch(() => showWarningToast('This device cannot send text messages'));

export async function saveMemberContact({ name, title, unitId, phone, email }) {
  const { permissions, contacts } = getDevice();
  if ((await permissions.requestPermission('contacts')) !== 'granted') {
    const action = { label: 'Settings', onPress: permissions.openSystemSettings };
    showWarningToast(
      `${name} was not saved, because Intray has no access to your contacts.`,
      action,
    );
    return;
  }
  await contacts.saveContact({
    name,
    phone,
    email,
    jobTitle: title,
    company: getAccount().company.name,
    department: getDirectory().findUnit(unitId)?.name,
  });
  showToast(`${name} is saved to your contacts`);
}
