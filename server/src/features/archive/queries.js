import sql, { raw } from 'sql-template-tag';
import { listAttachments, loadAttachmentsByItemId } from '../../common/files/attachments.js';
import { getReadableRecord } from '../../common/readableRecords.js';
import { createForbiddenError } from '../../lib/errors.js';
import { mapPage, queryPage } from '../../lib/paging.js';

const ITEM_COLUMNS = raw(
  'id, owner_id, folder_id, source_module, source_id, file_id, title, shared_with, created_at',
);

export async function listArchiveItems(context, member, query) {
  const page = await queryPage(context, {
    select: sql`SELECT ${ITEM_COLUMNS} FROM archive_items WHERE ${buildListCondition(member, query)}`,
    sortKeys: { created_at: 'instant', id: 'id' },
    page: query,
  });
  const itemIds = page.items.map(({ id }) => id);
  const filesByItemId = await loadAttachmentsByItemId(context, itemIds);
  return mapPage(page, (row) => presentItem(member, row, filesByItemId.get(row.id)));
}

function buildListCondition(member, { folderId, shared }) {
  const isOwn = sql`owner_id = ${member.id}`;
  const isShared = sql`shared_with @> ${[member.id]}`;
  if (folderId) return sql`${isOwn} AND folder_id = ${folderId}`;
  if (shared === undefined) return sql`(${isOwn} OR ${isShared})`;
  return shared ? isShared : isOwn;
}

export async function getArchiveItem(context, member, itemId) {
  const row = await getReadableItem(context, member, itemId);
  return presentItem(member, row, await listAttachments(context, itemId));
}

export async function lockOwnItem(tx, member, itemId) {
  const row = await getReadableItem(tx, member, itemId, { forUpdate: true });
  if (row.ownerId !== member.id) throw createForbiddenError('Only the owner can change this item');
  return row;
}

function getReadableItem(context, member, itemId, options) {
  const select = sql`SELECT ${ITEM_COLUMNS}, snapshot_text FROM archive_items WHERE id = ${itemId}`;
  return getReadableRecord(context, member, select, options);
}

// `file` is the upload, or the snapshot as a text file. `attachments` are the files of its source.
const presentItem = (member, row, [file, ...attachments]) => ({
  ...row,
  folderId: row.ownerId === member.id ? row.folderId : null,
  file,
  attachments,
});
