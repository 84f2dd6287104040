import {
  ADMIN_RECORD,
  ADMIN_SAME_COMPANY,
  COMPANY_LIST,
  createPolicy,
  HIDDEN,
  PERSONAL_LIST,
} from '../policies.js';
import { createTemplate, FORM_FIELDS, submitApproval } from '../records.js';

const buildTemplate = ({ reader }) => ({
  name: 'Leave',
  fields: FORM_FIELDS,
  defaultLine: [reader.id],
});
const withdrawApproval = async (fixture) =>
  fixture.owner.post(`/approvals/${(await submitApproval(fixture)).id}/withdraw`);

export const APPROVAL_ROWS = [
  ['GET /approvals/templates', COMPANY_LIST, { create: createTemplate }],
  ['POST /approvals/templates', ADMIN_SAME_COMPANY, { body: buildTemplate }],
  ['PUT /approvals/templates/:id', ADMIN_RECORD, { create: createTemplate, body: buildTemplate }],
  ['DELETE /approvals/templates/:id', ADMIN_RECORD, { create: createTemplate }],

  ['GET /approvals', PERSONAL_LIST, { create: submitApproval }],
  [
    'POST /approvals',
    createPolicy(404, 200),
    {
      create: createTemplate,
      body: ({ record }) => ({ templateId: record.id, values: { purpose: 'Taxi', amount: 48 } }),
    },
  ],
  ['GET /approvals/:id', HIDDEN, { create: submitApproval, actor: 'reader' }],
  ['DELETE /approvals/:id', HIDDEN, { create: withdrawApproval }],
  [
    'POST /approvals/:id/act',
    HIDDEN,
    { create: submitApproval, actor: 'reader', body: { action: 'return', comment: 'Why?' } },
  ],
  ['POST /approvals/:id/withdraw', HIDDEN, { create: submitApproval }],
  ['POST /approvals/:id/comments', HIDDEN, { create: submitApproval, body: { text: 'Thanks' } }],
];
