import { MAX_TASKS_PER_PROJECT } from '@intray/rules/projects/limits.js';
import { isTaskDone } from '@intray/rules/projects/tasks.js';
import { formatCount } from '@intray/rules/text.js';
import sql from 'sql-template-tag';
import { claimRecordId } from '../../common/recordIds.js';
import { removeIndexedItem } from '../../common/search/indexing.js';
import { createConflictError, createFieldError } from '../../lib/errors.js';
import { recordActivity } from './activity.js';
import { getTask, lockProject, TASK_COLUMNS } from './queries.js';
import { recordNewTask, recordTaskChanges } from './taskChanges.js';

export async function createTask(tx, member, projectId, input) {
  const project = await lockProject(tx, member, projectId);
  const { id, isRepeat } = await claimRecordId(tx, member, 'task', input.id);
  if (isRepeat) return getTask(tx, project, id);
  if (project.taskCount >= MAX_TASKS_PER_PROJECT) {
    const limit = formatCount(MAX_TASKS_PER_PROJECT, 'task');
    throw createConflictError(`A project holds at most ${limit}. Start another project.`);
  }
  assertAssignable(project, input.assigneeId);

  const now = tx.clock.now();
  const task = await tx.db.queryRow(sql`
    INSERT INTO tasks (id, project_id, title, assignee_id, status, due_date, created_by,
      created_at, updated_at)
    VALUES (${id}, ${projectId}, ${input.title}, ${input.assigneeId}, ${input.status},
      ${input.dueDate}, ${member.id}, ${now}, ${now})
    RETURNING ${TASK_COLUMNS}`);
  await recordNewTask(tx, member, project, task);
  return task;
}

export async function updateTask(tx, member, projectId, taskId, changes) {
  const project = await lockProject(tx, member, projectId);
  const previousTask = await getTask(tx, project, taskId);
  const values = { ...previousTask, ...changes };
  if (values.assigneeId !== previousTask.assigneeId) assertAssignable(project, values.assigneeId);
  // A done task keeps an assignee who has left, but must not wait on them once it is reopened.
  const keepsAssignee = isTaskDone(values) || project.memberIds.includes(values.assigneeId);

  const task = await tx.db.queryRow(sql`
    UPDATE tasks SET title = ${values.title}, status = ${values.status},
      assignee_id = ${keepsAssignee ? values.assigneeId : null}, due_date = ${values.dueDate},
      updated_at = ${tx.clock.now()}
    WHERE id = ${taskId} RETURNING ${TASK_COLUMNS}`);
  await recordTaskChanges(tx, member, project, previousTask, task);
  return task;
}

export async function deleteTask(tx, member, projectId, taskId) {
  const task = await getTask(tx, await lockProject(tx, member, projectId), taskId);
  await tx.db.execute(sql`DELETE FROM tasks WHERE id = ${taskId}`);
  await removeIndexedItem(tx, taskId);
  await recordActivity(tx, member, projectId, `deleted “${task.title}”`);
}

function assertAssignable(project, assigneeId) {
  if (assigneeId !== null && !project.memberIds.includes(assigneeId)) {
    throw createFieldError('assigneeId', 'Choose an assignee who is in this project');
  }
}
