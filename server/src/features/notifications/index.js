import {
  notificationQuerySchema,
  notificationSelectionSchema,
} from '@intray/rules/notifications/schemas.js';
import { markNotificationsRead } from '../../common/notifications.js';
import { countUnreadNotifications, listNotifications, loadNotificationEvent } from './feed.js';

export const notificationsFeature = {
  routes: [
    {
      method: 'GET',
      url: '/notifications',
      summary: 'List my notifications',
      query: notificationQuerySchema,
      handle: ({ context, member, query }) => listNotifications(context, member, query),
    },
    {
      method: 'POST',
      url: '/notifications/read',
      summary: 'Mark notifications as read; without ids, all of them',
      body: notificationSelectionSchema,
      handleInTransaction: ({ tx, member, body }) => markNotificationsRead(tx, member, body),
    },
  ],
  eventLoaders: { 'notification.new': loadNotificationEvent },
  getHomeSummary: countUnreadNotifications,
};
