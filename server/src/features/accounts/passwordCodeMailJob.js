import {
  CODE_MAIL_RETRY_PERIOD_MS,
  INVITATION_CODE_LIFETIME_MS,
  MAX_CODE_MAILS_PER_SWEEP,
  RESET_CODE_LIFETIME_MS,
} from '@intray/rules/accounts/limits.js';
import { HOUR_MS, MINUTE_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { getCompany } from '../../common/companies.js';
import { hashRandomSecret } from '../../lib/passwords.js';
import { getRetryTime, getTimeAfter } from '../../lib/time.js';
import { composeCodeMail } from './passwordCodeMail.js';
import { createReadableSecret } from './readableSecrets.js';
import { sendSystemMail } from './systemMail.js';

// Longer than an SMTP exchange, so that the sweep retries only an attempt that crashed.
const LEASE_MS = 5 * MINUTE_MS;
const BACKOFF = { firstDelayMs: MINUTE_MS, maxDelayMs: HOUR_MS };

export const passwordCodeMailJob = {
  name: 'accounts.passwordCodeMail',
  isSlow: true,
  run: sendCodeMail,
  findDueIds: (context) =>
    context.db.queryValues(sql`
      SELECT member_id FROM password_codes
      WHERE mail_state = 'queued' AND next_attempt_at <= ${context.clock.now()}
      ORDER BY next_attempt_at LIMIT ${MAX_CODE_MAILS_PER_SWEEP}`),
};

// Each attempt makes a new code, because the previous one was never stored.
async function sendCodeMail(context, memberId) {
  const code = createReadableSecret();
  const attempt = await claimAttempt(context, memberId, await hashRandomSecret(code));
  if (!attempt) return;

  const company = await getCompany(context, attempt.companyId);
  let mailState = 'sent';
  try {
    await sendSystemMail(context, company, composeCodeMail(company, attempt, code));
  } catch (error) {
    const { code: errorCode, responseCode } = error;
    context.log.warn({ memberId, errorCode, responseCode }, 'password code mail failed');
    mailState = canRetry(context, attempt, error) ? 'queued' : 'failed';
  }
  await finishAttempt(context, attempt, mailState);
}

const claimAttempt = (context, memberId, codeHash) =>
  context.db.queryRow(sql`
    UPDATE password_codes p SET code_hash = ${codeHash}, attempt_count = attempt_count + 1,
      next_attempt_at = ${getTimeAfter(context, LEASE_MS)},
      expires_at = CASE WHEN m.password_hash IS NULL
        THEN ${getTimeAfter(context, INVITATION_CODE_LIFETIME_MS)}::timestamptz
        ELSE ${getTimeAfter(context, RESET_CODE_LIFETIME_MS)} END
    FROM members m
    WHERE p.member_id = ${memberId} AND m.id = p.member_id
      AND p.mail_state = 'queued' AND p.next_attempt_at <= ${context.clock.now()}
    RETURNING p.member_id, p.code_hash, p.requested_at, p.attempt_count,
      m.company_id, m.user_id, m.name, m.recovery_email, m.password_hash IS NULL AS is_invitation`);

function canRetry(context, { requestedAt }, error) {
  const isRecipientRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
  return !isRecipientRefused && context.clock.now() - requestedAt < CODE_MAIL_RETRY_PERIOD_MS;
}

function finishAttempt(context, { memberId, codeHash, attemptCount }, mailState) {
  // code_hash no longer matches if a newer request replaced the row during the SMTP exchange.
  return context.db.execute(sql`
    UPDATE password_codes
    SET mail_state = ${mailState}, next_attempt_at = ${getRetryTime(context, attemptCount, BACKOFF)}
    WHERE member_id = ${memberId} AND code_hash = ${codeHash}`);
}
