import { randomUUID } from 'expo-crypto';
import { mailboxApi } from '../../api/mailbox';
import { defineQueuedAction } from '../../services/sendQueue';
import { ignoreNotFound } from '../../utils/errors';
import {
  applyMove,
  applyRead,
  applyRemoval,
  applyStar,
  applyUnread,
  applyUnstar,
} from './mailboxOptimisticUpdates';
import { mailboxStoreGroup } from './mailboxStore';
import { deleteMailDraft, mailDrafts } from './mailDraftStore';

// Each change takes `rows` of one list, shows at once and is queued.

// Mail that is moved to either of these goes to Sent if the member wrote it, else to the Inbox.
const DEFAULT_FOLDER_IDS = ['inbox', 'sent'];

const defineChange = (kind, send) =>
  defineQueuedAction(kind, { send, onRefused: mailboxStoreGroup.refreshStores });

const queueMark = defineChange('mail.mark', (change) =>
  mailboxApi.changeMail(change).catch(ignoreNotFound),
);
const queueMove = defineChange('mail.move', mailboxApi.changeMail);
const queueRestore = defineChange('mail.restore', mailboxApi.restoreMail);
const queueDelete = defineChange('mail.delete', (selection) =>
  mailboxApi.deleteTrashedMail(selection).catch(ignoreNotFound),
);

export function markRowsRead(rows) {
  applyRead(rows);
  queueMark({ ...createSelection(rows), read: true });
}

export function markRowsUnread(rows) {
  applyUnread(rows);
  queueMark({ ...createSelection(rows), read: false });
}

export function starRows(rows) {
  applyStar(rows);
  queueMark({ ...createSelection(rows), starred: true });
}

export function unstarRows(rows) {
  applyUnstar(rows);
  queueMark({ ...createSelection(rows), starred: false });
}

/** Returns a function that undoes the move. */
export function moveRows(rows, folder) {
  const moveId = randomUUID();
  const revertMove = applyMove(rows, folder);
  queueMove({ ...createSelection(rows), folder, moveId });
  rows.forEach(discardSyncedDraftCopy);
  return function undoMove() {
    revertMove();
    const destinations = DEFAULT_FOLDER_IDS.includes(folder) ? DEFAULT_FOLDER_IDS : [folder];
    for (const destination of destinations) {
      queueRestore({ ...createSelection(rows, destination), moveId });
    }
  };
}

/** Only the server knows where trashed mail came from, so it reappears there with a refresh. */
export function restoreTrashedRows(rows) {
  applyRemoval(rows);
  queueRestore(createSelection(rows));
}

export function deleteTrashedRows(rows) {
  applyRemoval(rows);
  queueDelete(createSelection(rows));
}

export function discardDraftRows(rows) {
  applyRemoval(rows);
  rows.forEach(({ id }) => deleteMailDraft(id));
}

// The device's copy of a trashed draft would keep it listed in Drafts.
function discardSyncedDraftCopy({ id }) {
  if (mailDrafts.getDraft(id)?.isSynced) mailDrafts.discardDraft(id);
}

const createSelection = (rows, folder = rows[0].folder) => ({
  ids: rows.map((row) => row.id),
  threadFolder: rows[0].isConversation ? folder : undefined,
});
