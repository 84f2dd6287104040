import { conversationQuerySchema } from '@intray/rules/mail/schemas.js';
import { getMail, listConversation } from './getMail.js';

export const readingRoutes = [
  {
    method: 'GET',
    url: '/mail/:id',
    summary: 'Get a mail, without marking it as read',
    handle: ({ context, member, params }) => getMail(context, member, params.id),
  },
  {
    method: 'GET',
    url: '/mail/:id/conversation',
    summary: 'List the conversation of a mail, with content',
    query: conversationQuerySchema,
    handle: ({ context, member, params, query }) =>
      listConversation(context, member, params.id, query),
  },
];
