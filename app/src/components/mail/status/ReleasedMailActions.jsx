import { isFailedDelivery } from '@intray/rules/mail/states.js';
import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import { showToast, showWarningToast } from '../../../services/toasts';
import { recallMail, retryMail, revokeMailAccess } from '../../../store/mail/mailStore';
import ActionButtonRow from './ActionButtonRow';
import NewPasswordSheet from './NewPasswordSheet';

const RECALL_CONFIRMATION = {
  title: 'Recall this mail?',
  message:
    'It is taken back from colleagues who have not read it. Outside copies cannot be recalled.',
  confirmLabel: 'Recall mail',
  icon: 'undo',
};

const REVOKE_CONFIRMATION = {
  title: 'Revoke access for everyone?',
  message: 'No recipient can open this mail any more. You can give access back one by one.',
  confirmLabel: 'Revoke',
  icon: 'lock-remove',
};

const ReleasedMailActions = ({ mail }) => {
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const { id, deliveries } = mail;

  async function recallUnreadCopies() {
    const recalledCount = countRecalled(await recallMail(id)) - countRecalled(mail);
    if (recalledCount > 0)
      showToast(`Recalled from ${formatCount(recalledCount, 'person', 'people')}`);
    else showWarningToast('Too late: it has been read');
  }

  return (
    <>
      <ActionButtonRow
        actions={[
          deliveries.some(isFailedDelivery) && {
            label: 'Retry failed',
            icon: 'refresh',
            variant: 'primary',
            run: () => retryMail(id),
          },
          deliveries.some(({ state }) => state === 'delivered') && {
            label: 'Recall',
            icon: 'undo',
            confirmation: RECALL_CONFIRMATION,
            run: recallUnreadCopies,
          },
          mail.secure &&
            mail.ownsPassword !== false && {
              label: 'New password',
              icon: 'key-outline',
              run: () => setIsChangingPassword(true),
            },
          deliveries.some(({ access }) => access === 'active') && {
            label: 'Revoke all',
            icon: 'lock-remove-outline',
            variant: 'dangerOutline',
            confirmation: REVOKE_CONFIRMATION,
            run: () => revokeMailAccess(id),
          },
        ]}
      />
      {isChangingPassword ? (
        <NewPasswordSheet mailId={id} onClose={() => setIsChangingPassword(false)} />
      ) : null}
    </>
  );
};

const countRecalled = ({ deliveries }) =>
  deliveries.filter(({ state }) => state === 'recalled').length;

export default ReleasedMailActions;
