import { FAILED_DELIVERY_STATES } from '@intray/rules/mail/states.js';
import { formatCount } from '@intray/rules/text.js';
import sql from 'sql-template-tag';
import { notifySender, quoteSubject } from '../records/events.js';

/** Tells the sender of `failures`, each `{address, reason}`, and fails `mail` if none is left. */
export async function reportFailedDeliveries(tx, mail, failures) {
  if (failures.length === 0) return;
  await tx.db.execute(sql`
    UPDATE mails m SET state = 'failed' WHERE m.id = ${mail.id} AND NOT EXISTS (
      SELECT FROM mail_deliveries d
      WHERE d.mail_id = m.id AND d.state <> ALL (${FAILED_DELIVERY_STATES}))`);
  const text = `${quoteSubject(mail)} could not be delivered to ${describeAddresses(failures)}`;
  await notifySender(tx, mail, `${text}: ${failures[0].reason}`);
}

export async function reportDelayedDeliveries(tx, mail, deliveries) {
  if (deliveries.length === 0) return;
  const text = `${quoteSubject(mail)} has not reached ${describeAddresses(deliveries)} yet`;
  await notifySender(tx, mail, `${text}. Intray keeps trying, so you need not send it again.`);
}

const describeAddresses = ([first, ...others]) =>
  others.length > 0 ? `${first.address} and ${formatCount(others.length, 'other')}` : first.address;
