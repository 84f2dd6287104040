import { getCurrentApproverId } from '@intray/rules/approvals/flow.js';
import { getApprovalExcerpt, getApprovalTitle } from '@intray/rules/approvals/text.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { formatCount } from '@intray/rules/text.js';
import sql, { empty } from 'sql-template-tag';
import { encodeCursor, mapPage, queryPage } from '../../lib/paging.js';
import { listMailAwaitingApproval } from '../mail/index.js';
import { APPROVAL_COLUMNS } from './queries.js';

/** A row's `type` is the link type that opens it. */
export async function listApprovals(context, member, query) {
  const documentPage = await listDocuments(context, member, query);
  if (query.filter !== 'toApprove') return documentPage;
  const mailPage = await listMailAwaitingApproval(context, member, query);
  return mergePages([documentPage, mapPage(mailPage, presentMailRow)], query.limit);
}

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

// Each list is sorted by (time, id), so one cursor continues all of them.
function mergePages(pages, limit) {
  const rows = pages.flatMap((page) => page.items).sort(compareNewestFirst);
  const items = rows.slice(0, limit);
  const hasMore = rows.length > limit || pages.some((page) => page.nextCursor);
  const lastItem = items.at(-1);
  return { items, nextCursor: hasMore ? encodeCursor([lastItem.updatedAt, lastItem.id]) : null };
}

const compareNewestFirst = (first, second) =>
  second.updatedAt - first.updatedAt || (first.id < second.id ? 1 : -1);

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

const presentMailRow = (mail) => ({
  type: 'mailApproval',
  id: mail.id,
  authorId: mail.senderId,
  title: getSubjectLabel(mail),
  excerpt: `To ${describeRecipients(mail)}`,
  state: 'pending',
  createdAt: mail.submittedAt,
  updatedAt: mail.submittedAt,
});

function describeRecipients({ to: [firstAddress], recipientCount }) {
  if (!firstAddress) return formatCount(recipientCount, 'recipient');
  return recipientCount > 1 ? `${firstAddress} and ${recipientCount - 1} more` : firstAddress;
}

export const countPendingApprovals = (context, member) =>
  context.db.queryRow(sql`
    SELECT count(*) AS pending_approvals FROM approval_entries
    WHERE member_id = ${member.id} AND list_filter = 'toApprove'`);
