import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { HOUR_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { ApiError } from '../../lib/errors.js';
import { definePeriodicJob } from '../../lib/jobs.js';
import { formatTimeUntil, getTimeAfter } from '../../lib/time.js';

/** Counts a request under `key`, and throws a 429 beyond `maxCount` in an hour. */
export async function consumeHourlyQuota(context, key, maxCount) {
  const now = context.clock.now();
  const { requestCount, expiresAt } = await context.db.queryRow(sql`
    INSERT INTO hourly_quotas AS quota (key_hash, request_count, expires_at)
    VALUES (${context.keys.computeHmac(key)}, 1, ${getTimeAfter(context, HOUR_MS)})
    ON CONFLICT (key_hash) DO UPDATE SET
      request_count = CASE WHEN quota.expires_at > ${now} THEN quota.request_count + 1 ELSE 1 END,
      expires_at = CASE WHEN quota.expires_at > ${now} THEN quota.expires_at
        ELSE excluded.expires_at END
    RETURNING request_count, expires_at`);
  if (requestCount <= maxCount) return;
  const duration = formatTimeUntil(context, expiresAt);
  throw new ApiError(429, ERROR_CODES.rateLimited, `Too many requests. Try again in ${duration}.`);
}

export const quotaCleanupJob = definePeriodicJob('accounts.quotaCleanup', (context) =>
  context.db.execute(sql`DELETE FROM hourly_quotas WHERE expires_at <= ${context.clock.now()}`),
);
