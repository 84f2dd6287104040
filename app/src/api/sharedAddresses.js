import { http } from './client';

export const sharedAddressesApi = {
  listAddresses: () => http.get('/shared-addresses'),
  createAddress: (fields) => http.post('/shared-addresses', fields),
  updateAddress: (id, fields) => http.put(`/shared-addresses/${id}`, fields),
  deleteAddress: (id) => http.delete(`/shared-addresses/${id}`),
};
