import { formatZonedInstant } from './format';

// By event type: `[icon, tone, title]`, from the names and the send time that the event refers to.
const EVENT_DESCRIPTIONS = {
  submitted: () => ['send', 'action', 'Submitted'],
  approvalRequested: ({ approver }) => [
    'account-clock',
    'warning',
    `Sent to ${approver} for approval`,
  ],
  approved: ({ actor }) => ['account-check', 'good', `Approved by ${actor}`],
  rejected: ({ actor }) => ['account-cancel', 'danger', `Rejected by ${actor}`],
  scheduled: ({ sendTime }) => ['clock', 'action', `Scheduled for ${sendTime}`],
  rescheduled: ({ sendTime }) => ['clock-edit', 'action', `Time changed to ${sendTime ?? 'now'}`],
  cancelled: () => ['undo', 'secondary', 'Taken back to Drafts'],
  returned: () => ['undo', 'warning', 'Returned to Drafts'],
  sent: () => ['send-check', 'good', 'Sent'],
  retried: () => ['refresh', 'action', 'Tried again'],
  handedOver: ({ recipient }) => ['earth', 'good', `Handed to the mail server for ${recipient}`],
  delivered: ({ recipient }) => ['check', 'good', `Delivered to ${recipient}`],
  read: ({ recipient }) => ['check-all', 'good', `Read by ${recipient}`],
  opened: ({ recipient }) => ['lock-open', 'good', `Opened by ${recipient}`],
  recalled: ({ recipient }) => ['undo', 'secondary', `Recalled from ${recipient}`],
  failed: ({ recipient }) => ['alert-circle', 'danger', `Failed for ${recipient}`],
  bounced: ({ recipient }) => ['alert-circle', 'danger', `Bounced from ${recipient}`],
  revoked: ({ recipient }) => ['lock-remove', 'danger', `Access revoked for ${recipient}`],
  extended: ({ recipient }) => ['calendar-plus', 'brand', `Access extended for ${recipient}`],
  passwordChanged: () => ['key', 'brand', 'New password set'],
  passwordRequested: ({ recipient }) => ['key', 'warning', `${recipient} asked for the password`],
  extensionRequested: ({ recipient }) => [
    'timer-sand',
    'warning',
    `${recipient} asked for more time`,
  ],
};

// An outside recipient's requests, and the events after which each needs no answer.
const REQUESTS = [
  {
    type: 'passwordRequested',
    label: 'Asks for the password',
    closingTypes: ['opened', 'revoked'],
  },
  {
    type: 'extensionRequested',
    label: 'Asks for more time',
    closingTypes: ['extended', 'revoked'],
  },
];

/** Returns the labels of the requests of the recipient `address` that are still open. */
export function listOpenRequestLabels(timeline, address) {
  const events = timeline.filter((event) => !event.address || event.address === address);
  return REQUESTS.filter(({ type, closingTypes }) => {
    const lastEvent = events.findLast((event) => [type, ...closingTypes].includes(event.type));
    return lastEvent?.type === type;
  }).map(({ label }) => label);
}

/** Returns `{icon, tone, title}` for an event of a mail's timeline. */
export function describeTimelineEvent(event, { directory, timeZone }) {
  const [icon, tone, title] = EVENT_DESCRIPTIONS[event.type]({
    actor: directory.getMember(event.actorId).name,
    approver: directory.getMember(event.approverId).name,
    recipient: directory.findMemberByEmail(event.address)?.name ?? event.address ?? 'everyone',
    sendTime: event.scheduledAt ? formatZonedInstant(event.scheduledAt, timeZone) : null,
  });
  return { icon, tone, title };
}
