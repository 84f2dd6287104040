import { http } from './client';

export const mailApi = {
  getMail: (id) => http.get(`/mail/${id}`),
  saveDraft: (id, draft) => http.put(`/mail/${id}`, draft),
  deleteDraft: (id) => http.delete(`/mail/${id}`),
  submitMail: (mail) => http.post('/mail', mail),
  getSignature: () => http.get('/mail/signature'),
  listRecentAddresses: () => http.get('/mail/recent-addresses'),

  cancelMail: ({ id, version }) => http.post(`/mail/${id}/cancel`, { version }),
  rescheduleMail: ({ id, version }, scheduledAt) =>
    http.post(`/mail/${id}/reschedule`, { version, scheduledAt }),
  sendMailNow: ({ id, version }) => http.post(`/mail/${id}/send-now`, { version }),
  retryMail: (id) => http.post(`/mail/${id}/retry`, {}),
  recallMail: (id) => http.post(`/mail/${id}/recall`, {}),
  revokeAccess: (id, address) => http.post(`/mail/${id}/revoke`, { address }),
  extendAccess: (id, extension) => http.post(`/mail/${id}/extend`, extension),
  changePassword: (id, password) => http.post(`/mail/${id}/password`, password),

  getReview: (id) => http.get(`/mail/${id}/approval`),
  decideMail: ({ id, version }, decision) => http.post(`/mail/${id}/act`, { ...decision, version }),
};
