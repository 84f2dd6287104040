import { http } from './client';

export const accountApi = {
  signIn: (credentials) => http.post('/auth/sign-in', credentials),
  signOut: () => http.post('/auth/sign-out', {}),
  changePassword: (passwords) => http.post('/auth/password', passwords),
  getAccount: () => http.get('/me'),
};
