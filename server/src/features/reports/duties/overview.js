import sql from 'sql-template-tag';
import { countUnreadReports } from '../reading/listReports.js';
import { listHeadIds, listTeamUnitIds } from '../units.js';
import { countStatuses, listFilingStates, loadDutyDay } from './filingStates.js';
import { listTeamStates } from './teamDay.js';

/** Returns what `member` owes today, how their team stands, and what a new daily starts with. */
export async function getOverview(context, member) {
  const day = await loadDutyDay(context, member.companyId);
  const [{ duties }] = await listFilingStates(context, day, { memberIds: [member.id] });
  const teamUnitIds = listTeamUnitIds(day.unitsById, member);
  const teamStates = await listTeamStates(context, day, member, teamUnitIds);
  return {
    date: day.date,
    duties,
    teamCounts: teamStates.length > 0 ? countStatuses(teamStates) : null,
    unreadCounts: await countUnreadReports(context, member),
    ...(await getDailyDefaults(context, member)),
  };
}

// A reader who was added to one report afterwards does not become a usual reader.
async function getDailyDefaults(context, member) {
  const lastDaily = await context.db.queryRow(sql`
    SELECT own.form_id, ARRAY(
      SELECT m.id FROM report_entries e JOIN members m ON m.id = e.member_id
      WHERE e.report_id = own.report_id AND m.id <> e.author_id AND m.active
        AND NOT e.is_added_later
      ORDER BY m.name) AS reader_ids
    FROM report_entries own
    WHERE own.member_id = ${member.id} AND own.author_id = ${member.id} AND own.type = 'daily'
    ORDER BY own.is_pinned DESC, own.report_date DESC, own.sequence DESC LIMIT 1`);
  const hasReaders = lastDaily?.readerIds.length > 0;
  return {
    usualFormId: lastDaily?.formId ?? null,
    usualReaderIds: hasReaders
      ? lastDaily.readerIds
      : (await listHeadIds(context, member)).slice(0, 1),
  };
}
