import { DAY_MS, MINUTE_MS } from '../limits.js';

export const INVITATION_CODE_LIFETIME_MS = 7 * DAY_MS;
export const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;
export const CODE_MAIL_RETRY_PERIOD_MS = 5 * DAY_MS;
export const MAX_CODE_REQUESTS_PER_HOUR = 3;
// A large import must not hold up outside mail, which shares the job workers and the relay.
export const MAX_CODE_MAILS_PER_SWEEP = 300;
