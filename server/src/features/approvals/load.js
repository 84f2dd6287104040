import { getApprovalTitle } from '@intray/rules/approvals/text.js';
import sql, { empty, raw } from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { listComments } from '../../common/comments.js';
import { listAttachments } from '../../common/files/attachments.js';
import { createNotFoundError } from '../../lib/errors.js';

/** The columns of `approvals a`. */
export const APPROVAL_COLUMNS = raw(`
  a.id, a.author_id, a.template_id, a.template_name, a.fields, a.line_editable,
  a.field_values AS "values", a.line, a.earlier_decisions, a.state, a.version, a.submission_hash,
  a.created_at, a.updated_at`);

/** Returns the row of a document that `member` may read, or throws a 404. */
export async function getReadableApproval(context, member, id, { forUpdate = false } = {}) {
  const approval = await context.db.queryRow(sql`
    SELECT ${APPROVAL_COLUMNS} FROM approvals a
    WHERE a.id = ${id} AND ${buildReadCondition(member, sql`a.id`)}
    ${forUpdate ? sql`FOR UPDATE` : empty}`);
  if (!approval) throw createNotFoundError();
  return approval;
}

export const getApproval = async (context, member, id) =>
  presentApproval(context, await getReadableApproval(context, member, id));

export async function presentApproval(context, { submissionHash, ...approval }) {
  const attachments = await listAttachments(context, approval.id);
  return {
    ...approval,
    title: getApprovalTitle(approval),
    attachments,
    attachmentIds: attachments.map((file) => file.id),
    comments: await listComments(context, approval.id),
  };
}
