import sql from 'sql-template-tag';
import { detachScopeFiles } from './files/attachments.js';
import { deleteNotifications } from './notifications.js';

/** Deletes what the shared mechanisms hold for `scopeId`. Its id stays claimed. */
export async function deleteScope(tx, scopeId) {
  await detachScopeFiles(tx, scopeId);
  await deleteNotifications(tx, scopeId);
  await tx.db.execute(sql`
    WITH deleted_search_items AS (DELETE FROM search_items WHERE scope_id = ${scopeId}),
      deleted_comments AS (DELETE FROM comments WHERE scope_id = ${scopeId}),
      deleted_grants AS (DELETE FROM unlock_grants WHERE scope_id = ${scopeId})
    DELETE FROM scope_readers WHERE scope_id = ${scopeId}`);
}
