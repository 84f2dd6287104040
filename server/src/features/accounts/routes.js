import {
  codeRedemptionSchema,
  loginSchema,
  passwordChangeSchema,
  recoveryEmailChangeSchema,
  signInSchema,
} from '@intray/rules/accounts/schemas.js';
import { profileChangesSchema } from '@intray/rules/org/schemas.js';
import { endSession } from '../../common/sessions.js';
import { getAccount } from './account.js';
import { changePassword } from './changePassword.js';
import { redeemPasswordCode, requestPasswordCode } from './passwordRecovery.js';
import { changeRecoveryEmail, updateProfile } from './profile.js';
import { signIn } from './signIn.js';

export const accountRoutes = [
  {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: signInSchema,
    handle: ({ context, body }) => signIn(context, body),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    access: 'session',
    handleInTransaction: ({ tx, member }) => endSession(tx, member),
  },
  {
    method: 'POST',
    url: '/auth/password',
    summary: 'Change my password and end my other sessions',
    access: 'session',
    body: passwordChangeSchema,
    handle: ({ context, member, body }) => changePassword(context, member, body),
  },
  {
    method: 'POST',
    url: '/auth/code',
    summary: 'Mail a password code to the recovery address; the answer is the same for any login',
    access: 'public',
    body: loginSchema,
    handle: ({ context, body }) => requestPasswordCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/code/redeem',
    summary: 'Set a password with a mailed code',
    access: 'public',
    body: codeRedemptionSchema,
    handle: ({ context, body }) => redeemPasswordCode(context, body),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'My member record and my company',
    access: 'session',
    handle: ({ context, member }) => getAccount(context, member.id),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change my phone number or the modules that do not notify me',
    body: profileChangesSchema,
    handleInTransaction: ({ tx, member, body }) => updateProfile(tx, member, body),
  },
  {
    method: 'PUT',
    url: '/me/recovery-email',
    summary: 'Change or remove my recovery address',
    body: recoveryEmailChangeSchema,
    handle: ({ context, member, body }) => changeRecoveryEmail(context, member, body),
  },
];
