import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { cancelNote } from '../../store/noteStore';
import { useCompany } from '../../store/sessionStore';
import { formatZonedInstant } from '../../utils/format';
import NoticeStrip from '../common/NoticeStrip';

/** Says when a scheduled note goes and lets its sender cancel it, or says that it was cancelled. */
const NoteScheduleNotice = ({ note: { id, state, scheduledAt } }) => {
  const { timeZone } = useCompany();
  const confirmation = {
    title: 'Cancel this note?',
    message: 'It will not be sent. You can still read it under Scheduled.',
    confirmLabel: 'Cancel note',
    cancelLabel: 'Keep it',
  };
  const [confirmCancellation] = useConfirmedAction(confirmation, () => cancelNote(id));

  if (state === 'sent') return null;
  if (state === 'cancelled') {
    return (
      <NoticeStrip
        tone="secondary"
        icon="cancel"
        title="Cancelled"
        message="This note was not sent."
      />
    );
  }
  return (
    <NoticeStrip
      tone="action"
      icon="clock-outline"
      title="Scheduled"
      message={formatZonedInstant(scheduledAt, timeZone)}
      actions={[{ label: 'Cancel', onPress: confirmCancellation }]}
    />
  );
};

export default NoteScheduleNotice;
