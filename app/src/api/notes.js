import { http } from './client';

export const notesApi = {
  listNotes: (params) => http.get('/notes', { params }),
  getNote: ({ id }) => http.get(`/notes/${id}`),
  sendNote: (note) => http.post('/notes', note),
  markRead: ({ id }) => http.post(`/notes/${id}/read`, {}),
  cancelNote: (id) => http.post(`/notes/${id}/cancel`, {}),
  unlockNote: (id, pin) => http.post(`/notes/${id}/unlock`, { pin }),
  getPinStatus: () => http.get('/notes/pin'),
  setPin: ({ password, pin }) => http.put('/notes/pin', { password, pin }),
};
