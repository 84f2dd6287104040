import { addDaysToDate, toInstant } from '@intray/rules/dates.js';
import { HOUR_MS, MINUTE_MS } from '@intray/rules/limits.js';
import { formatShortDate } from '@intray/rules/reports/layout.js';
import { DUE_TIME } from './forms.js';
import { createVisitNotes } from './visitNotes.js';

const FILING_WINDOW_MS = 2 * HOUR_MS;
const LATE_DELAY_MS = 50 * MINUTE_MS;
const PRICE_PER_KILOGRAM = 31_500;
const AWAY_USER_ID = 'eric.moon';

// By user ID, the working days before today (0) on which this happened.
const UNFILED_DAYS = {
  'mina.seo': [0],
  'tom.reyes': [0, 4],
  'jiwoo.park': [1, 8],
  [AWAY_USER_ID]: [0, 1],
};
const LATE_DAYS = { 'tom.reyes': [1, 2, 7], 'saebom.lee': [0, 3] };
const COMMENTS_BY_DAY = {
  1: ['mina.seo', 'Good day. Send me the quote before it goes out.', 'Will do, first thing.'],
  2: ['doyun.kim', '수고하셨습니다. 일정은 Operations와 맞춰 주세요.', '네, 확인하겠습니다.'],
  5: ['ana.brito', 'Can you bring these to the weekly meeting?', 'Yes, with the figures.'],
};

/** `dates` are the working days to fill, oldest first; the last one is today. */
export async function seedDailyReports(seed, form, dates) {
  const { members, units } = seed;
  const head = members['daniel.cho'];
  const teamUnitIds = [units.Seoul.id, units.Busan.id];
  const team = Object.values(members).filter((member) => teamUnitIds.includes(member.unitId));
  const awayPeriod = { from: dates.at(-2), to: addDaysToDate(dates.at(-1), 3) };
  await members[AWAY_USER_ID].post('/away-dates', awayPeriod);

  for (const [index, date] of dates.entries()) {
    await seedDay(seed, { form, head, team, date, daysAgo: dates.length - 1 - index });
  }
  await Promise.all([head, ...team].map((member) => member.post('/notifications/read', {})));
}

async function seedDay({ server, company, now }, day) {
  const { team, date, daysAgo } = day;
  const dueAt = toInstant(date, DUE_TIME, company.timeZone).getTime();
  const windowEnd = Math.min(dueAt, now);
  const midnight = toInstant(date, '00:00', company.timeZone);
  const windowStart = Math.max(windowEnd - FILING_WINDOW_MS, midnight);
  await server.setTime(windowStart);

  const reports = [];
  for (const [index, author] of team.entries()) {
    if (UNFILED_DAYS[author.userId]?.includes(daysAgo)) continue;
    const onTimeAt = windowStart + ((windowEnd - windowStart) * index) / team.length;
    const isLate = LATE_DAYS[author.userId]?.includes(daysAgo);
    server.clock.setTime(isLate ? Math.min(dueAt + LATE_DELAY_MS, now) : onTimeAt);
    reports.push(await fileDailyReport(day, author, index));
  }
  server.clock.setTime(Math.min(dueAt + HOUR_MS, now));
  if (daysAgo > 0) await respondToReports(day, reports);
}

function fileDailyReport({ form, head, team, date, daysAgo }, author, authorIndex) {
  const variant = daysAgo * team.length + authorIndex;
  const beans = 14 + ((variant * 37) % 23) + ((authorIndex * 5) % 12) * 2 + ((daysAgo * 7) % 17);
  return author.post('/reports', {
    type: 'daily',
    formId: form.id,
    reportDate: date,
    title: `${form.name}, ${formatShortDate(date)}`,
    body: createVisitNotes(author, variant),
    values: {
      orders: beans * PRICE_PER_KILOGRAM,
      beans,
      visits: 3 + (variant % 5),
      outlook: beans > 50 ? 'Ahead' : 'On track',
    },
    internalRecipientIds: [head.id],
  });
}

async function respondToReports({ head, team, daysAgo }, reports) {
  await Promise.all(reports.map(({ id }) => head.post(`/reports/${id}/confirm`)));
  if (!COMMENTS_BY_DAY[daysAgo]) return;
  const [userId, comment, reply] = COMMENTS_BY_DAY[daysAgo];
  const author = team.find((member) => member.userId === userId);
  const { id } = reports.find((report) => report.authorId === author.id);
  await head.post(`/reports/${id}/comments`, { text: `@${author.name} ${comment}` });
  await author.post(`/reports/${id}/comments`, { text: reply });
}
