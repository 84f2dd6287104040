import { newUnitSchema, unitChangesSchema } from '@intray/rules/org/schemas.js';
import { createUnit, deleteUnit, updateUnit } from './editUnits.js';

export const unitRoutes = [
  {
    method: 'POST',
    url: '/org/units',
    summary: 'Add a unit',
    body: newUnitSchema,
    handle: ({ context, member, body }) => createUnit(context, member, body),
  },
  {
    method: 'PATCH',
    url: '/org/units/:id',
    summary: 'Rename, move or reorder a unit, or set its head',
    body: unitChangesSchema,
    handle: ({ context, member, params, body }) => updateUnit(context, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/org/units/:id',
    summary: 'Delete a unit that has no active members and no units',
    handle: ({ context, member, params }) => deleteUnit(context, member, params.id),
  },
];
