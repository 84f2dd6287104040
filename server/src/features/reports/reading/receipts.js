import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import sql from 'sql-template-tag';
import { markNotificationsRead, notifyMembers } from '../../../common/notifications.js';
import { publishToMembers, publishToReaders } from '../../../common/realtime/publish.js';
import { createConflictError, createForbiddenError } from '../../../lib/errors.js';
import { REPORT_CHANGED_EVENT } from '../events.js';
import { lockReadableReport } from '../reportAccess.js';

// A receipt may wait in a device's queue, so it names the version that the reader saw.
const isStale = (receipt, report) => (receipt.version ?? report.version) !== report.version;

export async function markReportRead(tx, member, id, receipt) {
  const report = await lockReadableReport(tx, member, id);
  if (!isStale(receipt, report)) await recordRead(tx, member, report);
}

export async function confirmReport(tx, member, id, receipt) {
  const report = await lockReadableReport(tx, member, id);
  if (report.authorId === member.id) throw createForbiddenError('Only a reader can confirm');
  if (isStale(receipt, report)) {
    const message = `“${report.title}” was edited. Read the new version, then confirm it.`;
    throw createConflictError(message, REPORT_ERROR_CODES.reportEdited);
  }
  await recordRead(tx, member, report);
  const changedCount = await tx.db.execute(sql`
    UPDATE report_entries SET confirmed_at = ${tx.clock.now()}
    WHERE report_id = ${id} AND member_id = ${member.id} AND confirmed_at IS NULL`);
  if (changedCount === 0) return;
  const text = `${member.name} confirmed ${report.title}`;
  await notifyMembers(tx, [report.authorId], { module: 'report', sourceId: id, text });
  publishToReaders(tx, id, REPORT_CHANGED_EVENT);
}

// Only the author is told: with hundreds of readers, each read would make all the others refetch.
async function recordRead(tx, member, { id, authorId }) {
  await markNotificationsRead(tx, member, { sourceIds: [id] });
  const changedCount = await tx.db.execute(sql`
    UPDATE report_entries SET read_at = ${tx.clock.now()}
    WHERE report_id = ${id} AND member_id = ${member.id} AND read_at IS NULL`);
  if (changedCount > 0) publishToMembers(tx, [member.id, authorId], REPORT_CHANGED_EVENT);
}
