import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { mailboxApi } from '../../api/mailbox';
import { flushSendQueue } from '../../services/sendQueue';
import { connectionEvents } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';
import { createListStore } from '../createListStore';
import { createStoreGroup } from '../createStoreGroup';
import { homeStore } from '../homeStore';
import { getRowKey } from './mailboxRows';
import { omitSecureContent } from './mailStore';

/** By `{folder, filter, q}`. A row with `isConversation` also stands for the earlier mail in it. */
export const mailListStore = createListStore({
  name: 'mailList',
  fetchPage: fetchRows,
  refreshOn: ['mail.changed'],
  getItemKey: getRowKey,
});

/** By the `{id}` of any mail in the conversation. Its items are newest first. */
export const conversationStore = createListStore({
  name: 'mailConversation',
  fetchPage: fetchConversationPage,
  refreshOn: ['mail.changed'],
});

export const mailFolderStore = createCachedStore({
  name: 'mailFolders',
  load: async () => (await mailboxApi.listFolders()).items,
  refreshOn: ['mail.changed'],
});

// Prefetched, so that the Inbox shows at once, and offline, even if it has not been opened.
connectionEvents.addListener('resync', () => {
  mailListStore.refresh({ folder: 'inbox' });
  mailFolderStore.refresh();
});

export const mailboxStoreGroup = createStoreGroup([
  mailListStore,
  conversationStore,
  mailFolderStore,
  homeStore,
]);

// Queued moves go first, since they decide which mail a folder holds.
const defineFolderWrite = (sendRequest) =>
  mailboxStoreGroup.defineWrite(async (...args) => {
    await flushSendQueue();
    return sendRequest(...args);
  });

export const createMailFolder = defineFolderWrite(mailboxApi.createFolder);
export const renameMailFolder = defineFolderWrite(mailboxApi.renameFolder);
export const deleteMailFolder = defineFolderWrite(mailboxApi.deleteFolder);
export const emptyTrash = defineFolderWrite(mailboxApi.emptyTrash);

async function fetchRows(params) {
  const isConversation = !params.q && !isUnsentFolder(params.folder);
  const page = await mailboxApi.listMail({ ...params, threads: isConversation });
  return { ...page, items: page.items.map((row) => ({ ...row, isConversation })) };
}

/** The first page is extended until it includes the mail `id`, which a search result may name. */
async function fetchConversationPage({ id, cursor }) {
  let { items, nextCursor } = await mailboxApi.listConversation(id, cursor);
  while (!cursor && nextCursor && !items.some((mail) => mail.id === id)) {
    const page = await mailboxApi.listConversation(id, nextCursor);
    items = [...items, ...page.items];
    nextCursor = page.nextCursor;
  }
  return { items: items.map(omitSecureContent), nextCursor };
}
