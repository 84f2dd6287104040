import { getCurrentApproverId } from '@intray/rules/approvals/flow.js';
import { getApprovalExcerpt, getApprovalTitle } from '@intray/rules/approvals/text.js';
import sql, { empty } from 'sql-template-tag';
import { mapPage, queryPage } from '../../lib/paging.js';
import { APPROVAL_COLUMNS } from './load.js';

export const listApprovals = (context, member, query) => listDocuments(context, member, query);

async function listDocuments(context, member, query) {
  const page = await queryPage(context, {
    select: sql`
      SELECT e.approval_id, ${APPROVAL_COLUMNS}
      FROM approval_entries e JOIN approvals a ON a.id = e.approval_id
      WHERE e.member_id = ${member.id}
        ${query.filter ? sql`AND e.list_filter = ${query.filter}` : empty}`,
    sortKeys: { 'e.updated_at': 'instant', 'e.approval_id': 'id' },
    page: query,
  });
  return mapPage(page, presentDocumentRow);
}

const presentDocumentRow = (approval) => ({
  type: 'approval',
  id: approval.id,
  templateId: approval.templateId,
  authorId: approval.authorId,
  title: getApprovalTitle(approval),
  excerpt: getApprovalExcerpt(approval),
  state: approval.state,
  currentApproverId: getCurrentApproverId(approval) ?? null,
  createdAt: approval.createdAt,
  updatedAt: approval.updatedAt,
});

export const countPendingApprovals = (context, member) =>
  context.db.queryRow(sql`
    SELECT count(*) AS pending_approvals FROM approval_entries
    WHERE member_id = ${member.id} AND list_filter = 'toApprove'`);
