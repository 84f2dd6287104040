import { getZonedDate } from '@intray/rules/dates.js';
import { create } from 'zustand';
import { accountApi } from '../api/account';
import { httpEvents, setSessionToken } from '../api/client';
import { getDevice } from '../services/device';
import { openMemberStorage } from '../services/memberStorage';
import { notifySessionEnd, notifySessionStart } from '../services/sessionEvents';
import { addServerEventListener } from '../services/socket';
import { isSameJson } from '../utils/objects';
import { connectionEvents } from './connectionStore';

const SESSION_ITEM = 'session';
const ACCOUNT_KEY = 'account';

/** `status` is 'restoring', 'signedOut' or 'signedIn'. `account` is `{member, company}`. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  token: null,
  account: null,
  hasExpired: false,
}));

let storage = null;

export const useCurrentMember = () => useSessionStore((state) => state.account?.member);
export const useCompany = () => useSessionStore((state) => state.account?.company);
export const getAccount = () => useSessionStore.getState().account;
export const getCompanyToday = () => getZonedDate(new Date(), getAccount().company.timeZone);

httpEvents.addListener('unauthenticated', () => endSession({ hasExpired: true }));
connectionEvents.addListener('account', setAccount);
// A failed refresh is repeated when the socket reconnects.
addServerEventListener('org.changed', () => accountApi.getAccount().then(setAccount, () => {}));

/** Resumes the stored session without a request, so that the app also starts offline. */
export async function restoreSession() {
  const { secureStore, downloads } = getDevice();
  downloads.deleteAllDownloads();
  const session = JSON.parse(await secureStore.getItem(SESSION_ITEM));
  const memberStorage = session && (await openMemberStorage(session.memberId));
  const account = await memberStorage?.readValue(ACCOUNT_KEY);
  if (account) await startSession(session.token, account, memberStorage);
  else useSessionStore.setState({ status: 'signedOut' });
}

export async function signIn(credentials) {
  const { token, ...account } = await accountApi.signIn(credentials);
  const memberId = account.member.id;
  const memberStorage = await openMemberStorage(memberId);
  await memberStorage.writeValue(ACCOUNT_KEY, account);
  await getDevice().secureStore.setItem(SESSION_ITEM, JSON.stringify({ token, memberId }));
  await startSession(token, account, memberStorage);
}

export async function signOut() {
  // Offline, the device forgets the token and the server lets it expire.
  accountApi.signOut().catch(() => {});
  await endSession({ hasExpired: false });
}

export async function changePassword(passwords) {
  await setAccount(await accountApi.changePassword(passwords));
}

/** Replaces the account with `{member, company}` from the server. */
export async function setAccount(account) {
  if (!storage || isSameJson(account, getAccount())) return;
  useSessionStore.setState({ account });
  await storage.writeValue(ACCOUNT_KEY, account);
}

async function startSession(token, account, memberStorage) {
  storage = memberStorage;
  setSessionToken(token);
  await notifySessionStart(storage);
  useSessionStore.setState({ status: 'signedIn', token, account, hasExpired: false });
}

// Drafts and the send queue stay in the member's encrypted storage; the cache is deleted.
async function endSession({ hasExpired }) {
  if (!storage) return;
  const { secureStore, downloads } = getDevice();
  storage = null;
  setSessionToken(null);
  useSessionStore.setState({ status: 'signedOut', token: null, account: null, hasExpired });
  downloads.deleteAllDownloads();
  await Promise.all([notifySessionEnd(), secureStore.deleteItem(SESSION_ITEM)]);
}
