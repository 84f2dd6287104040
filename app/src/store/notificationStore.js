import { notificationsApi } from '../api/notifications';
import { openLink } from '../services/navigation';
import { defineQueuedAction } from '../services/sendQueue';
import { createListStore } from './createListStore';
import { adjustHomeCount, homeStore } from './homeStore';

export const notificationListStore = createListStore({
  name: 'notifications',
  fetchPage: notificationsApi.listNotifications,
  refreshOn: ['notification.changed'],
});

const queueMarkRead = defineQueuedAction('notification.markRead', {
  send: notificationsApi.markRead,
});

export function openNotification(notification) {
  markNotificationRead(notification);
  openLink(notification.link);
}

function markNotificationRead({ id, read }) {
  if (read) return;
  applyRead((item) => item.id === id);
  adjustHomeCount('unreadNotifications', -1);
  queueMarkRead({ ids: [id] });
}

export function markAllNotificationsRead() {
  applyRead(() => true);
  homeStore.updateAllData((summary) => ({ ...summary, unreadNotifications: 0 }));
  queueMarkRead({});
}

function applyRead(isTarget) {
  notificationListStore.updateItems((items) =>
    items.map((item) => (isTarget(item) ? { ...item, read: true } : item)),
  );
}
