import { isExternalAddress } from '../addresses.js';
import { ERROR_CODES } from '../errorCodes.js';
import { MAIL_ERROR_CODES } from './errorCodes.js';
import { findRecipientField } from './recipients.js';

/**
 * Returns `{field, code, message}` if `company` does not let `mail` go, or null.
 * `mail` is `{to, cc, bcc, senderId, approverId}`. `hasPolicyApproval` says that one of the
 * company's approvers has approved it, which stands even if they have since left that list.
 */
export function findPolicyViolation(company, mail) {
  if (mail.approverId && mail.approverId === mail.senderId) {
    const message = 'Choose someone other than yourself';
    return { field: 'approverId', code: ERROR_CODES.invalid, message };
  }
  const externalField = findExternalField(company, mail);
  if (externalField && !company.externalMailAllowed) {
    const message = 'Your company does not allow mail to outside addresses';
    return { field: externalField, code: MAIL_ERROR_CODES.externalMailDisabled, message };
  }
  const hasPolicyApprover =
    mail.hasPolicyApproval || company.externalMailApproverIds.includes(mail.approverId);
  if (isApprovalRequired(company, mail) && !hasPolicyApprover) {
    const message = company.externalMailApproverIds.some((id) => id !== mail.senderId)
      ? 'Outside mail needs approval. Choose one of your company’s mail approvers.'
      : 'Outside mail needs approval by someone else. Ask an administrator to name a second approver.';
    return { field: 'approverId', code: MAIL_ERROR_CODES.approvalRequired, message };
  }
  return null;
}

export const isApprovalRequired = (company, mail) =>
  company.externalMailApproverIds.length > 0 && hasExternalRecipient(company, mail);

export const hasExternalRecipient = (company, mail) => Boolean(findExternalField(company, mail));

const findExternalField = (company, mail) =>
  findRecipientField(mail, (address) => isExternalAddress(address, company));
