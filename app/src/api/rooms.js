import { http } from './client';

export const roomsApi = {
  listRooms: (params) => http.get('/rooms', { params }),
  getRoom: ({ id }) => http.get(`/rooms/${id}`),
  createRoom: (room) => http.post('/rooms', room),
  addMembers: (roomId, memberIds) => http.post(`/rooms/${roomId}/members`, { memberIds }),
  leaveRoom: (roomId) => http.post(`/rooms/${roomId}/leave`, {}),
  listMessages: (roomId, params) => http.get(`/rooms/${roomId}/messages`, { params }),
  markRead: ({ roomId, sequence }) => http.post(`/rooms/${roomId}/read`, { sequence }),
};
