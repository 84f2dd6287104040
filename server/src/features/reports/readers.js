import { MAX_RECIPIENT_COUNT } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { addReaders, listReaderIds } from '../../common/access.js';
import { requireActiveMembers } from '../../common/members.js';
import { notifyMembers } from '../../common/notifications.js';
import { createFieldError } from '../../lib/errors.js';

const FIELD_PATH = 'internalRecipientIds';

/**
 * Puts `report` in the lists of its author and of `recipientIds`, and notifies the new readers.
 * Returns the ids of all its readers.
 */
export async function deliverReport(tx, author, report, { recipientIds, isAddedLater }) {
  const knownIds = new Set([author.id, ...(await listReaderIds(tx, report.id))]);
  const addedIds = recipientIds.filter((memberId) => !knownIds.has(memberId));
  if (knownIds.size - 1 + addedIds.length > MAX_RECIPIENT_COUNT) {
    throw createFieldError(FIELD_PATH, `A report can have at most ${MAX_RECIPIENT_COUNT} readers`);
  }
  await requireActiveMembers(tx, author.companyId, addedIds, FIELD_PATH);

  const memberIds = [author.id, ...addedIds];
  await addReaders(tx, report.id, memberIds);
  await tx.db.execute(sql`
    INSERT INTO report_entries (report_id, member_id, author_id, type, form_id, report_date,
      sequence, is_pinned, is_added_later, read_at)
    SELECT r.id, member_id, r.author_id, r.type, r.form_id, r.report_date, r.sequence,
      r.needs_answer AND member_id <> r.author_id, ${isAddedLater},
      CASE WHEN member_id = r.author_id THEN r.created_at END
    FROM reports r, unnest(${memberIds}::uuid[]) AS member_id WHERE r.id = ${report.id}
    ON CONFLICT DO NOTHING`);

  const action = report.needsAnswer ? 'needs an answer' : 'sent you a report';
  const text = `${author.name} ${action}: ${report.title}`;
  await notifyMembers(tx, addedIds, { module: 'report', sourceId: report.id, text });
  return [...knownIds, ...addedIds];
}

/** Notifies every reader of `report` but its author. */
export async function notifyReaders(tx, report, text) {
  const readerIds = await listReaderIds(tx, report.id);
  const recipientIds = readerIds.filter((memberId) => memberId !== report.authorId);
  await notifyMembers(tx, recipientIds, { module: 'report', sourceId: report.id, text });
}
