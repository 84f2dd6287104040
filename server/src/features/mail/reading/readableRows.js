import sql from 'sql-template-tag';
import { createNotFoundError } from '../../../lib/errors.js';
import { MAIL_COLUMNS } from '../records/mailRows.js';

/** Returns the mail row with its content and the entry of `member`, or throws a 404. */
export async function getReadableMail(context, member, mailId) {
  const row = await context.db.queryRow(sql`${buildSelect(member)} WHERE m.id = ${mailId}`);
  if (!row) throw createNotFoundError();
  return row;
}

/** Returns such a row for each of `mailIds` that `member` may read, in that order. */
export const listReadableMails = (context, member, mailIds) =>
  context.db.queryRows(sql`
    ${buildSelect(member)} WHERE m.id = ANY (${mailIds})
    ORDER BY array_position(${mailIds}::uuid[], m.id)`);

// An approver has no entry. Of the two entries of mail to oneself, the incoming one is used.
const buildSelect = (member) => sql`
  SELECT ${MAIL_COLUMNS}, c.body, c.html, c.sealed_content, r.can_read_locked,
    p.hint, p.owner_id AS password_owner_id, e.folder, e.listed_at, e.read_at, e.starred
  FROM mails m
  JOIN scope_readers r ON r.scope_id = m.id AND r.member_id = ${member.id}
  JOIN mail_contents c ON c.mail_id = m.id
  LEFT JOIN mail_passwords p ON p.id = m.password_id
  LEFT JOIN LATERAL (
    SELECT folder, listed_at, read_at, starred FROM mail_entries
    WHERE mail_id = m.id AND member_id = r.member_id ORDER BY is_outgoing LIMIT 1
  ) e ON true`;
