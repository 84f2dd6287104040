import { http } from './client';

export const orgApi = {
  getDirectory: () => http.get('/org'),
  createGroup: (group) => http.post('/org/groups', group),
  updateGroup: (id, changes) => http.patch(`/org/groups/${id}`, changes),
  deleteGroup: (id) => http.delete(`/org/groups/${id}`),
};
