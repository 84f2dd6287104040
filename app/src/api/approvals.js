import { http } from './client';

export const approvalsApi = {
  listApprovals: (params) => http.get('/approvals', { params }),
  getApproval: ({ id }) => http.get(`/approvals/${id}`),
  submitApproval: (submission) => http.post('/approvals', submission),
  decideApproval: (id, decision) => http.post(`/approvals/${id}/act`, decision),
  withdrawApproval: (id) => http.post(`/approvals/${id}/withdraw`, {}),
  deleteDraft: (id) => http.delete(`/approvals/${id}`),
  addComment: (id, comment) => http.post(`/approvals/${id}/comments`, comment),

  listTemplates: (params) => http.get('/approvals/templates', { params }),
  createTemplate: (template) => http.post('/approvals/templates', template),
  updateTemplate: (template) => http.put(`/approvals/templates/${template.id}`, template),
  deleteTemplate: (id) => http.delete(`/approvals/templates/${id}`),
};
