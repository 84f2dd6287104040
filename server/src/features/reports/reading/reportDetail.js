import sql, { raw } from 'sql-template-tag';
import { listComments } from '../../../common/comments.js';
import { listAttachments } from '../../../common/files/attachments.js';
import { createNotFoundError } from '../../../lib/errors.js';
import { listOutsideCopies } from '../outsideCopy.js';
import { buildFormExpression, getReadableReport } from '../reportAccess.js';

export async function getReport(context, member, id) {
  const { withdrawnFromIds, ...report } = await getReadableReport(context, member, id);
  const attachments = await listAttachments(context, id);
  const readers = await context.db.queryRows(sql`
    SELECT e.member_id, e.read_at, e.confirmed_at
    FROM report_entries e JOIN members m ON m.id = e.member_id
    WHERE e.report_id = ${id} AND e.member_id <> e.author_id ORDER BY m.name, m.id`);
  const revisions = await context.db.queryRows(sql`
    SELECT id, version, created_at FROM report_revisions
    WHERE report_id = ${id} ORDER BY version DESC`);
  return {
    ...report,
    internalRecipientIds: withdrawnFromIds ?? readers.map((reader) => reader.memberId),
    attachmentIds: attachments.map((file) => file.id),
    attachments,
    readers,
    revisions,
    comments: await listComments(context, id),
    outsideCopies: report.authorId === member.id ? await listOutsideCopies(context, id) : [],
  };
}

export async function getRevision(context, member, { id, revisionId }) {
  const { formId } = await getReadableReport(context, member, id);
  const revision = await context.db.queryRow(sql`
    SELECT id, version, title, body, report_date, form_values AS "values", created_at,
      ${buildFormExpression(formId, raw('form_version'))} AS form
    FROM report_revisions WHERE id = ${revisionId} AND report_id = ${id}`);
  if (!revision) throw createNotFoundError();
  return { ...revision, attachments: await listAttachments(context, revisionId) };
}
