import { ACCOUNT_ROWS } from './rows/accounts.js';
import { ADMIN_ROWS } from './rows/admin.js';
import { APPROVAL_ROWS } from './rows/approvals.js';
import { ARCHIVE_ROWS } from './rows/archive.js';
import { FOUNDATION_ROWS } from './rows/foundation.js';
import { MAIL_ROWS } from './rows/mail.js';
import { MAILBOX_ROWS } from './rows/mailbox.js';
import { NOTE_ROWS } from './rows/notes.js';
import { PROJECT_ROWS } from './rows/projects.js';
import { REPORT_DUTY_ROWS } from './rows/reportDuties.js';
import { REPORT_ROWS } from './rows/reports.js';
import { ROOM_ROWS } from './rows/rooms.js';
import { SECURE_MAIL_ROWS } from './rows/secureMail.js';

/**
 * One valid request per row: `[operation, policy, request]`. An operation is "METHOD /url" or
 * "EVENT type". Every field of `request` is optional:
 *
 * - `create(fixture)` makes the record that the request is about.
 * - `actor` names the authorized member of the fixture, by default `owner`.
 * - `params` (by default the record), `query`, `body`, `headers` and `fileText` are values, or
 *   functions of `{...fixture, record}`.
 * - `forged`, such a function, gives the parts in which the others send a wrong credential.
 */
const ROWS = [
  ...FOUNDATION_ROWS,
  ...ACCOUNT_ROWS,
  ...ADMIN_ROWS,
  ...MAIL_ROWS,
  ...MAILBOX_ROWS,
  ...SECURE_MAIL_ROWS,
  ...REPORT_ROWS,
  ...REPORT_DUTY_ROWS,
  ...APPROVAL_ROWS,
  ...NOTE_ROWS,
  ...PROJECT_ROWS,
  ...ROOM_ROWS,
  ...ARCHIVE_ROWS,
];

/** A second row for an operation adds a remark to its title, after a comma. */
export const ACCESS_TABLE = ROWS.map(([title, policy, request]) => ({
  title,
  operation: title.split(',')[0],
  actor: 'owner',
  ...policy,
  ...request,
}));

/** Returns a Map from each operation of `server` to the `{query, body}` schemas that it has. */
export function listOperations({ context: { features } }) {
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const events = features.flatMap((feature) => feature.socketEvents ?? []);
  return new Map([
    ['GET /openapi.json', {}],
    ...routes.map(({ method, url, query, body }) => [`${method} ${url}`, { query, body }]),
    ...events.map(({ type, schema }) => [`EVENT ${type}`, { body: schema }]),
  ]);
}
