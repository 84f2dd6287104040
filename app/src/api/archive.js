import { http } from './client';

export const archiveApi = {
  listItems: (params) => http.get('/archive', { params }),
  getItem: (id) => http.get(`/archive/${id}`),
  createItem: (item) => http.post('/archive', item),
  updateItem: (id, changes) => http.patch(`/archive/${id}`, changes),
  deleteItem: (id) => http.delete(`/archive/${id}`),
  listFolders: () => http.get('/archive/folders'),
  createFolder: (name) => http.post('/archive/folders', { name }),
  renameFolder: (id, name) => http.patch(`/archive/folders/${id}`, { name }),
  deleteFolder: (id) => http.delete(`/archive/folders/${id}`),
};
