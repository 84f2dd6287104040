import { reportsApi } from '../../api/reports';
import { defineQueuedAction } from '../../services/sendQueue';
import { ignoreNotFound } from '../../utils/errors';
import { createStoreGroup } from '../createStoreGroup';
import { getAccount } from '../sessionStore';
import { reportDetailStore, reportListStore } from './reportStore';
import { teamDayStore } from './reportTeamStore';

const LIST_STORES = [reportListStore, teamDayStore];

const queueMarkRead = defineQueuedAction('report.markRead', {
  // The reader did not ask for this request, so a withdrawn report is not an error to show.
  send: (receipt) => reportsApi.markRead(receipt).catch(ignoreNotFound),
});

const queueConfirm = defineQueuedAction('report.confirm', {
  send: reportsApi.confirmReport,
  onRefused: createStoreGroup([reportDetailStore, ...LIST_STORES]).refreshStores,
});

export function markReportRead({ id, version }) {
  applyReceipt(id, { readAt: new Date().toISOString() });
  queueMarkRead({ id, version });
}

export function confirmReport({ id, version }) {
  const now = new Date().toISOString();
  applyReceipt(id, { readAt: now, confirmedAt: now });
  queueConfirm({ id, version });
}

function applyReceipt(id, { readAt, confirmedAt = null }) {
  const updateMatches = (items, isMatch) =>
    items.some(isMatch) ? items.map((item) => (isMatch(item) ? addTimes(item) : item)) : items;
  const addTimes = (item) => ({
    ...item,
    readAt: item.readAt ?? readAt,
    confirmedAt: item.confirmedAt ?? confirmedAt,
  });

  for (const store of LIST_STORES) {
    store.updateItems((reports) => updateMatches(reports, (report) => report.id === id));
  }
  const report = reportDetailStore.getData(id);
  const isCurrentMember = (reader) => reader.memberId === getAccount().member.id;
  if (report?.readers.some(isCurrentMember)) {
    const readers = updateMatches(report.readers, isCurrentMember);
    reportDetailStore.setData(id, { ...report, readers });
  }
}
