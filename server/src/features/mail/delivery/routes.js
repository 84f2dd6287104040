import { recallMail } from './recallMail.js';
import { retryMail } from './retryMail.js';

export const deliveryRoutes = [
  {
    method: 'POST',
    url: '/mail/:id/retry',
    summary: 'Retry the failed deliveries of a mail',
    handleInTransaction: ({ tx, member, params }) => retryMail(tx, member, params.id),
  },
  {
    method: 'POST',
    url: '/mail/:id/recall',
    summary: 'Recall a mail from the members who have not read it',
    handleInTransaction: ({ tx, member, params }) => recallMail(tx, member, params.id),
  },
];
