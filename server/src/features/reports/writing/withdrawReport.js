import sql from 'sql-template-tag';
import { removeReaders } from '../../../common/access.js';
import { deleteNotifications } from '../../../common/notifications.js';
import { removeIndexedItem } from '../../../common/search/indexing.js';
import { publishFilingChange } from '../events.js';
import { cancelOutsideCopies } from '../outsideCopy.js';
import { getReport } from '../reading/reportDetail.js';
import { lockOwnReport } from '../reportAccess.js';

/** Takes a report from its readers. The author keeps it, and it no longer counts anywhere. */
export async function withdrawReport(tx, author, id) {
  await lockOwnReport(tx, author, id);
  const readerIds = await tx.db.queryValues(sql`
    DELETE FROM report_entries WHERE report_id = ${id} AND member_id <> author_id
    RETURNING member_id`);
  await tx.db.execute(sql`
    UPDATE reports
    SET withdrawn_at = ${tx.clock.now()}, withdrawn_from_ids = ${readerIds}, needs_answer = false
    WHERE id = ${id} AND withdrawn_at IS NULL`);
  await removeReaders(tx, [id], readerIds);
  await removeIndexedItem(tx, id);
  await deleteNotifications(tx, id, readerIds);
  await cancelOutsideCopies(tx, id);
  await publishFilingChange(tx, author, readerIds);
  return getReport(tx, author, id);
}
