import { mailVersionSchema, rescheduleSchema } from '@intray/rules/mail/schemas.js';
import { cancelMail } from './cancelMail.js';
import { rescheduleMail, sendMailNow } from './rescheduleMail.js';

export const sendingRoutes = [
  {
    method: 'POST',
    url: '/mail/:id/cancel',
    summary: 'Take a mail that has not left back to Drafts',
    body: mailVersionSchema,
    handleInTransaction: ({ tx, member, params, body }) => cancelMail(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail/:id/reschedule',
    summary: 'Change the send time',
    body: rescheduleSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      rescheduleMail(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail/:id/send-now',
    summary: 'Remove the send time',
    body: mailVersionSchema,
    handleInTransaction: ({ tx, member, params, body }) => sendMailNow(tx, member, params.id, body),
  },
];
