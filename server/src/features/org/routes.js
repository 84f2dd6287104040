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
    handleInTransaction: ({ tx, member, body }) => createGroup(tx, member, body),
  },
  {
    method: 'PATCH',
    url: '/org/groups/:id',
    summary: 'Rename a My Group or replace its members',
    body: groupChangesSchema,
    handleInTransaction: ({ tx, member, params, body }) => updateGroup(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/org/groups/:id',
    summary: 'Delete a My Group',
    handleInTransaction: ({ tx, member, params }) => deleteGroup(tx, member, params.id),
  },
];
