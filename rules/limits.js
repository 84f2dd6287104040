export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

export const SESSION_IDLE_TIMEOUT_MS = 12 * HOUR_MS;
export const LOCKOUT_FAILURE_COUNT = 5;
export const LOCKOUT_WINDOW_MS = 10 * MINUTE_MS;
export const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;
export const UNLOCK_GRANT_LIFETIME_MS = HOUR_MS;
export const MIN_ACCOUNT_PASSWORD_LENGTH = 8;
export const MAX_ACCOUNT_PASSWORD_LENGTH = 128;

export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_FILES_PER_ITEM = 10;
export const MAX_FILE_NAME_LENGTH = 255;
export const UNATTACHED_FILE_LIFETIME_MS = 7 * DAY_MS;

export const MIN_SEND_DELAY_MS = 5 * MINUTE_MS;
export const MAX_SEND_DELAY_MS = 30 * DAY_MS;

export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 250;
export const MAX_COMMENT_LENGTH = 4000;
export const MAX_COMMENTS_PER_ITEM = 1000;
export const MAX_BODY_LENGTH = 200_000;
export const MAX_ADDRESS_LENGTH = 254;
export const MAX_INTERNATIONAL_DOMAIN_LENGTH = 63;
export const MAX_COMBINING_MARK_COUNT = 30;
export const MAX_RECIPIENT_COUNT = 500;
export const MAX_FORM_FIELD_COUNT = 40;
export const MAX_FORM_CHOICE_COUNT = 50;
export const MAX_FORM_LONG_TEXT_LENGTH = 20_000;
export const MAX_FORM_NUMBER = 1e15;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;
/** A badge shows "99+" from here on, so counting stops here. */
export const MAX_UNREAD_COUNT = 100;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_PAGE = 500;
export const MIN_SEARCH_QUERY_LENGTH = 2;
export const MAX_SEARCH_QUERY_LENGTH = 250;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const DATABASE_QUERY_TIMEOUT_MS = 30 * SECOND_MS;
export const MAX_REQUEST_BYTES = 2 * MEGABYTE;
export const MAX_SOCKET_FRAME_BYTES = 128 * 1024;
export const MAX_JSON_DEPTH = 10;
export const MAX_JSON_VALUE_COUNT = 5000;
export const MAX_PUBLIC_WRITES_PER_MINUTE = 1200;
export const MAX_MEMBER_WRITES_PER_MINUTE = 6000;
export const MAX_PENDING_SOCKET_FRAMES = 500;
export const MAX_PENDING_SOCKET_BYTES = 2 * MEGABYTE;
