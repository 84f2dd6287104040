import {
  extendSchema,
  mailUnlockSchema,
  newMailPasswordSchema,
  revokeSchema,
} from '@intray/rules/mail/schemas.js';
import { changeMailPassword } from './changePassword.js';
import { extendAccess, revokeAccess } from './senderControls.js';
import { unlockMail } from './unlockMail.js';

export const secureRoutes = [
  {
    method: 'POST',
    url: '/mail/:id/unlock',
    summary: 'Open a secure mail with its password',
    body: mailUnlockSchema,
    handle: ({ context, member, params, body }) => unlockMail(context, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail/:id/revoke',
    summary: 'End the access of one or all recipients to a secure mail',
    body: revokeSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      revokeAccess(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail/:id/extend',
    summary: 'Extend the links of a secure mail, or restore the access of one recipient',
    body: extendSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      extendAccess(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail/:id/password',
    summary: 'Set a new password for a secure mail and its replies',
    body: newMailPasswordSchema,
    handle: ({ context, member, params, body }) =>
      changeMailPassword(context, member, params.id, body),
  },
];
