import { useDrafts } from '../../services/drafts/draftStore';
import { openScreen } from '../../services/navigation';
import { useIsOnline } from '../../store/connectionStore';
import { taskDrafts } from '../../store/taskStore';
import NoticeStrip from '../common/NoticeStrip';

const TaskDrafts = ({ projectId }) => {
  const isOnline = useIsOnline();
  const drafts = useDrafts(
    ({ kind, values }) => kind === taskDrafts.kind && values.projectId === projectId,
  );

  return drafts.map(({ id, values, isUnsent }) => {
    const sendNow = Boolean(isUnsent) && isOnline;
    const openDraft = () => openScreen('TaskCompose', { id, sendNow });
    return (
      <NoticeStrip
        key={id}
        icon="pencil-outline"
        title={isUnsent ? 'Not sent' : 'Draft'}
        message={taskDrafts.getTitle(values)}
        actions={[{ label: sendNow ? 'Send now' : 'Open', onPress: openDraft }]}
      />
    );
  });
};

export default TaskDrafts;
