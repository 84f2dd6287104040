import { getZonedDate } from '@intray/rules/dates.js';
import {
  getDutyDeadline,
  getFilingStatus,
  isCoveredByDuty,
  listUnitChain,
} from '@intray/rules/reports/duties.js';
import sql from 'sql-template-tag';
import { getCompany } from '../../../common/companies.js';
import { loadUnitsById } from '../units.js';

/** Returns a company's units and the duties that apply on `requestedDate`, by default today. */
export async function loadDutyDay(context, companyId, requestedDate) {
  const company = await getCompany(context, companyId);
  const today = getZonedDate(context.clock.now(), company.timeZone);
  const date = requestedDate ?? today;
  const rows = await context.db.queryRows(sql`
    SELECT d.form_id, v.name AS form_name, d.unit_ids, d.weekdays, d.due_time, d.includes_heads
    FROM report_forms f
    JOIN report_form_versions v ON v.form_id = f.id AND v.version = f.version
    JOIN report_duties d ON d.form_id = f.id
    WHERE f.company_id = ${companyId} AND daterange(d.starts_on, d.ends_before) @> ${date}::date
    ORDER BY d.due_time, v.name`);
  const duties = rows
    .map((duty) => ({ ...duty, dueAt: getDutyDeadline(company, duty, date) }))
    .filter(({ dueAt }) => dueAt && date <= today);
  return { company, today, date, duties, unitsById: await loadUnitsById(context, companyId) };
}

/**
 * Returns `{memberId, status, filedAt, duties}` on `day` for the active members in `unitIds` or
 * `memberIds`, by name. Each of `duties` is `{formId, formName, dueTime, dueAt, reportId, filedAt}`.
 */
export async function listFilingStates(context, day, { unitIds = [], memberIds = [] }) {
  const members = await context.db.queryRows(sql`
    SELECT m.id, m.unit_id, coalesce(m.unit_changed_at, m.created_at) AS joined_at,
      EXISTS (SELECT FROM away_periods a
        WHERE a.member_id = m.id AND a.last_date >= ${day.date} AND a.first_date <= ${day.date}
      ) AS is_away,
      ARRAY(SELECT json_build_object('id', r.id, 'formId', r.form_id, 'filedAt', r.filed_at)
        FROM reports r
        WHERE r.company_id = m.company_id AND r.report_date = ${day.date} AND r.author_id = m.id
          AND r.type = 'daily' AND r.withdrawn_at IS NULL
        ORDER BY r.filed_at DESC) AS daily_reports
    FROM members m
    WHERE m.active AND (m.unit_id = ANY (${unitIds}) OR m.id = ANY (${memberIds}))
    ORDER BY m.name, m.id`);
  return members.map((member) => getFilingState(day, member));
}

export function countStatuses(filingStates) {
  const counts = { filed: 0, late: 0, missing: 0, away: 0, notDue: 0 };
  for (const { status } of filingStates) counts[status] += 1;
  return counts;
}

function getFilingState(day, { id, unitId, joinedAt, isAway, dailyReports }) {
  const reports = dailyReports.map((report) => ({ ...report, filedAt: new Date(report.filedAt) }));
  const unitChain = listUnitChain(day.unitsById, unitId);
  const duties = day.duties
    .filter((duty) => !isAway && joinedAt < duty.dueAt && isCoveredByDuty(duty, id, unitChain))
    .map(({ formId, formName, dueTime, dueAt }) => {
      const report = reports.find((candidate) => candidate.formId === formId);
      return { formId, formName, dueTime, dueAt, reportId: report?.id, filedAt: report?.filedAt };
    });
  const status = getFilingStatus({ duties, isAway, hasDailyReport: reports.length > 0 });
  return { memberId: id, status, filedAt: reports[0]?.filedAt ?? null, duties };
}
