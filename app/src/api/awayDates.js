import { http } from './client';

export const awayDatesApi = {
  listPeriods: (params) => http.get('/away-dates', { params }),
  addPeriod: (period) => http.post('/away-dates', period),
  deletePeriod: (id) => http.delete(`/away-dates/${id}`),
};
