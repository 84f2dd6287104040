import { http } from './client';

export const mailboxApi = {
  listMail: (params) => http.get('/mail', { params }),
  listConversation: (id, cursor) => http.get(`/mail/${id}/conversation`, { params: { cursor } }),
  changeMail: (change) => http.patch('/mail', change),
  restoreMail: (selection) => http.post('/mail/restore', selection),
  deleteTrashedMail: (selection) => http.post('/mail/trash/delete', selection),
  emptyTrash: () => http.post('/mail/trash/empty', {}),
  unlockMail: (id, password) =>
    http.post(`/mail/${id}/unlock`, { password, includeConversation: true }),

  listFolders: () => http.get('/mail/folders'),
  createFolder: (folder) => http.post('/mail/folders', folder),
  renameFolder: (id, name) => http.patch(`/mail/folders/${id}`, { name }),
  deleteFolder: (id) => http.delete(`/mail/folders/${id}`),

  listBlockedSenders: () => http.get('/mail/blocked-senders'),
  blockSender: (address) => http.post('/mail/blocked-senders', { address }),
  unblockSender: (id) => http.delete(`/mail/blocked-senders/${id}`),
  saveSignature: (signature) => http.put('/mail/signature', { signature }),
};
