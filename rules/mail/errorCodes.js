export const MAIL_ERROR_CODES = {
  externalMailDisabled: 'external_mail_disabled',
  approvalRequired: 'approval_required',
  unknownRecipient: 'unknown_recipient',
  alreadySent: 'already_sent',
  secureContent: 'secure_content',
  linkExpired: 'link_expired',
  accessRevoked: 'access_revoked',
  accessBlocked: 'access_blocked',
  unlockRequired: 'unlock_required',
};
