import { UNATTACHED_FILE_LIFETIME_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { getTimeBefore } from '../../lib/time.js';

const BATCH_SIZE = 500;

/** A row is deleted after its content, so that a later sweep retries after an error or a crash. */
export async function deleteUnattachedFiles(context) {
  for (const { id, storageKey } of await revokeUnattachedFiles(context)) {
    await context.fileStore.deleteFile(storageKey);
    await context.db.execute(sql`DELETE FROM files WHERE id = ${id}`);
  }
}

// Without an uploader, nobody can fetch or attach these files any more.
function revokeUnattachedFiles(context) {
  const cutoff = getTimeBefore(context, UNATTACHED_FILE_LIFETIME_MS);
  // A file detached from one item may still be attached to another.
  return context.db.queryRows(sql`
    WITH candidates AS (
      SELECT f.id, EXISTS (SELECT FROM attachments a WHERE a.file_id = f.id) AS is_attached
      FROM files f WHERE f.unattached_since < ${cutoff}
      LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ), retained AS (
      UPDATE files SET unattached_since = NULL
      WHERE id IN (SELECT id FROM candidates WHERE is_attached)
    )
    UPDATE files SET uploaded_by = NULL WHERE id IN (SELECT id FROM candidates WHERE NOT is_attached)
    RETURNING id, storage_key`);
}
