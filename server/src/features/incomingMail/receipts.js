import { REPEAT_WINDOW_MS } from '@intray/rules/incomingMail/limits.js';
import sql from 'sql-template-tag';
import { definePeriodicJob } from '../../lib/jobs.js';
import { getTimeBefore } from '../../lib/time.js';

/**
 * Returns those of `memberIds` who have not yet received the message with `fingerprint`.
 * A concurrent delivery of the same message waits here until this transaction ends.
 */
export async function claimReceipts(tx, memberIds, fingerprint) {
  if (!fingerprint) return memberIds;
  return tx.db.queryValues(sql`
    INSERT INTO incoming_mail_receipts (fingerprint, member_id, received_at)
    SELECT ${fingerprint}, member_id, ${tx.clock.now()}
    FROM unnest(${memberIds}::uuid[]) AS member_id ORDER BY member_id
    ON CONFLICT DO NOTHING RETURNING member_id`);
}

export const receiptCleanupJob = definePeriodicJob('incomingMail.receiptCleanup', (context) =>
  context.db.execute(sql`
    DELETE FROM incoming_mail_receipts
    WHERE received_at < ${getTimeBefore(context, REPEAT_WINDOW_MS)}`),
);
