import { calculateProgress } from '@intray/rules/projects/tasks.js';
import sql, { raw } from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { listComments } from '../../common/comments.js';
import { createNotFoundError } from '../../lib/errors.js';
import { mapPage, queryPage } from '../../lib/paging.js';

export const TASK_COLUMNS = raw(
  'id, project_id, title, assignee_id, status, due_date, created_by, created_at, updated_at',
);

const buildProjectSelect = (member) => sql`
  SELECT p.id, p.name, p.created_by, p.created_at,
    ARRAY(SELECT m.id FROM scope_readers r JOIN members m ON m.id = r.member_id
      WHERE r.scope_id = p.id AND m.active ORDER BY m.name, m.id) AS member_ids,
    (SELECT count(*) FROM tasks WHERE project_id = p.id) AS task_count,
    (SELECT count(*) FROM tasks WHERE project_id = p.id AND status = 'done') AS done_count
  FROM scope_readers reader JOIN projects p ON p.id = reader.scope_id
  WHERE reader.member_id = ${member.id} AND reader.is_group_scope`;

export async function listProjects(context, member, query) {
  const page = await queryPage(context, {
    select: buildProjectSelect(member),
    sortKeys: { 'p.created_at': 'instant', 'p.id': 'id' },
    page: query,
  });
  return mapPage(page, presentProject);
}

export async function getProjectDetail(context, member, projectId) {
  const project = await getProject(context, member, projectId);
  const tasks = await context.db.queryRows(sql`
    SELECT ${TASK_COLUMNS} FROM tasks WHERE project_id = ${projectId}
    ORDER BY due_date NULLS LAST, created_at, id`);
  return { ...project, tasks, comments: await listComments(context, projectId) };
}

/** Every write to a project holds this lock. A second statement reads what the last holder left. */
export async function lockProject(tx, member, projectId) {
  await tx.db.execute(sql`
    SELECT FROM projects p WHERE p.id = ${projectId} AND ${buildReadCondition(member, sql`p.id`)}
    FOR UPDATE`);
  return getProject(tx, member, projectId);
}

export async function getProject(context, member, projectId) {
  const row = await context.db.queryRow(sql`${buildProjectSelect(member)} AND p.id = ${projectId}`);
  if (!row) throw createNotFoundError();
  return presentProject(row);
}

export async function getTask(context, project, taskId) {
  const task = await context.db.queryRow(sql`
    SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ${taskId} AND project_id = ${project.id}`);
  if (!task) throw createNotFoundError();
  return task;
}

const presentProject = (row) => ({ ...row, progress: calculateProgress(row) });
