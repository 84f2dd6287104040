import {
  INVITATION_CODE_LIFETIME_MS,
  RESET_CODE_LIFETIME_MS,
} from '@intray/rules/accounts/limits.js';
import { DAY_MS, MINUTE_MS } from '@intray/rules/limits.js';

const INVITATION_WORDING = {
  subject: 'Your Intray account is ready',
  opening: 'You have a new Intray account.',
  closing: `The code works once, for ${INVITATION_CODE_LIFETIME_MS / DAY_MS} days. After that, tap "Forgot password" for a new one.`,
};

const RESET_WORDING = {
  subject: 'Your code for a new Intray password',
  opening: 'Someone asked for a new password for your Intray account.',
  closing: `The code works once, for ${RESET_CODE_LIFETIME_MS / MINUTE_MS} minutes. If you did not ask for it, ignore this mail: your password has not changed.`,
};

export function composeCodeMail(company, { name, userId, recoveryEmail, isInvitation }, code) {
  const { subject, opening, closing } = isInvitation ? INVITATION_WORDING : RESET_WORDING;
  const paragraphs = [
    `Hello ${name},`,
    `${opening} To choose a password, open the Intray app of ${company.name}, tap "I have a code" and enter:`,
    `Company code: ${company.code}\nUser ID: ${userId}\nCode: ${code}`,
    closing,
  ];
  return { to: recoveryEmail, subject, text: paragraphs.join('\n\n') };
}
