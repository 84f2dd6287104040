import { http } from './client';

export const accountApi = {
  signIn: (credentials) => http.post('/auth/sign-in', credentials),
  signOut: () => http.post('/auth/sign-out', {}),
  changePassword: (passwords) => http.post('/auth/password', passwords),
  requestCode: (login) => http.post('/auth/code', login),
  redeemCode: (redemption) => http.post('/auth/code/redeem', redemption),
  getAccount: () => http.get('/me'),
  updateProfile: (changes) => http.patch('/me', changes),
  changeRecoveryEmail: (input) => http.put('/me/recovery-email', input),
};
