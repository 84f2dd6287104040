import { sharedAddressSchema } from '@intray/rules/incomingMail/schemas.js';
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
    handle: async ({ context, member }) => ({
      items: await listSharedAddresses(context, member.companyId),
      nextCursor: null,
    }),
  },
  {
    method: 'POST',
    url: '/shared-addresses',
    summary: 'Map a shared address to members',
    access: 'admin',
    body: sharedAddressSchema,
    handle: ({ context, member, body }) => createSharedAddress(context, member, body),
  },
  {
    method: 'PUT',
    url: '/shared-addresses/:id',
    summary: 'Change a shared address or its members',
    access: 'admin',
    body: sharedAddressSchema,
    handle: ({ context, member, params, body }) =>
      updateSharedAddress(context, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/shared-addresses/:id',
    summary: 'Delete a shared address',
    access: 'admin',
    handle: ({ context, member, params }) => deleteSharedAddress(context, member, params.id),
  },
];
