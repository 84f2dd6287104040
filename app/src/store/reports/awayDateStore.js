import { awayDatesApi } from '../../api/awayDates';
import { createListStore } from '../createListStore';
import { createStoreGroup } from '../createStoreGroup';

export const awayPeriodStore = createListStore({
  name: 'awayPeriods',
  fetchPage: awayDatesApi.listPeriods,
});

const { defineWrite } = createStoreGroup([awayPeriodStore]);

export const addAwayPeriod = defineWrite(awayDatesApi.addPeriod);
export const deleteAwayPeriod = defineWrite(awayDatesApi.deletePeriod);
