import { http } from './client';
import { filesApi } from './files';

export const adminApi = {
  updateCompany: (changes) => http.patch('/company', changes),
  listTimeZones: () => http.get('/company/time-zones'),
  sendTestMail: (input) => http.post('/company/test-mail', input),
  listAuditEntries: (params) => http.get('/company/audit-log', { params }),
  getMember: ({ id }) => http.get(`/org/members/${id}`),
  createMember: (member) => http.post('/org/members', member),
  updateMember: (id, changes) => http.patch(`/org/members/${id}`, changes),
  unlockMember: (id) => http.post(`/org/members/${id}/unlock`, {}),
  importMembers: (file, params) => filesApi.uploadFile(file, { path: '/org/import', params }),
  createUnit: (unit) => http.post('/org/units', unit),
  updateUnit: (id, changes) => http.patch(`/org/units/${id}`, changes),
  deleteUnit: (id) => http.delete(`/org/units/${id}`),
};
