import { getPreviousPeriod } from '@intray/rules/reports/periods.js';
import { reportsApi } from '../../api/reports';
import { assertOnline } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';
import { createListStore } from '../createListStore';

const refreshOn = ['report.changed', 'reportForm.changed', 'org.changed'];

export const reportOverviewStore = createCachedStore({
  name: 'reportOverview',
  load: reportsApi.getOverview,
  refreshOn,
});

export const teamDayStore = createListStore({
  name: 'teamDay',
  fetchPage: reportsApi.getTeamDay,
  refreshOn,
});

export const reportTotalsStore = createCachedStore({
  name: 'reportTotals',
  async load(query) {
    const [totals, previous] = await Promise.all([
      reportsApi.getTotals(query),
      reportsApi.getTotals({ ...query, ...getPreviousPeriod(query) }),
    ]);
    return { ...totals, previous: { fields: previous.fields, total: previous.total } };
  },
  refreshOn,
});

/** Resolves to the number of members who were reminded. */
export async function remindMissingMembers(teamDay) {
  assertOnline();
  const { remindedIds } = await reportsApi.remindMissing(teamDay);
  await teamDayStore.refreshWatched();
  return remindedIds.length;
}
