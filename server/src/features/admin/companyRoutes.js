import { companyChangesSchema, testMailSchema } from '@intray/rules/org/schemas.js';
import { pageQuerySchema } from '@intray/rules/schemas.js';
import { toSinglePage } from '../../lib/paging.js';
import { listAuditEntries } from './auditLog.js';
import { updateCompany } from './companySettings.js';
import { sendTestMail } from './testMail.js';

const TIME_ZONES = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])];

export const companyRoutes = [
  {
    method: 'PATCH',
    url: '/company',
    summary: 'Change company settings',
    body: companyChangesSchema,
    handle: ({ context, member, body }) => updateCompany(context, member, body),
  },
  {
    method: 'GET',
    url: '/company/time-zones',
    summary: 'The time zones that a company can choose',
    handle: () => toSinglePage(TIME_ZONES),
  },
  {
    method: 'POST',
    url: '/company/test-mail',
    summary: 'Send a test mail through the relay and report its answer',
    body: testMailSchema,
    handle: ({ context, member, body }) => sendTestMail(context, member, body),
  },
  {
    method: 'GET',
    url: '/company/audit-log',
    summary: 'List the audit log',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listAuditEntries(context, member, query),
  },
];
