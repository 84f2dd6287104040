import { renderReportText } from '@intray/rules/reports/layout.js';
import { attachFiles, listAttachments } from '../../../common/files/attachments.js';
import { markNotificationsRead } from '../../../common/notifications.js';
import { indexItem } from '../../../common/search/indexing.js';
import { publishFilingChange } from '../events.js';
import { sendOutsideCopy } from '../outsideCopy.js';
import { deliverReport } from '../readers.js';
import { getReadableReport } from '../reportAccess.js';

/** Delivers and indexes the new version of report `id`, and sends its outside copy. */
export async function distributeVersion(tx, author, id, input, { isAddedLater = false } = {}) {
  const recipients = { recipientIds: input.internalRecipientIds, isAddedLater };
  const readerIds = await deliverReport(tx, author, { ...input, id }, recipients);
  await attachFiles(tx, author, { itemId: id, fileIds: input.attachmentIds });

  const report = await getReadableReport(tx, author, id);
  const attachments = await listAttachments(tx, id);
  await indexItem(tx, {
    module: 'report',
    itemId: id,
    title: report.title,
    texts: [renderReportText(report), author.name, ...attachments.map((file) => file.name)],
    createdAt: report.createdAt,
  });
  if (input.externalEmails.length > 0) {
    await sendOutsideCopy(tx, author, { ...report, attachments }, input);
  }
  // The source of a duty's reminders is its form.
  if (report.formId) await markNotificationsRead(tx, author, { sourceIds: [report.formId] });
  await publishFilingChange(tx, author, readerIds);
}
