import { publishFilingChange } from '../events.js';
import { deliverReport } from '../readers.js';
import { getReport } from '../reading/reportDetail.js';
import { assertNotWithdrawn, lockOwnReport } from '../reportAccess.js';

export async function addRecipients(tx, author, id, { internalRecipientIds: recipientIds }) {
  const report = await lockOwnReport(tx, author, id);
  assertNotWithdrawn(report);
  const readerIds = await deliverReport(tx, author, report, { recipientIds, isAddedLater: true });
  await publishFilingChange(tx, author, readerIds);
  return getReport(tx, author, id);
}
