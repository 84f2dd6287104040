import { HOUR_MS, MEGABYTE } from '../limits.js';

export const MAX_REPORT_FORM_COUNT = 100;
export const MAX_DUTY_UNIT_COUNT = 200;
export const MAX_REPORT_VERSION_COUNT = 100;
export const MAX_PERIOD_DAY_COUNT = 366;
export const DUTY_REMINDER_LEAD_MS = HOUR_MS;
export const MAX_TEAM_DAY_TEXT_LENGTH = 2000;

export const MAX_EXPORT_REPORT_COUNT = 10_000;
export const MAX_EXPORT_CELL_COUNT = 200_000;
export const MAX_EXPORT_TEXT_BYTES = 10 * MEGABYTE;
export const MAX_INLINE_PHOTO_BYTES = 10 * MEGABYTE;
