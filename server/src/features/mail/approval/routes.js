import { mailDecisionSchema } from '@intray/rules/mail/schemas.js';
import { decideMail } from './decideMail.js';
import { getReview } from './review.js';

export const approvalRoutes = [
  {
    method: 'GET',
    url: '/mail/:id/approval',
    summary: 'Get a mail that I am asked to approve, with what changed',
    handle: ({ context, member, params }) => getReview(context, member, params.id),
  },
  {
    method: 'POST',
    url: '/mail/:id/act',
    summary: 'Approve or reject a mail',
    body: mailDecisionSchema,
    handleInTransaction: ({ tx, member, params, body }) => decideMail(tx, member, params.id, body),
  },
];
