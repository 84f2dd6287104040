import sql from 'sql-template-tag';
import { enqueueJobs } from '../../../lib/jobs.js';
import { recordRecentAddresses } from '../composing/recentAddresses.js';
import { addRecipientEntries } from '../mailbox/entries.js';
import { notifyAboutMail, publishMailChange, quoteSubject } from '../records/events.js';
import { addRecipientReaders } from '../records/readers.js';
import { reportFailedDeliveries } from './failures.js';
import { relayJob } from './relayJob.js';
import { resolveRecipients } from './resolveRecipients.js';

/**
 * Creates or restarts the deliveries of `mail` to `addresses`, and queues the outside ones.
 * Returns the ids of the members among them, now readers, to pass to `deliverToInboxes`.
 */
export async function startDeliveries(tx, company, mail, addresses) {
  const recipients = await resolveRecipients(tx, company, addresses);
  const filterByState = (state) => recipients.filter((recipient) => recipient.state === state);
  await writeDeliveries(tx, mail.id, recipients);
  await reportFailedDeliveries(tx, mail, filterByState('failed'));

  const externalAddresses = filterByState('waiting').map((recipient) => recipient.address);
  if (externalAddresses.length > 0) {
    await enqueueJobs(tx, relayJob.name, [mail.id]);
    await recordRecentAddresses(tx, mail.senderId, externalAddresses);
  }
  const memberIds = filterByState('delivered').map((recipient) => recipient.memberId);
  await addRecipientReaders(tx, mail, memberIds);
  return memberIds;
}

/** This locks the mailboxes of the sender and `memberIds` until commit, so call it last. */
export async function deliverToInboxes(tx, mail, memberIds) {
  const text = `${mail.secure ? 'Secure mail' : 'Mail'} from ${mail.fromName}: ${quoteSubject(mail)}`;
  await notifyAboutMail(tx, mail, memberIds, text);
  await publishMailChange(tx, mail, memberIds);
  await addRecipientEntries(tx, mail, memberIds);
}

export function writeDeliveries(tx, mailId, recipients) {
  const now = tx.clock.now();
  const rowsJson = JSON.stringify(recipients.map((item, position) => ({ ...item, position })));
  return tx.db.execute(sql`
    INSERT INTO mail_deliveries (mail_id, address, member_id, position, state, reason,
      state_changed_at, next_attempt_at, delivered_at)
    SELECT ${mailId}, address, "memberId", position, state, reason,
      ${now}, ${now}, CASE WHEN state = 'delivered' THEN ${now}::timestamptz END
    FROM json_to_recordset(${rowsJson})
      AS recipients (address text, "memberId" uuid, position integer, state text, reason text)
    ON CONFLICT (mail_id, address) DO UPDATE
    SET member_id = excluded.member_id, state = excluded.state, reason = excluded.reason,
      state_changed_at = excluded.state_changed_at, next_attempt_at = excluded.next_attempt_at,
      delivered_at = excluded.delivered_at, handed_over_at = NULL, attempt_count = 0,
      is_delay_reported = false
    WHERE mail_deliveries.member_id IS NULL`);
}
