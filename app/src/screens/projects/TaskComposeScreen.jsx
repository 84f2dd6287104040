import { newTaskSchema } from '@intray/rules/projects/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import AppButton from '../../components/common/AppButton';
import DiscardDraftButton from '../../components/common/DiscardDraftButton';
import FooterBar from '../../components/common/FooterBar';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import TaskFields from '../../components/projects/TaskFields';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useCachedData } from '../../hooks/useCachedData';
import { useDraft } from '../../hooks/useDraft';
import { useMountEffect } from '../../hooks/useMountEffect';
import { goBackIfFocused } from '../../services/navigation';
import { showToast, showWarningToast } from '../../services/toasts';
import { projectStore } from '../../store/projectStore';
import { createTask, taskDrafts } from '../../store/taskStore';

/** Opens with `{projectId}` for a new task, or with `{id, sendNow}` for a draft. */
const TaskComposeScreen = ({ navigation, route }) => {
  const [initialValues] = useState(() => getInitialValues(route.params));
  const { data: project } = useCachedData(projectStore, initialValues.projectId);
  const form = useAppForm(newTaskSchema, initialValues);
  const { submitDraft, discardDraft } = useDraft(taskDrafts, initialValues.id, form);

  const [submit, isSubmitting] = useSubmit(form, async (task) => {
    const { isSent } = await submitDraft(() => createTask(task));
    if (isSent) showToast('Task added');
    else showWarningToast('Not sent. The task is kept as a draft.');
    goBackIfFocused(navigation);
  });
  useMountEffect(() => route.params.sendNow && submit());

  return (
    <Screen
      title="New task"
      subtitle={project?.name}
      actions={<DiscardDraftButton onDiscard={discardDraft} />}
    >
      <ScrollBody>
        <TaskFields
          control={form.control}
          assigneeIds={project?.memberIds ?? []}
          autoFocus={!route.params.id}
        />
      </ScrollBody>
      <FooterBar>
        <AppButton label="Save task" isLoading={isSubmitting} onPress={submit} className="flex-1" />
      </FooterBar>
    </Screen>
  );
};

const getInitialValues = ({ id = randomUUID(), projectId }) =>
  taskDrafts.getDraft(id)?.values ?? { ...newTaskSchema.getDefault(), id, projectId, title: '' };

export default TaskComposeScreen;
