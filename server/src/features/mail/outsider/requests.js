import { LINK_REQUEST_INTERVAL_MS } from '@intray/rules/mail/limits.js';
import sql from 'sql-template-tag';
import { getTimeBefore } from '../../../lib/time.js';
import { runTransaction } from '../../../lib/transactions.js';
import { getAccessState } from '../records/deliveryRows.js';
import { notifySender, publishMailChange, quoteSubject } from '../records/events.js';
import { getLink } from '../secure/links.js';
import { assertAccessActive } from '../secure/passwordCheck.js';

export async function requestPassword(context, { token }) {
  const link = await getLink(context, token);
  assertAccessActive(context, link.delivery);
  await notifyOfRequest(context, link, sql`password_requested_at`, 'asks for the password of');
}

export async function requestExtension(context, { token }) {
  const link = await getLink(context, token);
  const isExpired = getAccessState(link.delivery, context.clock.now()) === 'expired';
  if (!isExpired) assertAccessActive(context, link.delivery);
  await notifyOfRequest(context, link, sql`extension_requested_at`, 'asks for more time to open');
}

// A repeat within LINK_REQUEST_INTERVAL_MS succeeds without notifying the sender again.
const notifyOfRequest = (context, { mail, delivery }, timeColumn, phrase) =>
  runTransaction(context, async (tx) => {
    const cutoff = getTimeBefore(tx, LINK_REQUEST_INTERVAL_MS);
    const updatedCount = await tx.db.execute(sql`
      UPDATE mail_deliveries SET ${timeColumn} = ${tx.clock.now()}
      WHERE id = ${delivery.id}
        AND (${timeColumn} IS NULL OR ${timeColumn} <= ${cutoff})`);
    if (updatedCount === 0) return;
    await notifySender(tx, mail, `${delivery.address} ${phrase} ${quoteSubject(mail)}`);
    await publishMailChange(tx, mail);
  });
