import { isPending } from '@intray/rules/mail/states.js';
import { formatShortDate, getReportKindName } from '@intray/rules/reports/layout.js';
import { DEFAULT_MAIL_OPTIONS, MAIL_OPTION_NAMES } from './mailFormValues';
import { omitKeys } from './objects';

// The composer's values are a report's input, but with the whole `form`, so that a draft can be
// edited offline, and with the mail options at the top level, where a draft leaves out the password.

export function createBlankReportValues({ type, form, reportDate, internalRecipientIds }) {
  return {
    type,
    form,
    reportDate,
    internalRecipientIds,
    title: getDefaultReportTitle({ type, form, reportDate }),
    body: '',
    values: createBlankInputs(form),
    attachments: [],
    needsAnswer: false,
    hasOutsideCopy: false,
    externalEmails: [],
    reportId: null,
    reportVersion: null,
    ...DEFAULT_MAIL_OPTIONS,
  };
}

/** Returns a new report's values with the text of `report`, but not its files or outside copy. */
export function createReportCopyValues(report, { form, reportDate, internalRecipientIds }) {
  const { type, body } = report;
  const blank = createBlankReportValues({ type, form, reportDate, internalRecipientIds });
  return {
    ...blank,
    body,
    title: blank.title || report.title,
    values: Object.fromEntries(
      (form?.fields ?? []).map((field) => [field.key, getCopiedValue(report, field)]),
    ),
  };
}

// The form may have changed since, and a value in another type or unit would be wrong.
function getCopiedValue(report, { key, type, unit }) {
  const oldField = report.form.fields.find((field) => field.key === key);
  const isSameKind = oldField?.type === type && (oldField.unit || '') === (unit || '');
  return isSameKind ? (report.values[key] ?? null) : null;
}

export const createReportEditValues = (report) => ({
  ...createReportCopyValues(report, { ...report, internalRecipientIds: [] }),
  ...(report.outsideCopies.length > 0 && createOutsideCopyValues(report.outsideCopies[0])),
  title: report.title,
  attachments: report.attachments,
  needsAnswer: report.needsAnswer,
  reportId: report.id,
  reportVersion: report.version,
});

// The options carry over, so that a new version never leaves less protected by oversight.
const createOutsideCopyValues = ({ externalEmails, mail }) => ({
  externalEmails,
  hasOutsideCopy: isPending(mail) || mail.state === 'rejected',
  secure: mail.secure,
  approverId: mail.approverId,
  scheduledAt: isPending(mail) ? mail.scheduledAt : null,
});

export const createReportDraftValues = ({ mailOptions, ...draft }) => ({
  ...DEFAULT_MAIL_OPTIONS,
  ...mailOptions,
  ...omitKeys(draft, ['id', 'version', 'updatedAt', 'formId', 'formVersion']),
});

export function toReportInput({ form, attachments, ...values }) {
  return {
    ...omitKeys(values, MAIL_OPTION_NAMES),
    formId: form?.id,
    formVersion: form?.version,
    mailOptions: Object.fromEntries(MAIL_OPTION_NAMES.map((name) => [name, values[name]])),
  };
}

export const getDefaultReportTitle = (values) =>
  values.type === 'daily'
    ? `${getReportKindName(values)}, ${formatShortDate(values.reportDate)}`
    : '';

export const toFormSnapshot = (form) =>
  form ? { id: form.id, version: form.version, name: form.name, fields: form.fields } : null;

export const createBlankInputs = (form) =>
  Object.fromEntries((form?.fields ?? []).map(({ key }) => [key, null]));
