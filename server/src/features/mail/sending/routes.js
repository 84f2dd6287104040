import { mailVersionSchema, rescheduleSchema } from '@intray/rules/mail/schemas.js';
import { createItemActionHandler } from '../routeHandlers.js';
import { cancelMail } from './cancel.js';
import { rescheduleMail, sendMailNow } from './reschedule.js';

export const sendingRoutes = [
  {
    method: 'POST',
    url: '/mail/:id/cancel',
    summary: 'Take a mail that has not left back to Drafts',
    body: mailVersionSchema,
    handle: createItemActionHandler(cancelMail),
  },
  {
    method: 'POST',
    url: '/mail/:id/reschedule',
    summary: 'Change the send time',
    body: rescheduleSchema,
    handle: createItemActionHandler(rescheduleMail),
  },
  {
    method: 'POST',
    url: '/mail/:id/send-now',
    summary: 'Remove the send time',
    body: mailVersionSchema,
    handle: createItemActionHandler(sendMailNow),
  },
];
