import { MEGABYTE, SECOND_MS } from '../limits.js';

export const MAX_UNIT_DEPTH = 12;
export const MAX_UNIT_COUNT = 5000;
export const MAX_PHONE_LENGTH = 40;
export const MAX_HOLIDAY_COUNT = 1000;
export const MAX_EXTERNAL_MAIL_APPROVER_COUNT = 50;
export const MAX_GROUP_COUNT = 100;
export const MAX_TEST_MAILS_PER_HOUR = 20;

export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_IMPORT_UNPACKED_BYTES = 50 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_TITLE_ROW_COUNT = 50;
export const MAX_IMPORT_ERROR_COUNT = 200;
export const IMPORT_PARSE_TIMEOUT_MS = 10 * SECOND_MS;
