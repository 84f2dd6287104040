import { isEditable } from '@intray/rules/mail/states.js';
import sql from 'sql-template-tag';
import { removeReaders } from '../../../common/access.js';
import { markNotificationsRead } from '../../../common/notifications.js';
import { createConflictError } from '../../../lib/errors.js';
import { publishMailboxChange } from '../records/events.js';
import { lockOwnMail } from '../records/mailRows.js';
import { lockMailboxes } from './entries.js';
import { getEntryIds, getMailIds, lockSelectedEntries } from './selection.js';

export async function discardDraft(tx, member, mailId) {
  const mail = await lockOwnMail(tx, member, mailId);
  if (!isEditable(mail)) throw createConflictError('This mail is no longer a draft');
  await deleteEntries(tx, member, await lockSelectedEntries(tx, member, { ids: [mailId] }));
}

/** Permanently deletes the selected mail that is in Trash. */
export async function deleteTrashedMail(tx, member, selection) {
  const selectedEntries = await lockSelectedEntries(tx, member, selection);
  const entries = selectedEntries.filter((entry) => entry.folder === 'trash');
  await deleteEntries(tx, member, entries);
  return { ids: getMailIds(entries) };
}

export async function emptyTrash(tx, member) {
  await lockMailboxes(tx, [member.id]);
  const entries = await tx.db.queryRows(sql`
    SELECT entry_id, mail_id FROM mail_entries WHERE member_id = ${member.id} AND folder = 'trash'`);
  await deleteEntries(tx, member, entries);
}

async function deleteEntries(tx, member, entries) {
  await tx.db.execute(sql`DELETE FROM mail_entries WHERE entry_id = ANY (${getEntryIds(entries)})`);
  // Mail to oneself may still have its other entry. The upsert's row lock makes a running purge
  // wait for this transaction.
  const candidates = await tx.db.queryRows(sql`
    INSERT INTO mail_purge_candidates (mail_id)
    SELECT deleted_id FROM unnest(${getMailIds(entries)}::uuid[]) AS deleted_id
    WHERE NOT EXISTS (
      SELECT FROM mail_entries WHERE mail_id = deleted_id AND member_id = ${member.id})
    ORDER BY deleted_id
    ON CONFLICT (mail_id) DO UPDATE SET mail_id = excluded.mail_id
    RETURNING mail_id`);
  const mailIds = getMailIds(candidates);
  await removeReaders(tx, mailIds, [member.id]);
  await markNotificationsRead(tx, member, { sourceIds: mailIds });
  publishMailboxChange(tx, [member.id]);
}
