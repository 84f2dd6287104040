import { formatCount } from '@intray/rules/text.js';
import { formatByteCount, formatZonedInstant } from './format';

const formatText = (text) => text || 'None';
const formatList = (items) => formatText(items.join(', '));
const formatFile = ({ name, sizeBytes }) => `${name} (${formatByteCount(sizeBytes)})`;

/** How an approver sees each field of a mail other than its body: `formatValue(value, timeZone)`. */
export const REVIEW_FIELDS = {
  to: { label: 'To', formatValue: formatList },
  cc: { label: 'Cc', formatValue: formatList },
  bcc: { label: 'Bcc', formatValue: formatList },
  subject: { label: 'Subject', formatValue: formatText },
  attachments: { label: 'Files', formatValue: (files) => formatList(files.map(formatFile)) },
  secure: { label: 'Secure', formatValue: (secure) => (secure ? 'Yes, with a password' : 'No') },
  hint: { label: 'Password hint', formatValue: formatText },
  linkDays: {
    label: 'Outside link lasts',
    formatValue: (dayCount) => formatCount(dayCount, 'day'),
  },
  scheduledAt: {
    label: 'Leaves',
    formatValue: (instant, timeZone) =>
      instant ? formatZonedInstant(instant, timeZone) : 'When you approve',
  },
};
