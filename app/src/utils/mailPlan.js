import { formatZonedInstant } from './format';

/** Says in one sentence what will happen to a mail with these options. */
export function describeMailPlan({ approverName, scheduledAt, secure, timeZone }) {
  const time = scheduledAt ? formatZonedInstant(scheduledAt, timeZone) : 'right away';
  const route = approverName
    ? `Goes to ${approverName} for approval, then leaves ${time}`
    : `Leaves ${time}`;
  return secure ? `${route}, locked with a password` : route;
}
