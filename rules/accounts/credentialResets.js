/** The audit actions that could give an administrator a member's account. The member sees them. */
export const CREDENTIAL_RESET_ACTIONS = {
  password: 'member.password_reset',
  recoveryEmail: 'member.recovery_email_reset',
};
