import { http } from './client';

export const notificationsApi = {
  listNotifications: (params) => http.get('/notifications', { params }),
  /** Without `ids`, marks all of them. */
  markRead: ({ ids }) => http.post('/notifications/read', { ids }),
};
