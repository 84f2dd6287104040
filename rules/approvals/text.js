import { formatFormLines } from '../formFields.js';
import { MAX_TITLE_LENGTH } from '../limits.js';
import { createExcerpt } from '../text.js';

/** For the states of both documents and steps. */
export const STATE_LABELS = {
  draft: 'Draft',
  pending: 'Pending',
  waiting: 'Waiting',
  current: 'Current',
  approved: 'Approved',
  rejected: 'Rejected',
  returned: 'Returned',
};

export const getStepLabel = ({ state, isDeactivation }) =>
  isDeactivation ? 'Deactivated' : STATE_LABELS[state];

const findTitleField = (fields) => fields.find((field) => field.type === 'text');

/** Returns the template's name and the first text value: "Expense claim: Taxi to Incheon". */
export function getApprovalTitle({ templateName, fields, values }) {
  const titleField = findTitleField(fields);
  const subject = titleField && String(values[titleField.key] ?? '').trim();
  return createExcerpt(subject ? `${templateName}: ${subject}` : templateName, MAX_TITLE_LENGTH);
}

/** Returns the start of the values that are not in the title. */
export function getApprovalExcerpt({ fields, values }) {
  const titleField = findTitleField(fields);
  const otherFields = fields.filter((field) => field !== titleField);
  return createExcerpt(formatFormLines(otherFields, values).join(' · '));
}
