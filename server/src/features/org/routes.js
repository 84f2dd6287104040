import { groupChangesSchema, newGroupSchema } from '@intray/rules/org/schemas.js';
import { getDirectory } from './directory.js';
import { createGroup, deleteGroup, updateGroup } from './groups.js';

export const orgRoutes = [
  {
    method: 'GET',
    url: '/org',
    summary: 'All units and members of my company, and my groups',
    handle: ({ context, member }) => getDirectory(context, member),
  },
  {
    method: 'POST',
    url: '/org/groups',
    summary: 'Create a My Group',
    body: newGroupSchema,
    handle: ({ context, member, body }) => createGroup(context, member, body),
  },
  {
    method: 'PATCH',
    url: '/org/groups/:id',
    summary: 'Rename a My Group or replace its members',
    body: groupChangesSchema,
    handle: ({ context, member, params, body }) => updateGroup(context, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/org/groups/:id',
    summary: 'Delete a My Group',
    handle: ({ context, member, params }) => deleteGroup(context, member, params.id),
  },
];
