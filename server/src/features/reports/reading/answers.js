import sql from 'sql-template-tag';
import { addComment, listComments } from '../../../common/comments.js';
import { publishToReaders } from '../../../common/realtime/publish.js';
import { REPORT_CHANGED_EVENT } from '../events.js';
import { notifyReaders } from '../readers.js';
import { assertNotWithdrawn, lockOwnReport, lockReadableReport } from '../reportAccess.js';
import { getReport } from './reportDetail.js';

/** Adds a comment. One by a reader answers the author's "I need an answer". */
export async function addReportComment(tx, member, id, input) {
  const report = await lockReadableReport(tx, member, id);
  assertNotWithdrawn(report);
  const commenterIds = (await listComments(tx, id)).map((comment) => comment.authorId);
  const subscriberIds = [report.authorId, ...commenterIds];
  const scope = { scopeId: id, scopeTitle: report.title, module: 'report', subscriberIds };
  const { comment, isRepeat } = await addComment(tx, member, scope, input);
  if (isRepeat) return comment;
  if (report.needsAnswer && member.id !== report.authorId) await setNeedsAnswer(tx, id, false);
  publishToReaders(tx, id, REPORT_CHANGED_EVENT);
  return comment;
}

export async function changeAnswerRequest(tx, author, id, { needsAnswer }) {
  const report = await lockOwnReport(tx, author, id);
  assertNotWithdrawn(report);
  await setNeedsAnswer(tx, id, needsAnswer);
  if (needsAnswer && !report.needsAnswer) {
    await notifyReaders(tx, report, `${author.name} needs an answer: ${report.title}`);
  }
  publishToReaders(tx, id, REPORT_CHANGED_EVENT);
  return getReport(tx, author, id);
}

export const setNeedsAnswer = (tx, id, needsAnswer) =>
  tx.db.execute(sql`
    WITH report AS (UPDATE reports SET needs_answer = ${needsAnswer} WHERE id = ${id})
    UPDATE report_entries SET is_pinned = ${needsAnswer}
    WHERE report_id = ${id} AND member_id <> author_id`);
