import { DAY_MS, MINUTE_MS, SECOND_MS } from '@intray/rules/limits.js';
import { DELIVERY_RETRY_PERIOD_MS, DELIVERY_WARNING_DELAY_MS } from '@intray/rules/mail/limits.js';
import sql from 'sql-template-tag';
import { getRetryTime } from '../../../lib/time.js';
import { DELIVERY_COLUMNS, getLinkExpiry } from '../records/deliveryRows.js';
import { publishMailChange } from '../records/events.js';
import { lockMailRow } from '../records/mailRows.js';
import { reportDelayedDeliveries, reportFailedDeliveries } from './failures.js';
import { findRefusal } from './refusals.js';

const BACKOFF = { firstDelayMs: 15 * SECOND_MS, maxDelayMs: 30 * MINUTE_MS };

/** Stores what the relay answered for each delivery whose lease `attempt` still holds. */
export async function recordAttempt(tx, attempt, relayResult) {
  const mail = await lockMailRow(tx, attempt.mail.id);
  const leasedDeliveries = await tx.db.queryRows(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_deliveries d
    WHERE d.id = ANY (${attempt.deliveries.map((delivery) => delivery.id)})
      AND d.state IN ('waiting', 'recalled') AND d.next_attempt_at = ${attempt.leaseEnd}
    ORDER BY d.position`);
  if (leasedDeliveries.length === 0) return;

  const failures = [];
  const newlyDelayed = [];
  for (const delivery of leasedDeliveries) {
    const refusal = findRefusal(relayResult, delivery.address);
    // A recall during the attempt holds only if the relay did not take the mail.
    if (refusal && delivery.state === 'recalled') continue;
    const waitedMs = tx.clock.now() - delivery.stateChangedAt;
    if (!refusal) {
      await markHandedOver(tx, mail, delivery);
    } else if (refusal.isPermanent) {
      failures.push(await markFailed(tx, delivery, refusal.reason));
    } else if (waitedMs >= DELIVERY_RETRY_PERIOD_MS) {
      const reason = `Not accepted within ${DELIVERY_RETRY_PERIOD_MS / DAY_MS} days. ${refusal.reason}`;
      failures.push(await markFailed(tx, delivery, reason));
    } else {
      const isDelayed = waitedMs >= DELIVERY_WARNING_DELAY_MS;
      await scheduleRetry(tx, delivery, refusal.reason, isDelayed);
      if (isDelayed && !delivery.isDelayReported) newlyDelayed.push(delivery);
    }
  }
  await reportFailedDeliveries(tx, mail, failures);
  await reportDelayedDeliveries(tx, mail, newlyDelayed);
  await publishMailChange(tx, mail);
}

function markHandedOver(tx, mail, delivery) {
  const now = tx.clock.now();
  return tx.db.execute(sql`
    UPDATE mail_deliveries
    SET state = 'handedOver', reason = NULL, state_changed_at = ${now}, handed_over_at = ${now},
      expires_at = ${mail.secure ? getLinkExpiry(now, mail.linkDays) : null}
    WHERE id = ${delivery.id}`);
}

const markFailed = (tx, delivery, reason) =>
  tx.db.queryRow(sql`
    UPDATE mail_deliveries SET state = 'failed', reason = ${reason}, state_changed_at = ${tx.clock.now()}
    WHERE id = ${delivery.id} RETURNING address, reason`);

const scheduleRetry = (tx, delivery, reason, isDelayReported) =>
  tx.db.execute(sql`
    UPDATE mail_deliveries SET reason = ${reason}, is_delay_reported = ${isDelayReported},
      next_attempt_at = ${getRetryTime(tx, delivery.attemptCount, BACKOFF)}
    WHERE id = ${delivery.id}`);
