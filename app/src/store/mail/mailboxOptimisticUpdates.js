import { adjustHomeCount } from '../homeStore';
import { coversMail, getRowKey, matchesFilter, sortNewestFirst, sumField } from './mailboxRows';
import { conversationStore, mailFolderStore, mailListStore } from './mailboxStore';

// As on the server, marking a conversation unread or starred changes only its newest mail, while
// marking it read or unstarred changes all of it.

export function applyRead(rows) {
  const readAt = new Date().toISOString();
  updateListedRows((listedRow) => {
    const overlappingRows = rows.filter(
      (row) => coversMail(row, listedRow) || coversMail(listedRow, row),
    );
    const readCount = sumField(overlappingRows, 'unreadCount');
    return readCount > 0 && { unreadCount: Math.max(0, listedRow.unreadCount - readCount) };
  });
  updateMails((mail) => isCovered(mail, rows) && { readAt });
  adjustCounts(rows.map((row) => ({ folder: row.folder, total: 0, unread: -row.unreadCount })));
}

export function applyUnread(rows) {
  updateListedRows((listedRow) => {
    const addedCount = rows.filter((row) => coversMail(listedRow, row)).length;
    return addedCount > 0 && { unreadCount: listedRow.unreadCount + addedCount };
  });
  updateMails((mail) => hasId(rows, mail.id) && { readAt: null });
  adjustCounts(rows.map((row) => ({ folder: row.folder, total: 0, unread: 1 })));
}

export function applyStar(rows) {
  const changes = { starred: true };
  updateListedRows((listedRow) => rows.some((row) => coversMail(listedRow, row)) && changes);
  updateMails((mail) => hasId(rows, mail.id) && changes);
}

export function applyUnstar(rows) {
  const getChanges = (item) => isCovered(item, rows) && { starred: false };
  updateListedRows(getChanges);
  updateMails(getChanges);
}

/** Returns a function that reverts the move. */
export function applyMove(rows, folder) {
  const movedRows = rows.map((row) => ({ ...row, folder }));
  const revertRemoval = applyRemoval(rows);
  insertRows((list, params) => movedRows.filter((row) => belongsInList(row, list, params)));
  updateMails((mail) => isCovered(mail, rows) && { folder });
  adjustCounts(createCountDeltas(movedRows, 1));
  return function revertMove() {
    removeRows((listedRow) => listedRow.folder === folder && hasId(rows, listedRow.id));
    updateMails((mail) => isCovered(mail, movedRows) && { folder: rows[0].folder });
    adjustCounts(createCountDeltas(movedRows, -1));
    revertRemoval();
  };
}

/** Takes `rows` out of their folder. Returns a function that puts them back. */
export function applyRemoval(rows) {
  const removedRowsByListKey = removeRows((listedRow) =>
    rows.some(
      (row) => coversMail(row, listedRow) && (row.isConversation || listedRow.mailCount === 1),
    ),
  );
  adjustCounts(createCountDeltas(rows, -1));
  return function revertRemoval() {
    insertRows((list, params) => removedRowsByListKey.get(mailListStore.toKey(params)) ?? []);
    adjustCounts(createCountDeltas(rows, 1));
  };
}

const isCovered = (mail, rows) => rows.some((row) => coversMail(row, mail));

const hasId = (rows, id) => rows.some((row) => row.id === id);

function belongsInList(row, { items, nextCursor }, { folder, filter, q }) {
  const isOnLoadedPages = !nextCursor || items.some((item) => item.date <= row.date);
  return row.folder === folder && !q && matchesFilter(row, filter) && isOnLoadedPages;
}

const updateListedRows = (getChanges) => mergeItemChanges(mailListStore, getChanges);

const updateMails = (getChanges) => mergeItemChanges(conversationStore, getChanges);

// `getChanges(item)` returns false for an unchanged item, whose identity is kept for memoization.
const mergeItemChanges = (store, getChanges) =>
  store.updateItems((items) => {
    const changes = items.map(getChanges);
    if (!changes.some(Boolean)) return items;
    return items.map((item, index) => (changes[index] ? { ...item, ...changes[index] } : item));
  });

function removeRows(predicate) {
  const removedRowsByListKey = new Map();
  mailListStore.updateItems((items, params) => {
    const removedRows = items.filter(predicate);
    removedRowsByListKey.set(mailListStore.toKey(params), removedRows);
    return removedRows.length > 0 ? items.filter((item) => !removedRows.includes(item)) : items;
  });
  return removedRowsByListKey;
}

const insertRows = (getRows) =>
  mailListStore.updateAllData((list, params) => {
    const listedKeys = new Set(list.items.map(getRowKey));
    const newRows = getRows(list, params).filter((row) => !listedKeys.has(getRowKey(row)));
    if (newRows.length === 0) return list;
    return { ...list, items: sortNewestFirst([...list.items, ...newRows]) };
  });

const createCountDeltas = (rows, sign) =>
  rows.map(({ folder, mailCount, unreadCount }) => ({
    folder,
    total: sign * mailCount,
    unread: sign * unreadCount,
  }));

/** `deltas` are `{folder, total, unread}`. */
function adjustCounts(deltas) {
  const sumDeltas = (folderId, field) =>
    sumField(
      deltas.filter((delta) => delta.folder === folderId),
      field,
    );

  mailFolderStore.updateAllData((folders) =>
    folders.map((folder) => ({
      ...folder,
      total: Math.max(0, folder.total + sumDeltas(folder.id, 'total')),
      unread: Math.max(0, folder.unread + sumDeltas(folder.id, 'unread')),
    })),
  );
  adjustHomeCount('unreadMail', sumDeltas('inbox', 'unread'));
}
