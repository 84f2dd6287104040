import { DAY_MS, MEGABYTE, SECOND_MS } from '../limits.js';

export const MAX_SMTP_CONNECTION_COUNT = 50;
export const REPEAT_WINDOW_MS = 30 * DAY_MS;

// A message past one of these is still delivered, with its original attached.
export const MAX_HEADER_BYTES = 256 * 1024;
export const MAX_MIME_PART_COUNT = 500;
export const MAX_MIME_STRUCTURE_BYTES = MEGABYTE;
export const MAX_ENCODED_TEXT_BYTES = MEGABYTE;
export const MAX_ENCODED_HTML_BYTES = 5 * MEGABYTE;
export const MAX_HTML_LENGTH = 1_000_000;
export const MAX_HTML_ELEMENT_COUNT = 10_000;
export const MAX_HTML_DEPTH = 200;
export const PARSER_TIMEOUT_MS = 15 * SECOND_MS;

export const MAX_STYLE_SHEET_LENGTH = 100_000;
export const MAX_CONTAINER_BYTES = 20 * MEGABYTE;
export const MAX_INLINE_IMAGE_BYTES = 8 * MEGABYTE;
export const MAX_SHARED_ADDRESS_COUNT = 100;
