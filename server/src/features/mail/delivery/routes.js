import { createItemActionHandler } from '../routeHandlers.js';
import { recallMail } from './recall.js';
import { retryMail } from './retry.js';

export const deliveryRoutes = [
  {
    method: 'POST',
    url: '/mail/:id/retry',
    summary: 'Retry the failed deliveries of a mail',
    handle: createItemActionHandler(retryMail),
  },
  {
    method: 'POST',
    url: '/mail/:id/recall',
    summary: 'Recall a mail from the members who have not read it',
    handle: createItemActionHandler(recallMail),
  },
];
