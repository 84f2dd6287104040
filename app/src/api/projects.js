import { http } from './client';

export const projectsApi = {
  listProjects: (params) => http.get('/projects', { params }),
  getProject: (id) => http.get(`/projects/${id}`),
  createProject: (project) => http.post('/projects', project),
  renameProject: (id, name) => http.patch(`/projects/${id}`, { name }),
  addMembers: (id, memberIds) => http.post(`/projects/${id}/members`, { memberIds }),
  removeMember: (id, memberId) => http.delete(`/projects/${id}/members/${memberId}`),
  addComment: (id, comment) => http.post(`/projects/${id}/comments`, comment),
  listActivities: ({ projectId, ...params }) =>
    http.get(`/projects/${projectId}/activity`, { params }),
  listDueTasks: (params) => http.get('/projects/due-tasks', { params }),
  createTask: ({ projectId, ...task }) => http.post(`/projects/${projectId}/tasks`, task),
  updateTask: ({ projectId, id, changes }) =>
    http.patch(`/projects/${projectId}/tasks/${id}`, changes),
  deleteTask: ({ projectId, id }) => http.delete(`/projects/${projectId}/tasks/${id}`),
};
