import { companyChangesSchema } from '@intray/rules/org/schemas.js';
import { updateCompany } from './companySettings.js';

export const companyRoutes = [
  {
    method: 'PATCH',
    url: '/company',
    summary: 'Change company settings',
    body: companyChangesSchema,
    handle: ({ context, member, body }) => updateCompany(context, member, body),
  },
];
