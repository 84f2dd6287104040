import { http } from './client';

export const searchApi = {
  searchItems: (params) => http.get('/search', { params }),
};
