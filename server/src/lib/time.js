import { MINUTE_MS } from '@intray/rules/limits.js';
import { formatCount } from '@intray/rules/text.js';

export const getTimeAfter = (context, durationMs) =>
  new Date(context.clock.now().getTime() + durationMs);

export const getTimeBefore = (context, durationMs) => getTimeAfter(context, -durationMs);

/** Returns when to retry after `attemptCount` failed attempts, with exponential backoff. */
export const getRetryTime = (context, attemptCount, { firstDelayMs, maxDelayMs }) =>
  getTimeAfter(context, Math.min(firstDelayMs * 2 ** (attemptCount - 1), maxDelayMs));

/** Returns the time left until `instant`, rounded up, as "15 minutes". */
export const formatTimeUntil = (context, instant) =>
  formatCount(Math.ceil((instant - context.clock.now()) / MINUTE_MS), 'minute');
