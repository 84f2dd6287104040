import sql from 'sql-template-tag';
import { assertCanAttach } from './fileAccess.js';
import { FILE_COLUMNS, presentFile } from './storage.js';

/** Checks that `member` may attach `attachment.fileIds`, then calls `writeAttachments`. */
export async function attachFiles(tx, member, attachment) {
  await assertCanAttach(tx, member, attachment.fileIds);
  await writeAttachments(tx, attachment);
}

/**
 * Replaces the files of `itemId` with `fileIds`, without an access check. The readers of `scopeId`
 * can fetch them; with `isLocked`, only after unlocking.
 */
export const writeAttachments = (tx, { itemId, scopeId = itemId, fileIds, isLocked = false }) =>
  tx.db.execute(sql`
    WITH detached AS (
      DELETE FROM attachments WHERE item_id = ${itemId} AND file_id <> ALL (${fileIds})
      RETURNING file_id
    ), attached AS (
      INSERT INTO attachments (item_id, file_id, scope_id, position, is_locked)
      SELECT ${itemId}, file_id, ${scopeId}, position, ${isLocked}
      FROM unnest(${fileIds}::uuid[]) WITH ORDINALITY AS requested (file_id, position)
      ON CONFLICT (item_id, file_id)
      DO UPDATE SET position = excluded.position, is_locked = excluded.is_locked
    )
    UPDATE files
    SET unattached_since = CASE WHEN id <> ALL (${fileIds}) THEN ${tx.clock.now()}::timestamptz END
    WHERE id = ANY (${fileIds}::uuid[] || ARRAY(SELECT file_id FROM detached))`);

export const detachScopeFiles = (tx, scopeId) =>
  tx.db.execute(sql`
    WITH detached AS (DELETE FROM attachments WHERE scope_id = ${scopeId} RETURNING file_id)
    UPDATE files SET unattached_since = ${tx.clock.now()}
    WHERE id IN (SELECT file_id FROM detached)`);

/** Returns the file rows attached to `itemIds`, each with its `itemId`, without an access check. */
export const listAttachedFileRows = (context, itemIds) =>
  context.db.queryRows(sql`
    SELECT a.item_id, ${FILE_COLUMNS} FROM attachments a JOIN files f ON f.id = a.file_id
    WHERE a.item_id = ANY (${itemIds}) ORDER BY a.position`);

/** Returns a Map from each of `itemIds` to its `{id, name, mime, sizeBytes}` list. */
export async function loadAttachmentsByItemId(context, itemIds) {
  const attachmentsByItemId = new Map(itemIds.map((itemId) => [itemId, []]));
  for (const fileRow of await listAttachedFileRows(context, itemIds)) {
    attachmentsByItemId.get(fileRow.itemId).push(presentFile(context, fileRow));
  }
  return attachmentsByItemId;
}

export const listAttachments = async (context, itemId) =>
  (await loadAttachmentsByItemId(context, [itemId])).get(itemId);
