import { TASK_STATUS_LABELS } from '@intray/rules/projects/tasks.js';

export const TASK_STATUS_OPTIONS = [
  { value: 'todo', icon: 'circle-outline', tone: 'secondary' },
  { value: 'doing', icon: 'progress-clock', tone: 'action' },
  { value: 'done', icon: 'check-circle', tone: 'good' },
].map((option) => ({ ...option, label: TASK_STATUS_LABELS[option.value] }));
