import { http } from './client';

export const homeApi = {
  getSummary: () => http.get('/home'),
};
