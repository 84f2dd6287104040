import sql, { raw } from 'sql-template-tag';
import { createNotFoundError } from '../../../lib/errors.js';
import { lockMailboxes } from './entries.js';

const ENTRY_COLUMNS = raw(`
  e.entry_id, e.mail_id, e.folder, e.previous_folder, e.move_id, e.is_outgoing,
  (SELECT state FROM mails WHERE id = e.mail_id)`);

/**
 * Locks the mailbox of `member` and returns the entries that a `mailSelectionSchema` value names.
 * Ids that are no longer in the mailbox are skipped, unless all are, which is a 404.
 */
export async function lockSelectedEntries(tx, member, { ids, threadFolder }) {
  await lockMailboxes(tx, [member.id]);
  const namedEntries = await tx.db.queryRows(sql`
    SELECT ${ENTRY_COLUMNS} FROM mail_entries e
    WHERE e.mail_id = ANY (${ids}) AND e.member_id = ${member.id}`);
  if (namedEntries.length === 0) throw createNotFoundError();
  if (!threadFolder) return namedEntries;

  // Later mail is left out: the device may have queued this change before that mail arrived.
  return tx.db.queryRows(sql`
    SELECT ${ENTRY_COLUMNS}
    FROM (
      SELECT DISTINCT ON (conversation_id) conversation_id, listed_at, entry_id FROM mail_entries
      WHERE entry_id = ANY (${getEntryIds(namedEntries)})
      ORDER BY conversation_id, listed_at DESC, entry_id DESC
    ) named
    JOIN mail_entries e ON e.conversation_id = named.conversation_id
      AND e.member_id = ${member.id} AND e.folder = ${threadFolder}
      AND (e.listed_at, e.entry_id) <= (named.listed_at, named.entry_id)`);
}

export const getEntryIds = (entries) => entries.map((entry) => entry.entryId);

export const getMailIds = (entries) => [...new Set(entries.map((entry) => entry.mailId))];
