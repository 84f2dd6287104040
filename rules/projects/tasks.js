export const TASK_STATUS_LABELS = { todo: 'To do', doing: 'Doing', done: 'Done' };
export const TASK_STATUSES = Object.keys(TASK_STATUS_LABELS);

export const isTaskDone = (task) => task.status === 'done';

/** Returns the rounded percentage of done tasks, or null if there are no tasks. */
export const calculateProgress = ({ doneCount, taskCount }) =>
  taskCount === 0 ? null : Math.round((doneCount * 100) / taskCount);
