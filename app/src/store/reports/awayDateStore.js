import { awayDatesApi } from '../../api/awayDates';
import { assertOnline } from '../connectionStore';
import { createListStore } from '../createListStore';

export const awayPeriodStore = createListStore({
  name: 'awayPeriods',
  fetchPage: awayDatesApi.listPeriods,
});

export async function addAwayPeriod(period) {
  assertOnline();
  await awayDatesApi.addPeriod(period);
  await awayPeriodStore.refresh();
}

export async function deleteAwayPeriod(id) {
  assertOnline();
  await awayDatesApi.deletePeriod(id);
  await awayPeriodStore.refresh();
}
