import { MAIL_STATE_LABELS } from '@intray/rules/mail/states.js';
import StatePill from '../../common/StatePill';

const TONES_BY_STATE = {
  draft: 'secondary',
  awaitingApproval: 'warning',
  scheduled: 'action',
  sent: 'good',
  rejected: 'danger',
  failed: 'danger',
};

const MailStatePill = ({ mail: { state, scheduledAt, returnReason, hasFailedDelivery } }) => {
  if (state === 'sent' && hasFailedDelivery)
    return <StatePill label="Partly failed" tone="danger" />;
  if (state === 'draft' && returnReason) return <StatePill label="Returned" tone="warning" />;
  // Without a send time, `scheduled` is the few seconds in which Undo works.
  const isHeld = state === 'scheduled' && !scheduledAt;
  return (
    <StatePill label={isHeld ? 'Sending' : MAIL_STATE_LABELS[state]} tone={TONES_BY_STATE[state]} />
  );
};

export default MailStatePill;
