import { normalizeAddress } from '@intray/rules/addresses.js';
import { isFailedDelivery } from '@intray/rules/mail/states.js';
import sql from 'sql-template-tag';
import { findDeliveryRow } from '../records/deliveryRows.js';
import { publishMailChange } from '../records/events.js';
import { lockMailRow } from '../records/mailRows.js';
import { normalizeMessageId } from '../records/messageIds.js';
import { reportFailedDeliveries } from './failures.js';
import { toDeliveryReason } from './refusals.js';

const HANDLERS_BY_ACTION = { failed: markBounced, delayed: recordDelay, delivered: recordArrival };

/**
 * Applies one recipient's part of a delivery status notification to the mail with `messageId`.
 * `senderIds`, if given, are the members whose mail it may change.
 * Returns whether it matched a delivery that has been offered to the relay.
 */
export async function applyDeliveryReport(tx, report) {
  const { companyId, senderIds = null, messageId, address, action, reason } = report;
  const match = await tx.db.queryRow(sql`
    SELECT d.id, d.mail_id FROM mails m JOIN mail_deliveries d ON d.mail_id = m.id
    WHERE m.message_id = ${normalizeMessageId(messageId)} AND m.company_id = ${companyId}
      AND (${senderIds}::uuid[] IS NULL OR m.sender_id = ANY (${senderIds}))
      AND d.address = ${normalizeAddress(address)} AND d.attempt_count > 0`);
  if (!match) return false;

  const mail = await lockMailRow(tx, match.mailId);
  const delivery = await findDeliveryRow(tx, match.id);
  if (!isFailedDelivery(delivery)) {
    await HANDLERS_BY_ACTION[action](tx, {
      mail,
      delivery,
      reason: toDeliveryReason(reason ?? ''),
    });
    await publishMailChange(tx, mail);
  }
  return true;
}

async function markBounced(tx, { mail, delivery, reason }) {
  const failures = await tx.db.queryRows(sql`
    UPDATE mail_deliveries SET state = 'bounced', state_changed_at = ${tx.clock.now()},
      reason = ${reason || 'The recipient’s mail server returned it'}
    WHERE id = ${delivery.id} RETURNING address, reason`);
  await reportFailedDeliveries(tx, mail, failures);
}

function recordDelay(tx, { delivery, reason }) {
  return tx.db.execute(sql`
    UPDATE mail_deliveries SET reason = ${`Delayed, and still being tried. ${reason}`.trim()}
    WHERE id = ${delivery.id} AND delivered_at IS NULL`);
}

function recordArrival(tx, { delivery }) {
  return tx.db.execute(sql`
    UPDATE mail_deliveries SET reason = NULL, delivered_at = ${tx.clock.now()}
    WHERE id = ${delivery.id} AND delivered_at IS NULL`);
}
