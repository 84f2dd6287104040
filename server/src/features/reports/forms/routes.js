import { reportFormSchema } from '@intray/rules/reports/schemas.js';
import { toSinglePage } from '../../../lib/paging.js';
import { createForm, retireForm, updateForm } from './editForms.js';
import { listForms } from './queries.js';

export const formRoutes = [
  {
    method: 'GET',
    url: '/reports/forms',
    summary: 'List the report forms, with the retired ones that reports were written on',
    handle: async ({ context, member }) => toSinglePage(await listForms(context, member.companyId)),
  },
  {
    method: 'POST',
    url: '/reports/forms',
    summary: 'Create a report form',
    access: 'admin',
    body: reportFormSchema,
    handleInTransaction: ({ tx, member, body }) => createForm(tx, member, body),
  },
  {
    method: 'PUT',
    url: '/reports/forms/:id',
    summary: 'Replace the name, fields and duty of a report form',
    access: 'admin',
    body: reportFormSchema,
    handleInTransaction: ({ tx, member, params, body }) => updateForm(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/reports/forms/:id',
    summary: 'Retire a report form and end its duty',
    access: 'admin',
    handleInTransaction: ({ tx, member, params }) => retireForm(tx, member, params.id),
  },
];
