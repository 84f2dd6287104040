import { MAX_ARCHIVE_FOLDER_COUNT } from '@intray/rules/archive/limits.js';
import sql, { raw } from 'sql-template-tag';
import { publishToMembers } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { isUniqueViolation } from '../../lib/database.js';
import { createConflictError, createFieldError, createNotFoundError } from '../../lib/errors.js';
import { runTransaction } from '../../lib/transactions.js';

const FOLDER_COLUMNS = raw(
  'f.id, f.name, (SELECT count(*) FROM archive_items WHERE folder_id = f.id) AS item_count',
);

export const listFolders = (context, member) =>
  context.db.queryRows(sql`
    SELECT ${FOLDER_COLUMNS} FROM archive_folders f
    WHERE owner_id = ${member.id} ORDER BY lower(name)`);

export const createFolder = (context, member, input) =>
  changeFolders(context, member, async (tx) => {
    const { id, isRepeat } = await claimRecordId(tx, member, 'archiveFolder', input.id);
    if (isRepeat) return lockOwnFolder(tx, member, id);
    if ((await listFolders(tx, member)).length >= MAX_ARCHIVE_FOLDER_COUNT) {
      throw createConflictError(`You can have at most ${MAX_ARCHIVE_FOLDER_COUNT} folders`);
    }
    return tx.db.queryRow(sql`
      INSERT INTO archive_folders AS f (id, owner_id, name)
      VALUES (${id}, ${member.id}, ${input.name}) RETURNING ${FOLDER_COLUMNS}`);
  });

export const renameFolder = (context, member, folderId, name) =>
  changeFolders(context, member, async (tx) => {
    const folder = await lockOwnFolder(tx, member, folderId);
    await tx.db.execute(sql`UPDATE archive_folders SET name = ${name} WHERE id = ${folder.id}`);
    return { ...folder, name };
  });

/** The folder's items stay in the archive, without a folder. */
export const deleteFolder = (context, member, folderId) =>
  changeFolders(context, member, async (tx) => {
    const folder = await lockOwnFolder(tx, member, folderId);
    await tx.db.execute(sql`DELETE FROM archive_folders WHERE id = ${folder.id}`);
  });

/** The lock keeps the folder from being deleted until `tx` ends. */
export async function lockOwnFolder(tx, member, folderId) {
  const folder = await tx.db.queryRow(sql`
    SELECT ${FOLDER_COLUMNS} FROM archive_folders f
    WHERE id = ${folderId} AND owner_id = ${member.id} FOR KEY SHARE OF f`);
  if (!folder) throw createNotFoundError();
  return folder;
}

async function changeFolders(context, member, action) {
  try {
    return await runTransaction(context, (tx) => {
      publishToMembers(tx, [member.id], 'archive.changed');
      return action(tx);
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'archive_folders_name_key')) throw error;
    throw createFieldError('name', 'You already have a folder with this name');
  }
}
