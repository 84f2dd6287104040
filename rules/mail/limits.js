import { DAY_MS, HOUR_MS } from '../limits.js';

export const MAX_SUBJECT_LENGTH = 1000;
export const MAX_SIGNATURE_LENGTH = 2000;
export const MAX_FOLDER_COUNT = 100;
export const MAX_BLOCKED_SENDER_COUNT = 1000;
export const MAX_RECENT_ADDRESS_COUNT = 200;
export const MAX_BULK_MAIL_COUNT = 500;
export const MAX_REFERENCE_COUNT = 20;
export const MAX_MESSAGE_ID_LENGTH = 500;
export const MAX_DELIVERY_REASON_LENGTH = 500;
export const MAX_HISTORY_EVENT_COUNT = 100;
export const CONVERSATION_PAGE_SIZE = 20;

export const UNDO_SEND_SECONDS = 5;
export const MAX_HOLD_SECONDS = 60;
export const MAX_RELEASE_DELAY_MS = DAY_MS;
export const DELIVERY_WARNING_DELAY_MS = HOUR_MS;
export const DELIVERY_RETRY_PERIOD_MS = 5 * DAY_MS;

export const MIN_MAIL_PASSWORD_LENGTH = 6;
export const MAX_MAIL_PASSWORD_LENGTH = 20;
export const MAX_HINT_LENGTH = 100;
export const LINK_DAY_CHOICES = [1, 7, 28];
export const DEFAULT_LINK_DAYS = 28;
export const MAX_WRONG_PASSWORD_COUNT = 20;
export const MAX_REPLIES_PER_LINK = 20;
export const MAX_UPLOADS_PER_LINK = 40;
export const LINK_REQUEST_INTERVAL_MS = HOUR_MS;
