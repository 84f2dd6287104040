import { formatCount } from '@intray/rules/text.js';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showToast } from '../../../services/toasts';
import { emptyTrash } from '../../../store/mail/mailboxStore';
import NoticeStrip from '../../common/NoticeStrip';

const EmptyTrashStrip = ({ mailCount }) => {
  const countLabel = formatCount(mailCount, 'mail');
  const [confirmEmptyTrash] = useConfirmedAction(
    {
      title: 'Empty Trash?',
      message: `This deletes ${countLabel} for good. Other people keep their own copies.`,
      confirmLabel: 'Delete all',
      icon: 'delete-forever',
    },
    async () => {
      await emptyTrash();
      showToast('Trash emptied');
    },
  );
  return (
    <NoticeStrip
      icon="delete-outline"
      tone="secondary"
      message={`${countLabel} in Trash`}
      actions={[{ label: 'Empty Trash', onPress: confirmEmptyTrash }]}
    />
  );
};

export default EmptyTrashStrip;
