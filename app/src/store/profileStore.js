import { accountApi } from '../api/account';
import { defineQueuedAction, useQueuedEntries } from '../services/sendQueue';
import { setAccount, useCurrentMember } from './sessionStore';

const MUTE_ACTION_KIND = 'profile.muteModules';

export const updateProfile = (changes) => accountApi.updateProfile(changes).then(setAccount);

export const changeRecoveryEmail = (input) =>
  accountApi.changeRecoveryEmail(input).then(setAccount);

export const setMutedModules = defineQueuedAction(MUTE_ACTION_KIND, {
  send: (mutedModules) => accountApi.updateProfile({ mutedModules }),
  onSent: setAccount,
});

/** Includes a change that is still queued, so that a switch moves at once and offline. */
export function useMutedModules() {
  const { mutedModules } = useCurrentMember();
  return useQueuedEntries(MUTE_ACTION_KIND).at(-1)?.payload ?? mutedModules;
}
