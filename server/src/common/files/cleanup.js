import { UNATTACHED_FILE_LIFETIME_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';

const BATCH_SIZE = 500;

export async function deleteUnattachedFiles(context) {
  const cutoff = new Date(context.clock.now() - UNATTACHED_FILE_LIFETIME_MS);
  // A file detached from one item may still be attached to another.
  const deletedFiles = await context.db.queryRows(sql`
    WITH candidates AS (
      SELECT f.id, EXISTS (SELECT FROM attachments a WHERE a.file_id = f.id) AS is_attached
      FROM files f WHERE f.unattached_since < ${cutoff}
      LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ), retained AS (
      UPDATE files SET unattached_since = NULL
      WHERE id IN (SELECT id FROM candidates WHERE is_attached)
    )
    DELETE FROM files WHERE id IN (SELECT id FROM candidates WHERE NOT is_attached)
    RETURNING storage_key`);
  for (const { storageKey } of deletedFiles) await context.fileStore.deleteFile(storageKey);
}
