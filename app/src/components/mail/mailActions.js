import { SECOND_MS } from '@intray/rules/limits.js';
import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { isReleased } from '@intray/rules/mail/states.js';
import { showErrorToast, showToast } from '../../services/toasts';
import {
  deleteTrashedRows,
  discardDraftRows,
  markRowsRead,
  markRowsUnread,
  moveRows,
  restoreTrashedRows,
  starRows,
  unstarRows,
} from '../../store/mail/mailboxChanges';
import { isUnreadRow } from '../../store/mail/mailboxRows';
import { unblockSender } from '../../store/mail/mailboxSettingsStore';

// An action is `{label, shortLabel, icon, tone, confirmation, apply(rows)}`, for `useMailActions`.
// After one without `keepsConversationOpen`, an open conversation that it applied to closes.

const UNDO_DURATION_MS = 6 * SECOND_MS;

const MARK_READ = {
  label: 'Mark as read',
  shortLabel: 'Read',
  icon: 'email-open-outline',
  tone: 'action',
  keepsConversationOpen: true,
  apply(rows) {
    const unreadRows = rows.filter(isUnreadRow);
    markRowsRead(unreadRows);
    showUndoToast(unreadRows, 'marked as read', () => markRowsUnread(unreadRows));
  },
};

const MARK_UNREAD = {
  label: 'Mark as unread',
  shortLabel: 'Unread',
  icon: 'email-outline',
  tone: 'action',
  apply(rows) {
    markRowsUnread(rows);
    const unreadRows = rows.map((row) => ({ ...row, unreadCount: 1 }));
    showUndoToast(rows, 'marked as unread', () => markRowsRead(unreadRows));
  },
};

const STAR = {
  label: 'Star',
  icon: 'star-outline',
  tone: 'warning',
  keepsConversationOpen: true,
  apply(rows) {
    const unstarredRows = rows.filter((row) => !row.starred);
    starRows(unstarredRows);
    showUndoToast(unstarredRows, 'starred', () => unstarRows(unstarredRows));
  },
};

const UNSTAR = {
  label: 'Unstar',
  icon: 'star-off-outline',
  tone: 'warning',
  keepsConversationOpen: true,
  apply(rows) {
    unstarRows(rows);
    showUndoToast(rows, 'unstarred', () => starRows(rows));
  },
};

export const createMoveAction = (folder) => ({
  apply: (rows) => showUndoToast(rows, `moved to ${folder.name}`, moveRows(rows, folder.id)),
});

export const CHOOSE_FOLDER = {
  label: 'Move to folder',
  shortLabel: 'Move',
  icon: 'folder-move-outline',
  tone: 'brand',
};

/** Moves the mail of a sender who has just been blocked to Junk. Undo also lifts that block. */
export const createBlockedMailAction = (blockId) => ({
  apply(rows) {
    const undoMove = moveRows(rows, 'junk');
    showUndoToast(rows, 'moved to Junk, sender blocked', () => {
      undoMove();
      unblockSender(blockId).catch(showErrorToast);
    });
  },
});

export const NOT_JUNK = { ...createMoveAction({ id: 'inbox', name: 'Inbox' }), label: 'Not junk' };

const MOVE_TO_TRASH = {
  ...createMoveAction({ id: 'trash', name: 'Trash' }),
  label: 'Move to Trash',
  shortLabel: 'Trash',
  icon: 'delete-outline',
  tone: 'danger',
};

export const RESTORE = {
  label: 'Restore',
  icon: 'delete-restore',
  tone: 'good',
  apply(rows) {
    restoreTrashedRows(rows);
    showToast(`${describeRows(rows)} restored`);
  },
};

const DELETE_FOREVER = {
  label: 'Delete for good',
  shortLabel: 'Delete',
  icon: 'delete-forever-outline',
  tone: 'danger',
  confirmation: {
    title: 'Delete for good?',
    message: 'This cannot be undone. Other people keep their own copies.',
    confirmLabel: 'Delete',
  },
  apply(rows) {
    deleteTrashedRows(rows);
    showToast(`${describeRows(rows)} deleted`);
  },
};

const DISCARD = {
  label: 'Discard',
  icon: 'delete-forever-outline',
  tone: 'danger',
  confirmation: {
    title: 'Discard for good?',
    message: 'Unsaved changes on this device cannot be kept in Trash, so this cannot be undone.',
    confirmLabel: 'Discard',
  },
  apply: discardDraftRows,
};

/** Returns the read and star actions for `rows` of one folder. In Trash, Restore replaces Star. */
export function listMarkActions(rows) {
  if (isUnsentFolder(rows[0].folder)) return [];
  const readAction = getReadAction(rows);
  if (rows[0].folder === 'trash') return [RESTORE, readAction];
  return [readAction, rows.every((row) => row.starred) ? UNSTAR : STAR];
}

export const getReadAction = (rows) => (rows.some(isUnreadRow) ? MARK_READ : MARK_UNREAD);

/** Returns the actions that take `rows` out of their folder, with the deleting one first. */
export function listRemovalActions(rows) {
  const { folder } = rows[0];
  if (folder === 'scheduled') return [];
  if (rows.some((row) => row.isDeviceDraft)) return [DISCARD];
  const deleteAction = folder === 'trash' ? DELETE_FOREVER : MOVE_TO_TRASH;
  return rows.every(isReleased) ? [deleteAction, CHOOSE_FOLDER] : [deleteAction];
}

const showUndoToast = (rows, outcome, undo) =>
  showToast(`${describeRows(rows)} ${outcome}`, {
    action: { label: 'Undo', onPress: undo },
    durationMs: UNDO_DURATION_MS,
  });

function describeRows(rows) {
  const hasThread = rows.some((row) => row.mailCount > 1);
  if (rows.length === 1) return hasThread ? 'Conversation' : 'Mail';
  return `${rows.length} ${hasThread ? 'conversations' : 'mails'}`;
}
