import { useState } from 'react';
import { openScreen } from '../../../services/navigation';
import { showToast } from '../../../services/toasts';
import { cancelMail, sendMailNow } from '../../../store/mail/mailStore';
import ActionButtonRow from './ActionButtonRow';
import RescheduleSheet from './RescheduleSheet';

const PendingMailActions = ({ mail }) => {
  const [isRescheduling, setIsRescheduling] = useState(false);
  const isAwaitingApproval = mail.state === 'awaitingApproval';

  async function editMail() {
    await cancelMail(mail);
    showToast('It will not leave until you send it again', { icon: 'information', tone: 'action' });
    openScreen('MailCompose', { id: mail.id });
  }

  async function moveToDrafts() {
    await cancelMail(mail);
    showToast('Moved to Drafts');
  }

  const sendNowConfirmation = {
    title: 'Send now?',
    message: mail.approverId
      ? 'The time was part of the approval, so it goes to your approver again.'
      : 'It leaves right away instead of at the scheduled time.',
    confirmLabel: 'Send',
    icon: 'send',
    tone: 'action',
  };

  return (
    <>
      <ActionButtonRow
        actions={[
          { label: 'Edit', icon: 'pencil-outline', run: editMail },
          mail.scheduledAt && {
            label: 'Change time',
            icon: 'clock-edit-outline',
            run: () => setIsRescheduling(true),
          },
          mail.scheduledAt &&
            !isAwaitingApproval && {
              label: 'Send now',
              icon: 'send-outline',
              confirmation: sendNowConfirmation,
              run: () => sendMailNow(mail),
            },
          {
            label: isAwaitingApproval ? 'Withdraw' : 'Cancel send',
            icon: 'undo',
            variant: 'dangerOutline',
            run: moveToDrafts,
          },
        ]}
      />
      {isRescheduling ? (
        <RescheduleSheet mail={mail} onClose={() => setIsRescheduling(false)} />
      ) : null}
    </>
  );
};

export default PendingMailActions;
