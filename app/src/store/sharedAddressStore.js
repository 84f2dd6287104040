import { sharedAddressesApi } from '../api/sharedAddresses';
import { createCachedStore } from './createCachedStore';

export const sharedAddressStore = createCachedStore({
  name: 'sharedAddresses',
  load: sharedAddressesApi.listAddresses,
});

export async function createSharedAddress(fields) {
  await sharedAddressesApi.createAddress(fields);
  await sharedAddressStore.refresh();
}

export async function updateSharedAddress(id, fields) {
  await sharedAddressesApi.updateAddress(id, fields);
  await sharedAddressStore.refresh();
}

export async function deleteSharedAddress(id) {
  await sharedAddressesApi.deleteAddress(id);
  await sharedAddressStore.refresh();
}
