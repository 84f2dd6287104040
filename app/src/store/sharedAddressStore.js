import { sharedAddressesApi } from '../api/sharedAddresses';
import { createCachedStore } from './createCachedStore';
import { createStoreGroup } from './createStoreGroup';

export const sharedAddressStore = createCachedStore({
  name: 'sharedAddresses',
  load: sharedAddressesApi.listAddresses,
});

const { defineWrite } = createStoreGroup([sharedAddressStore]);

export const createSharedAddress = defineWrite(sharedAddressesApi.createAddress);
export const updateSharedAddress = defineWrite(sharedAddressesApi.updateAddress);
export const deleteSharedAddress = defineWrite(sharedAddressesApi.deleteAddress);
