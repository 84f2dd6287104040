import { http } from './client';

export const reportFormsApi = {
  listForms: () => http.get('/reports/forms'),
  createForm: (form) => http.post('/reports/forms', form),
  updateForm: (form) => http.put(`/reports/forms/${form.id}`, form),
  retireForm: (id) => http.delete(`/reports/forms/${id}`),
};
