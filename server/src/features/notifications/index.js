import { MAX_PAGE_SIZE } from '@intray/rules/limits.js';
import { NOTIFICATION_MODULES } from '@intray/rules/modules.js';
import { createSetSchema, idSchema, pageQuerySchema, yup } from '@intray/rules/schemas.js';
import { markNotificationsRead } from '../../common/notifications.js';
import { countUnreadNotifications, listNotifications, loadNotificationEvent } from './feed.js';

export const notificationsFeature = {
  routes: [
    {
      method: 'GET',
      url: '/notifications',
      summary: 'List my notifications',
      query: pageQuerySchema.shape({ module: yup.string().oneOf(NOTIFICATION_MODULES) }),
      handle: ({ context, member, query }) => listNotifications(context, member, query),
    },
    {
      method: 'POST',
      url: '/notifications/read',
      summary: 'Mark notifications as read; without ids, all of them',
      body: yup.object({ ids: createSetSchema(idSchema, MAX_PAGE_SIZE) }),
      handleInTransaction: ({ tx, member, body }) => markNotificationsRead(tx, member, body),
    },
  ],
  eventLoaders: { 'notification.new': loadNotificationEvent },
  getHomeSummary: countUnreadNotifications,
};
