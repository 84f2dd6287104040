import { formatFullDate } from '@intray/rules/dates.js';
import { renderReportText } from '@intray/rules/reports/layout.js';
import { listAttachments } from '../../../common/files/attachments.js';
import { getMember } from '../../../common/members.js';
import { getReadableReport } from '../reportAccess.js';

/** Returns a report that `member` may read as plain text and file ids, or throws a 404. */
export async function getReportSnapshot(context, member, id) {
  const report = await getReadableReport(context, member, id);
  const author = await getMember(context, report.authorId);
  return {
    title: report.title,
    headers: { Author: author.name, Date: formatFullDate(report.reportDate) },
    text: renderReportText(report),
    fileIds: (await listAttachments(context, id)).map((file) => file.id),
  };
}
