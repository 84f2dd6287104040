import { memberChangesSchema, newMemberSchema } from '@intray/rules/org/schemas.js';
import { createMember } from './createMember.js';
import { getMemberAccount } from './memberAccount.js';
import { unlockMember } from './unlockMember.js';
import { updateMember } from './updateMember.js';

export const memberRoutes = [
  {
    method: 'POST',
    url: '/org/members',
    summary: 'Add a member; without a password, a code is mailed to the recovery address',
    body: newMemberSchema,
    handle: ({ context, member, body }) => createMember(context, member, body),
  },
  {
    method: 'GET',
    url: '/org/members/:id',
    summary: 'A member, with their recovery address and sign-in state',
    handle: ({ context, member, params }) => getMemberAccount(context, member, params.id),
  },
  {
    method: 'PATCH',
    url: '/org/members/:id',
    summary: 'Change, deactivate or reactivate a member, or set a first password',
    body: memberChangesSchema,
    handle: ({ context, member, params, body }) => updateMember(context, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/org/members/:id/unlock',
    summary: 'Lift the lock that failed sign-ins caused',
    handleInTransaction: ({ tx, member, params }) => unlockMember(tx, member, params.id),
  },
];
