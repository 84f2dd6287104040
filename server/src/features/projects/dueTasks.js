import sql from 'sql-template-tag';
import { getCompanyDate } from '../../common/companies.js';
import { queryPage } from '../../lib/paging.js';
import { TASK_COLUMNS } from './queries.js';

// An open task is only ever assigned to a member of its project, so these need no access check.

/** Lists the open tasks of `member` that are due today, then the overdue ones. */
export async function listDueTasks(context, member, query) {
  const today = await getCompanyDate(context, member.companyId);
  return queryPage(context, {
    select: sql`
      SELECT ${TASK_COLUMNS}, (SELECT name FROM projects p WHERE p.id = project_id) AS project_name
      FROM tasks WHERE assignee_id = ${member.id} AND status <> 'done' AND due_date <= ${today}`,
    sortKeys: { due_date: 'date', id: 'id' },
    page: query,
  });
}

export async function countTasksDueToday(context, member) {
  const today = await getCompanyDate(context, member.companyId);
  return context.db.queryRow(sql`
    SELECT count(*) AS tasks_due_today
    FROM tasks WHERE assignee_id = ${member.id} AND status <> 'done' AND due_date = ${today}`);
}
