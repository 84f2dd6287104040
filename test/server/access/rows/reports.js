import { randomUUID } from 'node:crypto';
import { createOutsideAddress } from '../../../support/mail.js';
import { reviseReport } from '../../../support/salesTeam.js';
import { HIDDEN, PERSONAL, PERSONAL_LIST, PRIVATE_MARKER, SAME_COMPANY } from '../policies.js';
import { fileReport, uploadFile } from '../records.js';

const REPORT = { type: 'occasional', title: 'Site visit', body: 'All is well' };

const saveDraft = ({ owner }) =>
  owner.put(`/reports/drafts/${randomUUID()}`, { ...REPORT, title: PRIVATE_MARKER });
const createRevision = async (fixture) => reviseReport(fixture.owner, await fileReport(fixture));

export const REPORT_ROWS = [
  [
    'POST /reports',
    SAME_COMPANY,
    { body: ({ reader }) => ({ ...REPORT, internalRecipientIds: [reader.id] }) },
  ],
  [
    'POST /reports, with a file',
    HIDDEN,
    { create: uploadFile, body: ({ record }) => ({ ...REPORT, attachmentIds: [record.id] }) },
  ],
  [
    'POST /reports, with an outside copy',
    PERSONAL,
    { body: { ...REPORT, externalEmails: [createOutsideAddress()], mailOptions: {} } },
  ],
  [
    'POST /reports/:id/revisions',
    HIDDEN,
    { create: fileReport, body: { ...REPORT, reportVersion: 1 } },
  ],
  [
    'POST /reports/:id/recipients',
    HIDDEN,
    { create: fileReport, body: ({ admin }) => ({ internalRecipientIds: [admin.id] }) },
  ],
  ['PATCH /reports/:id', HIDDEN, { create: fileReport, body: { needsAnswer: true } }],
  ['POST /reports/:id/withdraw', HIDDEN, { create: fileReport }],

  ['GET /reports/drafts', PERSONAL_LIST, { create: saveDraft }],
  ['GET /reports/drafts/:id', HIDDEN, { create: saveDraft }],
  ['PUT /reports/drafts/:id', HIDDEN, { create: saveDraft, body: { ...REPORT, version: 1 } }],
  ['DELETE /reports/drafts/:id', HIDDEN, { create: saveDraft }],

  ['GET /reports', PERSONAL_LIST, { create: fileReport, actor: 'reader' }],
  ['GET /reports/export', PERSONAL_LIST, { create: fileReport, actor: 'reader' }],
  ['GET /reports/:id', HIDDEN, { create: fileReport, actor: 'reader' }],
  [
    'GET /reports/:id/revisions/:revisionId',
    HIDDEN,
    {
      create: createRevision,
      actor: 'reader',
      params: ({ record }) => ({ id: record.id, revisionId: record.revisions[0].id }),
    },
  ],
  ['POST /reports/:id/read', HIDDEN, { create: fileReport, actor: 'reader' }],
  ['POST /reports/:id/confirm', HIDDEN, { create: fileReport, actor: 'reader' }],
  ['POST /reports/:id/comments', HIDDEN, { create: fileReport, body: { text: 'Thanks' } }],
];
