import { hasExternalRecipient, isApprovalRequired } from '@intray/rules/mail/policy.js';
import { useEffect, useRef } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useDirectory } from '../../store/directoryStore';
import { useCompany, useCurrentMember } from '../../store/sessionStore';
import { MAIL_OPTION_NAMES } from '../../utils/mailFormValues';
import { describeMailPlan } from '../../utils/mailPlan';

/**
 * Watches the mail options in `form`. `recipientFields` names the form's address lists, on which
 * the company's policy depends.
 */
export function useMailOptions(form, recipientFields) {
  const { control } = form;
  const company = useCompany();
  const { getMember } = useDirectory();
  const [secure, scheduledAt, approverId] = useWatch({
    control,
    name: ['secure', 'scheduledAt', 'approverId'],
  });
  const recipients = { to: useWatch({ control, name: recipientFields }).flat() };
  const { errors, submitCount } = useFormState({ control, name: MAIL_OPTION_NAMES });

  const needsPolicyApproval = isApprovalRequired(company, recipients);
  usePreselectedApprover(form, needsPolicyApproval);
  const unnamedApprover = needsPolicyApproval ? 'a colleague' : null;
  const approverName = approverId ? getMember(approverId).name : unnamedApprover;

  return {
    secure,
    scheduledAt,
    needsApproval: approverName !== null,
    needsPolicyApproval,
    isExternal: hasExternalRecipient(company, recipients),
    sentence: describeMailPlan({ approverName, scheduledAt, secure, timeZone: company.timeZone }),
    errorMessage: MAIL_OPTION_NAMES.map((name) => get(errors, name)?.message).find(Boolean),
    submitCount,
  };
}

/** Fills an empty `approverId` for as long as the company's policy leaves exactly one approver. */
function usePreselectedApprover({ getValues, setValue }, needsPolicyApproval) {
  const sender = useCurrentMember();
  const approverIds = useCompany().externalMailApproverIds.filter((id) => id !== sender.id);
  const soleApproverId = needsPolicyApproval && approverIds.length === 1 ? approverIds[0] : null;
  const preselectedIdRef = useRef(null);

  useEffect(() => {
    const isChosenBySender = getValues('approverId') !== preselectedIdRef.current;
    if (isChosenBySender) return;
    preselectedIdRef.current = soleApproverId;
    setValue('approverId', soleApproverId);
  }, [getValues, setValue, soleApproverId]);
}
