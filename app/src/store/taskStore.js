import { calculateProgress, isTaskDone } from '@intray/rules/projects/tasks.js';
import { projectsApi } from '../api/projects';
import { defineDraftKind } from '../services/drafts/draftKinds';
import { defineQueuedAction } from '../services/sendQueue';
import { adjustHomeCount, homeStore } from './homeStore';
import { dueTaskStore, projectListStore, projectStore, projectStoreGroup } from './projectStore';
import { getAccount, getCompanyToday } from './sessionStore';

export const taskDrafts = defineDraftKind({
  kind: 'task',
  screen: 'TaskCompose',
  getTitle: ({ title }) => title.trim() || 'Untitled task',
});

export const createTask = projectStoreGroup.defineWrite(projectsApi.createTask);
export const deleteTask = projectStoreGroup.defineWrite(projectsApi.deleteTask);

const queueTaskUpdate = defineQueuedAction('task.update', {
  send: projectsApi.updateTask,
  onRefused() {
    projectStoreGroup.refreshStores();
    homeStore.refreshWatched();
  },
});

/** Shows `changes` at once, wherever `task` is listed or counted, and queues them. */
export async function updateTask(task, changes) {
  const { id, projectId } = task;
  const updatedTask = { ...task, ...changes };
  queueTaskUpdate({ id, projectId, changes });
  updateDueTasks(task, updatedTask);
  projectListStore.updateItems((projects) =>
    projects.map((project) =>
      project.id === projectId ? recountProgress(project, task, updatedTask) : project,
    ),
  );

  // A task in the due list may belong to a project that is so far only in the offline cache.
  if (!projectStore.getData(projectId)) await projectStore.refresh(projectId);
  projectStore.updateAllData((project) => applyTaskChanges(project, id, changes));
}

function applyTaskChanges(project, taskId, changes) {
  const task = project.tasks.find(({ id }) => id === taskId);
  if (!task) return project;
  const updatedTask = { ...task, ...changes };
  const tasks = project.tasks.map((item) => (item === task ? updatedTask : item));
  return recountProgress({ ...project, tasks }, task, updatedTask);
}

function recountProgress(project, task, updatedTask) {
  const doneCount = project.doneCount + Number(isTaskDone(updatedTask)) - Number(isTaskDone(task));
  return { ...project, doneCount, progress: calculateProgress({ ...project, doneCount }) };
}

function updateDueTasks(task, updatedTask) {
  const { member } = getAccount();
  const today = getCompanyToday();
  const isMyOpenTask = (item) => item.assigneeId === member.id && !isTaskDone(item);
  const isDue = (item) => isMyOpenTask(item) && item.dueDate !== null && item.dueDate <= today;
  const countIfDueToday = (item) => Number(isMyOpenTask(item) && item.dueDate === today);

  const projectName = task.projectName ?? projectStore.getData(task.projectId)?.name;
  dueTaskStore.updateItems((items) =>
    [...items.filter(({ id }) => id !== task.id), { ...updatedTask, projectName }].filter(isDue),
  );
  adjustHomeCount('tasksDueToday', countIfDueToday(updatedTask) - countIfDueToday(task));
}
