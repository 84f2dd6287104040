import sql from 'sql-template-tag';
import { markNotificationsRead } from '../../../common/notifications.js';
import { publishMailboxChange } from '../records/events.js';
import { moveEntries } from './moveMail.js';
import { getEntryIds, getMailIds, lockSelectedEntries } from './selection.js';

/** Applies a `mailChangeSchema` value and returns the `{ids}` of the mail that it selected. */
export async function changeMail(tx, member, change) {
  const entries = await lockSelectedEntries(tx, member, change);
  // One unread or starred mail is enough to mark its conversation.
  const namedEntries = entries.filter((entry) => change.ids.includes(entry.mailId));

  if (change.read === true) await markRead(tx, member, entries);
  if (change.read === false) await markUnread(tx, namedEntries);
  if (change.starred === true) await setStarred(tx, namedEntries, true);
  if (change.starred === false) await setStarred(tx, entries, false);
  if (change.folder) await moveEntries(tx, member, entries, change);
  publishMailboxChange(tx, [member.id]);
  return { ids: getMailIds(entries) };
}

async function markRead(tx, member, entries) {
  const now = tx.clock.now();
  const mailIds = getMailIds(entries);
  await tx.db.execute(sql`
    UPDATE mail_entries SET read_at = ${now}
    WHERE entry_id = ANY (${getEntryIds(entries)}) AND read_at IS NULL`);
  const deliveries = await tx.db.queryRows(sql`
    UPDATE mail_deliveries d SET state = 'read', state_changed_at = ${now}
    WHERE d.mail_id = ANY (${mailIds}) AND d.member_id = ${member.id} AND d.state = 'delivered'
    RETURNING (SELECT sender_id FROM mails WHERE id = d.mail_id)`);
  publishMailboxChange(tx, deliveries.map((delivery) => delivery.senderId).filter(Boolean));
  await markNotificationsRead(tx, member, { sourceIds: mailIds });
}

// The delivery stays 'read', so that mail which has been seen cannot be recalled.
const markUnread = (tx, entries) =>
  tx.db.execute(sql`
    UPDATE mail_entries SET read_at = NULL
    WHERE entry_id = ANY (${getEntryIds(entries)}) AND read_at IS NOT NULL`);

const setStarred = (tx, entries, starred) =>
  tx.db.execute(sql`
    UPDATE mail_entries SET starred = ${starred}
    WHERE entry_id = ANY (${getEntryIds(entries)}) AND starred <> ${starred}`);
