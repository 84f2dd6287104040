import { hasExternalRecipient, isApprovalRequired } from '@intray/rules/mail/policy.js';
import { useEffect, useRef } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useDirectory } from '../../store/directoryStore';
import { useCompany, useCurrentMember } from '../../store/sessionStore';
import { DEFAULT_MAIL_OPTIONS } from '../../utils/mailFormValues';
import { describeMailPlan } from '../../utils/mailPlan';

/**
 * Watches the mail options in `form`, whose names start with `namePrefix`. `recipientFields` names
 * the form's address lists, on which the company's policy depends.
 */
export function useMailOptions(form, namePrefix, recipientFields) {
  const { control } = form;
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
  usePreselectedApprover(form, getFieldName('approverId'), needsPolicyApproval);
  const unnamedApprover = needsPolicyApproval ? 'a colleague' : null;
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

/** Fills an empty `fieldName` for as long as the company's policy leaves exactly one approver. */
function usePreselectedApprover({ getValues, setValue }, fieldName, needsPolicyApproval) {
  const sender = useCurrentMember();
  const approverIds = useCompany().externalMailApproverIds.filter((id) => id !== sender.id);
  const soleApproverId = needsPolicyApproval && approverIds.length === 1 ? approverIds[0] : null;
  const preselectedIdRef = useRef(null);

  useEffect(() => {
    const isChosenBySender = getValues(fieldName) !== preselectedIdRef.current;
    if (isChosenBySender) return;
    preselectedIdRef.current = soleApproverId;
    setValue(fieldName, soleApproverId);
  }, [fieldName, getValues, setValue, soleApproverId]);
}
