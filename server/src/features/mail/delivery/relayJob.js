import { MINUTE_MS, SECOND_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { enqueueJobs } from '../../../lib/jobs.js';
import { getTimeAfter } from '../../../lib/time.js';
import { runTransaction } from '../../../lib/transactions.js';
import { DELIVERY_COLUMNS } from '../records/deliveryRows.js';
import { lockMailRow } from '../records/mailRows.js';
import { sendSecureNotice } from '../secure/notice.js';
import { sendOrdinaryMessage } from './ordinaryMessage.js';
import { recordAttempt } from './recordAttempt.js';

// The number of recipients per message that RFC 5321 requires every server to accept.
const MAX_BATCH_SIZE = 100;
// A short first attempt keeps recovery from a crash quick. A retry allows for a slow relay.
const FIRST_ATTEMPT_TIMEOUT_MS = 45 * SECOND_MS;
const RETRY_TIMEOUT_MS = 5 * MINUTE_MS;
const LEASE_MARGIN_MS = 15 * SECOND_MS;

/** Hands one batch of a mail's outside deliveries to the relay, and enqueues itself for the rest. */
export const relayJob = {
  name: 'mail.relay',
  isSlow: true,
  run: relayNextBatch,
  findDueIds: (context) =>
    context.db.queryValues(sql`
      SELECT DISTINCT mail_id FROM mail_deliveries
      WHERE state = 'waiting' AND next_attempt_at <= ${context.clock.now()}`),
};

async function relayNextBatch(context, mailId) {
  const attempt = await runTransaction(context, async (tx) => {
    const leasedAttempt = await leaseDueDeliveries(tx, mailId);
    await enqueueNextAttempt(tx, mailId);
    return leasedAttempt;
  });
  if (!attempt) return;

  const relayResult = await sendAttempt(context, attempt);
  await runTransaction(context, async (tx) => {
    await recordAttempt(tx, attempt, relayResult);
    await enqueueNextAttempt(tx, mailId);
  });
}

async function leaseDueDeliveries(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  if (!mail) return null;
  // Each recipient of secure mail gets a notice with their own link.
  const deliveries = await tx.db.queryRows(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_deliveries d
    WHERE d.mail_id = ${mailId} AND d.state = 'waiting' AND d.next_attempt_at <= ${tx.clock.now()}
    ORDER BY d.next_attempt_at, d.position LIMIT ${mail.secure ? 1 : MAX_BATCH_SIZE}`);
  if (deliveries.length === 0) return null;

  const timeoutMs = deliveries[0].attemptCount === 0 ? FIRST_ATTEMPT_TIMEOUT_MS : RETRY_TIMEOUT_MS;
  const signal = AbortSignal.timeout(timeoutMs);
  const leaseEnd = getTimeAfter(tx, timeoutMs + LEASE_MARGIN_MS);
  await tx.db.execute(sql`
    UPDATE mail_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = ${leaseEnd}
    WHERE id = ANY (${deliveries.map((delivery) => delivery.id)})`);
  return { mail, deliveries, leaseEnd, signal };
}

// Resolves to `{rejectedErrors, error}`: the refusals of single recipients, and of the whole message.
async function sendAttempt(context, attempt) {
  const sendMessage = attempt.mail.secure ? sendSecureNotice : sendOrdinaryMessage;
  try {
    const { rejectedErrors = [] } = await sendMessage(context, attempt);
    return { rejectedErrors };
  } catch (error) {
    // The relay's own words may quote the mail, so only codes are logged.
    const { code, command, responseCode, rejectedErrors = [] } = error;
    context.log.warn(
      { mailId: attempt.mail.id, code, command, responseCode },
      'relay attempt failed',
    );
    return { rejectedErrors, error };
  }
}

async function enqueueNextAttempt(tx, mailId) {
  const nextAttemptAt = await tx.db.queryValue(sql`
    SELECT min(next_attempt_at) FILTER (WHERE state = 'waiting')
    FROM mail_deliveries WHERE mail_id = ${mailId}`);
  if (nextAttemptAt) await enqueueJobs(tx, relayJob.name, [mailId], nextAttemptAt);
}
