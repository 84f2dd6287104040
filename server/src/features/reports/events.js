import { publishToMembers } from '../../common/realtime/publish.js';
import { listHeadIds } from './units.js';

export const REPORT_CHANGED_EVENT = 'report.changed';

/**
 * Publishes a change in what `member` owes or has filed: to them, to `readerIds`, and to the heads
 * above them, whose team day shows it even if they are not readers.
 */
export async function publishFilingChange(tx, member, readerIds = []) {
  const headIds = await listHeadIds(tx, member);
  publishToMembers(tx, [member.id, ...readerIds, ...headIds], REPORT_CHANGED_EVENT);
}
