import { http } from './client';

export const orgApi = {
  getDirectory: () => http.get('/org'),
};
