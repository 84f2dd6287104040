export const MAIL_STATE_LABELS = {
  draft: 'Draft',
  awaitingApproval: 'Awaiting approval',
  scheduled: 'Scheduled',
  sent: 'Sent',
  rejected: 'Rejected',
  failed: 'Failed',
};

export const DELIVERY_STATE_LABELS = {
  delivered: 'Delivered',
  read: 'Read',
  recalled: 'Recalled',
  waiting: 'Waiting',
  handedOver: 'Handed to the mail server',
  failed: 'Failed',
  bounced: 'Bounced',
};

/** Why a recipient can no longer unlock a secure mail, by its `access`. */
export const ACCESS_MESSAGES = {
  expired: 'This link has expired',
  revoked: 'The sender has withdrawn access to this mail',
  blocked: 'This link was closed after too many wrong passwords',
};

export const FAILED_DELIVERY_STATES = ['failed', 'bounced'];

export const isEditable = ({ state }) => state === 'draft' || state === 'rejected';

/** Submitted, and still open to a cancel. */
export const isPending = ({ state }) => state === 'awaitingApproval' || state === 'scheduled';

export const isReleased = ({ state }) => state === 'sent' || state === 'failed';

export const isFailedDelivery = ({ state }) => FAILED_DELIVERY_STATES.includes(state);
