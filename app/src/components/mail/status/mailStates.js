import { MAIL_STATE_LABELS } from '@intray/rules/mail/states.js';

const TONES_BY_STATE = {
  draft: 'secondary',
  awaitingApproval: 'warning',
  scheduled: 'action',
  sent: 'good',
  rejected: 'danger',
  failed: 'danger',
};

/** Lists show the state of every mail except one that is fully sent. */
export const isFullySent = ({ state, hasFailedDelivery }) => state === 'sent' && !hasFailedDelivery;

/** Returns `{label, tone}` for a mail or a list row. */
export function describeMailState({ state, scheduledAt, returnReason, hasFailedDelivery }) {
  if (state === 'sent' && hasFailedDelivery) return { label: 'Partly failed', tone: 'danger' };
  if (state === 'draft' && returnReason) return { label: 'Returned', tone: 'warning' };
  // Without a send time, `scheduled` is the few seconds in which Undo works.
  const isHeld = state === 'scheduled' && !scheduledAt;
  return { label: isHeld ? 'Sending' : MAIL_STATE_LABELS[state], tone: TONES_BY_STATE[state] };
}
