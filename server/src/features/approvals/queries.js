import { getApprovalTitle } from '@intray/rules/approvals/text.js';
import sql, { raw } from 'sql-template-tag';
import { listComments } from '../../common/comments.js';
import { listAttachments } from '../../common/files/attachments.js';
import { getReadableRecord } from '../../common/readableRecords.js';

/** The columns of `approvals a`. */
export const APPROVAL_COLUMNS = raw(`
  a.id, a.author_id, a.template_id, a.template_name, a.fields, a.line_editable,
  a.field_values AS "values", a.line, a.earlier_decisions, a.state, a.version, a.submission_hash,
  a.created_at, a.updated_at`);

export function getReadableApproval(context, member, id, options) {
  const select = sql`SELECT ${APPROVAL_COLUMNS} FROM approvals a WHERE a.id = ${id}`;
  return getReadableRecord(context, member, select, options);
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
