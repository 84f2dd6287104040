import { isSystemFolder, SYSTEM_FOLDER_NAMES } from '@intray/rules/mail/folders.js';
import { MAX_FOLDER_COUNT } from '@intray/rules/mail/limits.js';
import { normalizeSearchText } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { claimRecordId } from '../../../common/recordIds.js';
import { createFieldError, createNotFoundError } from '../../../lib/errors.js';
import { publishMailboxChange } from '../records/events.js';
import { lockMailboxes } from './entries.js';

/** Returns `{id, name, custom, total, unread}` for the system folders, then the member's own. */
export const listFolders = (context, member) =>
  context.db.queryRows(sql`
    SELECT f.id, f.name, f.position IS NULL AS custom,
      coalesce(c.mail_count, 0) AS total, coalesce(c.unread_count, 0) AS unread
    FROM (
      SELECT * FROM json_each_text(${SYSTEM_FOLDER_NAMES}) WITH ORDINALITY
      UNION ALL SELECT id::text, name, NULL FROM mail_folders WHERE member_id = ${member.id}
    ) AS f (id, name, position)
    LEFT JOIN mail_folder_counts c ON c.member_id = ${member.id} AND c.folder = f.id
    ORDER BY f.position, lower(f.name)`);

export async function countUnreadMail(context, member) {
  const inbox = await context.db.queryRow(sql`
    SELECT unread_count FROM mail_folder_counts WHERE member_id = ${member.id} AND folder = 'inbox'`);
  return inbox?.unreadCount ?? 0;
}

export async function createFolder(tx, member, input) {
  const { id, isRepeat } = await claimRecordId(tx, member, 'mailFolder', input.id);
  if (isRepeat) return getFolder(tx, member, id);

  await lockMailboxes(tx, [member.id]);
  const folders = await listFolders(tx, member);
  assertUniqueName(folders, input.name);
  if (folders.filter((folder) => folder.custom).length >= MAX_FOLDER_COUNT) {
    throw createFieldError('name', `You can have at most ${MAX_FOLDER_COUNT} folders`);
  }
  await tx.db.execute(sql`
    INSERT INTO mail_folders (id, member_id, name) VALUES (${id}, ${member.id}, ${input.name})`);
  publishMailboxChange(tx, [member.id]);
  return getFolder(tx, member, id);
}

export async function renameFolder(tx, member, folderId, { name }) {
  await lockMailboxes(tx, [member.id]);
  const folder = await getFolder(tx, member, folderId);
  const otherFolders = (await listFolders(tx, member)).filter(({ id }) => id !== folderId);
  assertUniqueName(otherFolders, name);
  await tx.db.execute(sql`UPDATE mail_folders SET name = ${name} WHERE id = ${folderId}`);
  publishMailboxChange(tx, [member.id]);
  return { ...folder, name };
}

/** Deletes a member's own folder. Its mail goes back to the Inbox or to Sent. */
export async function deleteFolder(tx, member, folderId) {
  await lockMailboxes(tx, [member.id]);
  await assertFolderExists(tx, member, folderId);
  await tx.db.execute(sql`DELETE FROM mail_folders WHERE id = ${folderId}`);
  await tx.db.execute(sql`
    UPDATE mail_entries SET folder = CASE WHEN is_outgoing THEN 'sent' ELSE 'inbox' END
    WHERE member_id = ${member.id} AND folder = ${folderId}`);
  publishMailboxChange(tx, [member.id]);
}

export async function assertFolderExists(context, member, folderId) {
  if (!isSystemFolder(folderId)) await getFolder(context, member, folderId);
}

async function getFolder(context, member, folderId) {
  const folder = (await listFolders(context, member)).find(({ id }) => id === folderId);
  if (!folder) throw createNotFoundError();
  return folder;
}

function assertUniqueName(folders, name) {
  if (folders.some((folder) => normalizeSearchText(folder.name) === normalizeSearchText(name))) {
    throw createFieldError('name', 'You already have a folder with this name');
  }
}
