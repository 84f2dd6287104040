import { isTaskDone } from '@intray/rules/projects/tasks.js';
import { View } from 'react-native';
import { TASK_STATUS_OPTIONS } from '../../constants/taskStatuses';
import { showToast } from '../../services/toasts';
import { getCompanyToday } from '../../store/sessionStore';
import { updateTask } from '../../store/taskStore';
import { formatPlainDate } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import StatePill from '../common/StatePill';
import Touchable from '../common/Touchable';

/** `caption` precedes the due date: the name of the assignee or of the project. */
const TaskRow = ({ task, caption, onPress }) => {
  const status = TASK_STATUS_OPTIONS.find(({ value }) => value === task.status);
  const isDone = isTaskDone(task);
  return (
    <View className="flex-row">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Done: ${task.title}`}
        onPress={() => (isDone ? updateTask(task, { status: 'todo' }) : completeTask(task))}
        className="w-14 items-center justify-center"
      >
        <Icon name={isDone ? 'check-circle' : 'circle-outline'} size={26} tone={status.tone} />
      </Touchable>
      <Touchable onPress={onPress} className="flex-1 gap-1 py-3 pr-4">
        <View className="flex-row items-start gap-2">
          <AppText
            variant="reading"
            tone={isDone ? 'secondary' : 'title'}
            numberOfLines={3}
            className="flex-1"
          >
            {task.title}
          </AppText>
          <StatePill label={status.label} tone={status.tone} />
        </View>
        <AppText variant="meta">
          {caption}
          {task.dueDate ? <DueDateText task={task} /> : null}
        </AppText>
      </Touchable>
    </View>
  );
};

const DueDateText = ({ task }) => {
  const { text, tone } = describeDueDate(task, getCompanyToday());
  return (
    <>
      {' · '}
      <AppText variant="meta" tone={tone}>
        {text}
      </AppText>
    </>
  );
};

function describeDueDate(task, today) {
  const dateText = formatPlainDate(task.dueDate);
  if (isTaskDone(task) || task.dueDate > today)
    return { text: `Due ${dateText}`, tone: 'secondary' };
  if (task.dueDate === today) return { text: 'Due today', tone: 'warning' };
  return { text: `Was due ${dateText}`, tone: 'danger' };
}

function completeTask(task) {
  const restoreStatus = () => updateTask({ ...task, status: 'done' }, { status: task.status });
  updateTask(task, { status: 'done' });
  showToast('Task done', { action: { label: 'Undo', onPress: restoreStatus } });
}

export default TaskRow;
