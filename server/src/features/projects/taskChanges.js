import { formatFullDate } from '@intray/rules/dates.js';
import { isTaskDone, TASK_STATUS_LABELS } from '@intray/rules/projects/tasks.js';
import { getMember } from '../../common/members.js';
import { notifyMembers } from '../../common/notifications.js';
import { indexItem } from '../../common/search/indexing.js';
import { recordActivity } from './activity.js';

export async function recordNewTask(tx, actor, project, task) {
  await indexTask(tx, task);
  await recordActivity(tx, actor, project.id, `added “${task.title}”`);
  await notifyAssignee(tx, actor, project, task);
}

/** Writes the activity, search text and notifications for each field that differs. */
export async function recordTaskChanges(tx, actor, project, previousTask, task) {
  const hasChanged = (field) => task[field] !== previousTask[field];
  const recordChange = (text) => recordActivity(tx, actor, project.id, text);

  if (hasChanged('title')) {
    await indexTask(tx, task);
    await recordChange(`renamed “${previousTask.title}” to “${task.title}”`);
  }
  if (hasChanged('status')) {
    await recordChange(`moved “${task.title}” to ${TASK_STATUS_LABELS[task.status]}`);
    if (isTaskDone(task)) await notifyOfCompletion(tx, actor, project, task);
  }
  if (hasChanged('assigneeId')) {
    await recordChange(await describeAssignment(tx, task));
    await notifyAssignee(tx, actor, project, task);
  }
  if (hasChanged('dueDate')) await recordChange(describeDueDate(task));
}

async function describeAssignment(tx, { title, assigneeId }) {
  if (assigneeId === null) return `unassigned “${title}”`;
  return `assigned “${title}” to ${(await getMember(tx, assigneeId)).name}`;
}

const describeDueDate = ({ title, dueDate }) =>
  dueDate === null
    ? `removed the due date of “${title}”`
    : `set the due date of “${title}” to ${formatFullDate(dueDate)}`;

function notifyAssignee(tx, actor, project, task) {
  const text = `${actor.name} assigned you “${task.title}” in ${project.name}`;
  return notifyAboutTask(tx, actor, task, [task.assigneeId], text);
}

function notifyOfCompletion(tx, actor, project, task) {
  const text = `${actor.name} finished “${task.title}” in ${project.name}`;
  const memberIds = project.memberIds.filter(
    (id) => id === task.createdBy || id === task.assigneeId,
  );
  return notifyAboutTask(tx, actor, task, memberIds, text);
}

function notifyAboutTask(tx, actor, task, memberIds, text) {
  const recipientIds = memberIds.filter((id) => id !== null && id !== actor.id);
  return notifyMembers(tx, recipientIds, { ...getTaskSource(task), text });
}

const indexTask = (tx, task) =>
  indexItem(tx, {
    ...getTaskSource(task),
    itemId: task.id,
    scopeId: task.projectId,
    title: task.title,
    texts: [],
    createdAt: task.createdAt,
  });

const getTaskSource = ({ id, projectId }) => ({
  module: 'project',
  sourceId: projectId,
  link: { type: 'project', id: projectId, taskId: id },
});
