import { sharedAddressSchema } from '@intray/rules/incomingMail/schemas.js';
import { toSinglePage } from '../../lib/paging.js';
import {
  createSharedAddress,
  deleteSharedAddress,
  listSharedAddresses,
  updateSharedAddress,
} from './sharedAddresses.js';

export const sharedAddressRoutes = [
  {
    method: 'GET',
    url: '/shared-addresses',
    summary: 'The shared mail addresses of my company',
    access: 'admin',
    handle: async ({ context, member }) =>
      toSinglePage(await listSharedAddresses(context, member.companyId)),
  },
  {
    method: 'POST',
    url: '/shared-addresses',
    summary: 'Map a shared address to members',
    access: 'admin',
    body: sharedAddressSchema,
    handleInTransaction: ({ tx, member, body }) => createSharedAddress(tx, member, body),
  },
  {
    method: 'PUT',
    url: '/shared-addresses/:id',
    summary: 'Change a shared address or its members',
    access: 'admin',
    body: sharedAddressSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      updateSharedAddress(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/shared-addresses/:id',
    summary: 'Delete a shared address',
    access: 'admin',
    handleInTransaction: ({ tx, member, params }) => deleteSharedAddress(tx, member, params.id),
  },
];
