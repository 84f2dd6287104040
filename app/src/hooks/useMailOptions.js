import { hasExternalRecipient, isApprovalRequired } from '@intray/rules/mail/policy.js';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useDirectory } from '../store/directoryStore';
import { useCompany } from '../store/sessionStore';
import { DEFAULT_MAIL_OPTIONS } from '../utils/mailFormValues';
import { describeMailPlan } from '../utils/mailPlan';

/**
 * Watches the mail options in `form`, whose names start with `namePrefix`. `recipientFields` names
 * the form's address lists, on which the company's policy depends.
 */
export function useMailOptions({ control }, namePrefix, recipientFields) {
  const company = useCompany();
  const { getMember } = useDirectory();
  const getFieldName = (option) => namePrefix + option;
  const [secure, scheduledAt, approverId] = useWatch({
    control,
    name: ['secure', 'scheduledAt', 'approverId'].map(getFieldName),
  });
  const recipients = { to: useWatch({ control, name: recipientFields }).flat() };
  const fieldNames = Object.keys(DEFAULT_MAIL_OPTIONS).map(getFieldName);
  const { errors, submitCount } = useFormState({ control, name: fieldNames });

  const needsPolicyApproval = isApprovalRequired(company, recipients);
  const unnamedApprover = needsPolicyApproval ? 'an approver' : null;
  const approverName = approverId ? getMember(approverId).name : unnamedApprover;

  return {
    namePrefix,
    getFieldName,
    secure,
    scheduledAt,
    needsApproval: approverName !== null,
    needsPolicyApproval,
    hasOutsider: hasExternalRecipient(company, recipients),
    sentence: describeMailPlan({ approverName, scheduledAt, secure, timeZone: company.timeZone }),
    errorMessage: fieldNames.map((name) => get(errors, name)?.message).find(Boolean),
    submitCount,
  };
}
