import { mailboxApi } from '../../api/mailbox';
import { assertOnline } from '../connectionStore';
import { createListStore } from '../createListStore';
import { createStoreGroup } from '../createStoreGroup';
import { signatureStore } from './mailStore';

export const blockedSenderStore = createListStore({
  name: 'blockedSenders',
  fetchPage: mailboxApi.listBlockedSenders,
  refreshOn: ['mail.changed'],
});

const { defineWrite } = createStoreGroup([blockedSenderStore]);

export const blockSender = defineWrite(mailboxApi.blockSender);
export const unblockSender = defineWrite(mailboxApi.unblockSender);

export async function saveSignature({ signature }) {
  assertOnline();
  signatureStore.setData(undefined, await mailboxApi.saveSignature(signature));
}
