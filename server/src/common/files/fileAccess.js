import { FILE_SIZE_MESSAGE } from '@intray/rules/attachments.js';
import { MAX_FILE_BYTES } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createNotFoundError } from '../../lib/errors.js';
import { readUpload } from '../../lib/http/uploads.js';
import { findUnlockGrant } from '../unlockGrants.js';
import { FILE_COLUMNS, storeFile } from './storage.js';

/** Stores the multipart file of `request`, within the attachment size limit. */
export async function storeUpload(context, uploader, request) {
  const limit = { maxBytes: MAX_FILE_BYTES, tooLargeMessage: FILE_SIZE_MESSAGE };
  return storeFile(context, uploader, await readUpload(request, limit));
}

/** Returns the row of a file that `member` uploaded or may read, or throws a 404. */
export async function getReadableFile(context, member, fileId, unlockToken) {
  const grant = unlockToken ? await findUnlockGrant(context, unlockToken) : undefined;
  const unlockedScopeId = grant?.holderId === member.id ? grant.scopeId : null;
  const fileRow = await context.db.queryRow(sql`
    SELECT ${FILE_COLUMNS} FROM files f
    WHERE f.id = ${fileId} AND (f.uploaded_by = ${member.id} OR EXISTS (
      SELECT FROM attachments a
      JOIN scope_readers r ON r.scope_id = a.scope_id AND r.member_id = ${member.id}
      WHERE a.file_id = f.id
        AND (NOT a.is_locked OR r.can_read_locked OR a.scope_id = ${unlockedScopeId})))`);
  if (!fileRow) throw createNotFoundError();
  return fileRow;
}

/**
 * Throws a 404 unless `member` uploaded each of `fileIds` or reads it in an item that is not
 * secure, so that secure files cannot be attached elsewhere.
 */
export async function assertCanAttach(tx, member, fileIds) {
  if (fileIds.length === 0) return;
  const files = await tx.db.queryRows(sql`
    SELECT f.id FROM files f
    WHERE f.id = ANY (${fileIds}) AND (f.uploaded_by = ${member.id} OR EXISTS (
      SELECT FROM attachments a
      JOIN scope_readers r ON r.scope_id = a.scope_id AND r.member_id = ${member.id}
      WHERE a.file_id = f.id AND NOT a.is_locked))
    FOR KEY SHARE OF f`);
  if (files.length === fileIds.length) return;
  const error = createNotFoundError();
  error.fields.attachmentIds = 'A file is no longer available. Remove it and attach it again.';
  throw error;
}
