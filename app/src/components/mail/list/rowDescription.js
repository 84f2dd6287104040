import { getAddressDomain, isExternalAddress } from '@intray/rules/addresses.js';
import { isPending } from '@intray/rules/mail/states.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { isUnreadRow } from '../../../store/mail/mailboxRows';
import { formatListTime, formatZonedInstant } from '../../../utils/format';
import { getSenderLabel, summarizeRecipients } from '../mailLabels';
import { describeMailState, isFullySent } from '../status/mailStates';

/** Returns the texts that a list shows for `row`, and the props of its MailAvatar. */
export function describeRow(row, directory, company) {
  const description = {
    ...(row.outgoing ? describeRecipients : describeSender)(row, directory, company),
    subject: getSubjectLabel(row),
    excerpt: getExcerpt(row, company),
    time: formatListTime(row.date),
  };
  return { ...description, accessibilityLabel: createAccessibilityLabel(row, description) };
}

function describeSender(row, directory, company) {
  const title = getSenderLabel(row, directory, company);
  const showsDomain = row.external && title !== row.from.address;
  return {
    title,
    senderDomain: showsDomain ? getAddressDomain(row.from.address) : null,
    avatar: { name: title, isExternal: row.external },
  };
}

function describeRecipients({ to, recipientCount }, directory, company) {
  const names = summarizeRecipients(to, recipientCount, directory);
  return {
    title: to.length > 0 ? `To: ${names}` : names,
    avatar: {
      name: to.length > 0 ? names : '?',
      isExternal: to.some((address) => isExternalAddress(address, company)),
    },
  };
}

function getExcerpt(row, company) {
  if (row.state === 'rejected') return row.rejectionComment ?? '';
  if (row.state === 'draft' && row.returnReason) return row.returnReason;
  if (isPending(row) && row.scheduledAt) {
    return formatZonedInstant(row.scheduledAt, company.timeZone);
  }
  return row.secure ? 'Secure mail' : row.preview;
}

// The visible texts keep their order, so that voice control finds the row by them.
const createAccessibilityLabel = (row, { title, senderDomain, subject, time, excerpt }) =>
  [
    isUnreadRow(row) && 'Unread',
    row.external && 'Outside mail',
    row.hasAttachments && 'With files',
    row.mailCount > 1 && 'Conversation',
    title,
    row.mailCount > 1 && row.mailCount,
    senderDomain,
    time,
    subject,
    !isFullySent(row) && describeMailState(row).label,
    excerpt,
  ]
    .filter(Boolean)
    .join(', ');
