import { MAX_CODE_MAILS_PER_SWEEP } from '@intray/rules/accounts/limits.js';
import sql from 'sql-template-tag';
import { enqueueJobs } from '../../lib/jobs.js';
import { passwordCodeMailJob } from './passwordCodeMailJob.js';

/** Queues a code for those of `memberIds` who have no password yet. */
export async function inviteMembers(tx, memberIds) {
  const inviteeIds = await tx.db.queryValues(sql`
    SELECT id FROM members
    WHERE id = ANY (${memberIds}) AND password_hash IS NULL AND recovery_email IS NOT NULL`);
  await queuePasswordCodes(tx, inviteeIds);
}

/** Queues a code for each active member with a recovery address. It replaces any earlier one. */
export async function queuePasswordCodes(tx, memberIds) {
  const now = tx.clock.now();
  await revokePasswordCodes(tx, memberIds);
  await tx.db.execute(sql`
    INSERT INTO password_codes (member_id, requested_at, next_attempt_at)
    SELECT id, ${now}, ${now} FROM members
    WHERE id = ANY (${memberIds}) AND active AND recovery_email IS NOT NULL
    ON CONFLICT DO NOTHING`);
  // Later sweeps enqueue the rest.
  await enqueueJobs(tx, passwordCodeMailJob.name, memberIds.slice(0, MAX_CODE_MAILS_PER_SWEEP));
}

export const revokePasswordCodes = (tx, memberIds) =>
  tx.db.execute(sql`DELETE FROM password_codes WHERE member_id = ANY (${memberIds})`);
