import { reportFormSchema } from '@intray/rules/reports/schemas.js';
import { listForms } from './formQueries.js';
import { createForm, retireForm, updateForm } from './manageForms.js';

export const formRoutes = [
  {
    method: 'GET',
    url: '/reports/forms',
    summary: 'List the report forms, with the retired ones that reports were written on',
    handle: async ({ context, member }) => ({
      items: await listForms(context, member.companyId),
      nextCursor: null,
    }),
  },
  {
    method: 'POST',
    url: '/reports/forms',
    summary: 'Create a report form',
    access: 'admin',
    body: reportFormSchema,
    handle: ({ context, member, body }) => createForm(context, member, body),
  },
  {
    method: 'PUT',
    url: '/reports/forms/:id',
    summary: 'Replace the name, fields and duty of a report form',
    access: 'admin',
    body: reportFormSchema,
    handle: ({ context, member, params, body }) => updateForm(context, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/reports/forms/:id',
    summary: 'Retire a report form and end its duty',
    access: 'admin',
    handle: ({ context, member, params }) => retireForm(context, member, params.id),
  },
];
