import { taskChangesSchema } from '@intray/rules/projects/schemas.js';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useAppForm } from '../../hooks/useAppForm';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { deleteTask, updateTask } from '../../store/taskStore';
import AppButton from '../common/AppButton';
import FormSheet from '../common/FormSheet';
import TaskFields from './TaskFields';

const TaskSheet = ({ project, task, onClose }) => {
  const { title, status, assigneeId, dueDate } = task;
  const form = useAppForm(taskChangesSchema, { title, status, assigneeId, dueDate });
  const { control, reset } = form;
  const { dirtyFields } = useFormState({ control });

  // Untouched fields follow the server and are not sent, so a colleague's change is never undone.
  useEffect(() => {
    reset({ title, status, assigneeId, dueDate }, { keepDirtyValues: true, keepDirty: true });
  }, [reset, title, status, assigneeId, dueDate]);

  function saveChanges(values) {
    const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    if (changedEntries.length > 0) updateTask(task, Object.fromEntries(changedEntries));
  }

  const confirmation = {
    title: 'Delete this task?',
    message: 'It is deleted for everyone in the project.',
    confirmLabel: 'Delete',
  };
  const [confirmDelete] = useConfirmedAction(confirmation, async () => {
    await deleteTask(task);
    onClose();
  });

  return (
    <FormSheet
      title="Task"
      subtitle={project.name}
      form={form}
      submitLabel="Save"
      onSubmit={saveChanges}
      onClose={onClose}
    >
      <TaskFields control={control} assigneeIds={project.memberIds} />
      <AppButton
        variant="dangerOutline"
        icon="delete-outline"
        label="Delete task"
        onPress={confirmDelete}
      />
    </FormSheet>
  );
};

export default TaskSheet;
