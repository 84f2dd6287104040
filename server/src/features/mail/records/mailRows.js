import sql, { join, raw } from 'sql-template-tag';
import { getReadableRecord } from '../../../common/readableRecords.js';
import { createForbiddenError } from '../../../lib/errors.js';

/** The columns of `mails m` that make a mail row. */
export const MAIL_COLUMNS = raw(`
  m.id, m.company_id, m.sender_id, m.source_id, m.state, m.version, m.from_name, m.from_address,
  m.to, m.cc, m.bcc, m.reply_to, m.names, m.subject, m.has_attachments, m.has_remote_images,
  m.content_ids, m.original_file_id, m.conversation_id, m.reply_to_id, m.forward_of_id,
  m.message_id, m.reference_ids, m.secure, m.password_id, m.draft_hint, m.link_days,
  m.scheduled_at, m.approver_id, m.approved_at, m.has_policy_approval, m.rejection_comment,
  m.return_reason, m.due_at, m.submitted_at, m.sent_at, m.history, m.request_hash, m.editor`);

/** Locks and returns a mail that `member` wrote. Other readers get a 403, and anyone else a 404. */
export async function lockOwnMail(tx, member, mailId) {
  const mail = await lockReadableMail(tx, member, mailId);
  if (mail.senderId !== member.id) throw createForbiddenError('Only the sender can do this');
  return mail;
}

export const lockReadableMail = (tx, member, mailId) =>
  getReadableRecord(tx, member, buildMailSelect(mailId), { forUpdate: true });

// The functions below check no access.

export const findMailRow = (context, mailId) => context.db.queryRow(buildMailSelect(mailId));

export const lockMailRow = (tx, mailId) =>
  tx.db.queryRow(sql`${buildMailSelect(mailId)} FOR NO KEY UPDATE`);

/** The keys of `fields` are column names in camelCase, and must not come from a request. */
export const insertMailRow = (tx, fields) =>
  tx.db.queryRow(sql`
    INSERT INTO mails AS m (${buildColumnList(fields)}) VALUES (${buildValueList(fields)})
    RETURNING ${MAIL_COLUMNS}`);

export const updateMailRow = (tx, mail, fields) =>
  tx.db.queryRow(sql`
    UPDATE mails m SET (${buildColumnList(fields)}) = ROW (${buildValueList(fields)})
    WHERE m.id = ${mail.id} RETURNING ${MAIL_COLUMNS}`);

export const listDueMailIds = (context, state) =>
  context.db.queryValues(sql`
    SELECT id FROM mails WHERE state = ${state} AND due_at <= ${context.clock.now()}
    ORDER BY due_at`);

const buildMailSelect = (mailId) => sql`SELECT ${MAIL_COLUMNS} FROM mails m WHERE m.id = ${mailId}`;

const buildColumnList = (fields) => raw(Object.keys(fields).map(toQuotedColumn).join(', '));

const toQuotedColumn = (key) => `"${key.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;

// pg would send the history as a PostgreSQL array, not as JSON.
const buildValueList = (fields) =>
  join(
    Object.entries(fields).map(([key, value]) =>
      key === 'history' ? JSON.stringify(value) : value,
    ),
  );
