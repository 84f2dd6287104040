import sql from 'sql-template-tag';
import { addReaders, removeReaders } from '../../common/access.js';
import { deleteScope } from '../../common/deleteScope.js';
import { requireActiveMembers } from '../../common/members.js';
import { deleteNotifications, notifyMembers } from '../../common/notifications.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { lockOwnFolder } from './folders.js';
import { getArchiveItem, lockOwnItem } from './queries.js';

export async function updateArchiveItem(tx, member, itemId, { folderId, sharedWith }) {
  const item = await lockOwnItem(tx, member, itemId);
  if (folderId !== undefined) await moveItem(tx, member, item, folderId);
  if (sharedWith !== undefined) await shareItem(tx, member, item, sharedWith);
  publishItemChange(tx, item, sharedWith);
  return getArchiveItem(tx, member, itemId);
}

export async function deleteArchiveItem(tx, member, itemId) {
  const item = await lockOwnItem(tx, member, itemId);
  await tx.db.execute(sql`DELETE FROM archive_items WHERE id = ${itemId}`);
  await deleteScope(tx, itemId);
  publishItemChange(tx, item);
}

async function moveItem(tx, owner, item, folderId) {
  if (folderId !== null) await lockOwnFolder(tx, owner, folderId);
  await tx.db.execute(sql`UPDATE archive_items SET folder_id = ${folderId} WHERE id = ${item.id}`);
}

async function shareItem(tx, owner, item, memberIds) {
  const sharedWith = memberIds.filter((id) => id !== owner.id);
  const addedIds = sharedWith.filter((id) => !item.sharedWith.includes(id));
  const removedIds = item.sharedWith.filter((id) => !sharedWith.includes(id));
  await requireActiveMembers(tx, owner.companyId, addedIds, 'sharedWith');

  await tx.db.execute(sql`
    UPDATE archive_items SET shared_with = ${sharedWith} WHERE id = ${item.id}`);
  await removeReaders(tx, [item.id], removedIds);
  await deleteNotifications(tx, item.id, removedIds);
  await addReaders(tx, item.id, addedIds);
  await notifyMembers(tx, addedIds, {
    module: 'archive',
    sourceId: item.id,
    text: `${owner.name} shared “${item.title}” with you`,
  });
}

const publishItemChange = (tx, { id, ownerId, sharedWith }, newReaderIds = []) =>
  publishToMembers(tx, [ownerId, ...sharedWith, ...newReaderIds], 'archive.changed', { id });
