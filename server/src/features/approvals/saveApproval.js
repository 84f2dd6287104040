import { getListFilter, listParticipantIds } from '@intray/rules/approvals/flow.js';
import { formatFormLines } from '@intray/rules/formFields.js';
import sql from 'sql-template-tag';
import { addReaders, listReaderIds, removeReaders } from '../../common/access.js';
import { deleteNotifications } from '../../common/notifications.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { indexItem } from '../../common/search/indexing.js';
import { APPROVAL_COLUMNS, presentApproval } from './queries.js';

/**
 * Writes a new or locked document as its next version, with the readers, list entries and search
 * text that follow from it. Returns the presented document.
 */
export async function saveApproval(tx, changedApproval) {
  const approval = await presentApproval(tx, await upsertApproval(tx, changedApproval));
  const participantIds = listParticipantIds(approval);
  const removedIds = await replaceReaders(tx, approval.id, participantIds);
  await replaceEntries(tx, approval, participantIds);
  await indexApproval(tx, approval);
  publishToMembers(tx, [...participantIds, ...removedIds], 'approval.changed', { id: approval.id });
  return approval;
}

function upsertApproval(tx, approval) {
  const now = tx.clock.now();
  return tx.db.queryRow(sql`
    INSERT INTO approvals AS a (id, author_id, template_id, template_name, fields, line_editable,
      field_values, line, earlier_decisions, state, submission_hash, version, created_at, updated_at)
    VALUES (${approval.id}, ${approval.authorId}, ${approval.templateId}, ${approval.templateName},
      ${JSON.stringify(approval.fields)}, ${approval.lineEditable},
      ${JSON.stringify(approval.values)}, ${JSON.stringify(approval.line)},
      ${JSON.stringify(approval.earlierDecisions)}, ${approval.state}, ${approval.submissionHash},
      1, ${now}, ${now})
    ON CONFLICT (id) DO UPDATE SET field_values = excluded.field_values, line = excluded.line,
      earlier_decisions = excluded.earlier_decisions, state = excluded.state,
      submission_hash = excluded.submission_hash, version = a.version + 1,
      updated_at = excluded.updated_at
    RETURNING ${APPROVAL_COLUMNS}`);
}

/** Returns the ids of the members who are no longer readers. */
async function replaceReaders(tx, approvalId, participantIds) {
  const readerIds = await listReaderIds(tx, approvalId);
  const removedIds = readerIds.filter((memberId) => !participantIds.includes(memberId));
  await removeReaders(tx, [approvalId], removedIds);
  await deleteNotifications(tx, approvalId, removedIds);
  await addReaders(tx, approvalId, participantIds);
  return removedIds;
}

async function replaceEntries(tx, approval, participantIds) {
  const listFilters = participantIds.map((memberId) => getListFilter(approval, memberId));
  await tx.db.execute(sql`DELETE FROM approval_entries WHERE approval_id = ${approval.id}`);
  await tx.db.execute(sql`
    INSERT INTO approval_entries (approval_id, member_id, list_filter, updated_at)
    SELECT ${approval.id}, member_id, list_filter, ${approval.updatedAt}
    FROM unnest(${participantIds}::uuid[], ${listFilters}::text[]) AS entry (member_id, list_filter)`);
}

/** `approval` is a presented document. */
export const indexApproval = (tx, approval) =>
  indexItem(tx, {
    module: 'approval',
    itemId: approval.id,
    title: approval.title,
    createdAt: approval.createdAt,
    texts: [
      ...formatFormLines(approval.fields, approval.values),
      ...[...approval.earlierDecisions, ...approval.line].map((step) => step.comment),
      ...approval.comments.map((comment) => comment.text),
      ...approval.attachments.map((file) => file.name),
    ],
  });
