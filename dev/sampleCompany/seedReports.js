import { addDaysToDate, getWeekday, getZonedDate, toInstant } from '@intray/rules/dates.js';
import { listPeriodDates } from '@intray/rules/reports/periods.js';
import { DAILY_SALES_FORM, DUE_TIME, TRIP_FORM } from './reports/forms.js';
import { seedDailyReports } from './reports/seedDailyReports.js';
import { seedOccasionalReports } from './reports/seedOccasionalReports.js';

const HISTORY_DAY_COUNT = 20;
const FRIDAY = 5;

export async function seedReports(seed) {
  const { server, company, units, now } = seed;
  const today = getZonedDate(now, company.timeZone);
  // The working week stretches to today, so that a report is due even on a weekend's first run.
  const weekLength = Math.max(FRIDAY, getWeekday(today));
  const workingDays = Array.from({ length: weekLength }, (_, index) => index + 1);
  const period = { from: addDaysToDate(today, -HISTORY_DAY_COUNT), to: today };
  const dates = listPeriodDates(period).filter((date) => workingDays.includes(getWeekday(date)));

  await server.setTime(toInstant(period.from, '09:00', company.timeZone));
  await company.admin.patch('/company', { workingDays });
  const duty = { unitIds: [units.Sales.id], weekdays: workingDays, dueTime: DUE_TIME };
  const salesForm = await company.admin.post('/reports/forms', { ...DAILY_SALES_FORM, duty });
  const tripForm = await company.admin.post('/reports/forms', TRIP_FORM);

  await seedDailyReports(seed, salesForm, dates);
  await seedOccasionalReports(seed, tripForm, dates);
}
