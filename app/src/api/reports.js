import { http } from './client';

export const reportsApi = {
  listReports: (params) => http.get('/reports', { params }),
  getReport: (id) => http.get(`/reports/${id}`),
  getRevision: ({ id, revisionId }) => http.get(`/reports/${id}/revisions/${revisionId}`),
  markRead: ({ id, version }) => http.post(`/reports/${id}/read`, { version }),
  confirmReport: ({ id, version }) => http.post(`/reports/${id}/confirm`, { version }),
  addComment: (id, comment) => http.post(`/reports/${id}/comments`, comment),

  fileReport: (report) => http.post('/reports', report),
  reviseReport: (id, revision) => http.post(`/reports/${id}/revisions`, revision),
  addRecipients: (id, recipients) => http.post(`/reports/${id}/recipients`, recipients),
  setNeedsAnswer: (id, needsAnswer) => http.patch(`/reports/${id}`, { needsAnswer }),
  withdrawReport: (id) => http.post(`/reports/${id}/withdraw`, {}),

  listDrafts: (params) => http.get('/reports/drafts', { params }),
  getDraft: (id) => http.get(`/reports/drafts/${id}`),
  saveDraft: (id, draft) => http.put(`/reports/drafts/${id}`, draft),
  deleteDraft: (id) => http.delete(`/reports/drafts/${id}`),

  getOverview: () => http.get('/reports/overview'),
  getTeamDay: (params) => http.get('/reports/team-day', { params }),
  remindMissing: (teamDay) => http.post('/reports/team-day/remind', teamDay),
  getTotals: (params) => http.get('/reports/totals', { params }),
};
