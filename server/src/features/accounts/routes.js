import { passwordChangeSchema, signInSchema } from '@intray/rules/accounts/schemas.js';
import { endSession } from '../../common/sessions.js';
import { runTransaction } from '../../lib/transactions.js';
import { getAccount } from './account.js';
import { changePassword } from './changePassword.js';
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
    handle: ({ context, member }) => runTransaction(context, (tx) => endSession(tx, member)),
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
    method: 'GET',
    url: '/me',
    summary: 'My member record and my company',
    access: 'session',
    handle: ({ context, member }) => getAccount(context, member.id),
  },
];
