import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@intray/rules/limits.js';
import { createRandomName } from '../../support/testServer.js';
import { COMPANY_MARKER, PRIVATE_MARKER } from './policies.js';

// The records that rows of several features need. Each function takes a row's fixture.

export const FORM_FIELDS = [{ key: 'amount', label: 'Amount', type: 'number' }];

export const getSendTime = ({ server }, hourCount = 1) => server.getTimeAfter(hourCount * HOUR_MS);

export const uploadFile = ({ owner }) =>
  owner.uploadFile({ name: `${PRIVATE_MARKER}.txt`, content: PRIVATE_MARKER });

export const createUnit = ({ company }) =>
  company.addUnit({ name: createRandomName(COMPANY_MARKER) });

export const sendMail = ({ owner, reader }, fields) =>
  owner.post('/mail', {
    to: [reader.email],
    subject: PRIVATE_MARKER,
    body: PRIVATE_MARKER,
    ...fields,
  });

export const saveMailDraft = ({ owner }) =>
  owner.put(`/mail/${randomUUID()}`, { subject: PRIVATE_MARKER });

export const fileReport = ({ owner, reader }, fields) =>
  owner.post('/reports', {
    type: 'daily',
    title: PRIVATE_MARKER,
    body: PRIVATE_MARKER,
    internalRecipientIds: [reader.id],
    ...fields,
  });

export const createTemplate = ({ admin, reader }) =>
  admin.post('/approvals/templates', {
    name: COMPANY_MARKER,
    fields: [{ key: 'purpose', label: 'Purpose', type: 'text' }, ...FORM_FIELDS],
    defaultLine: [reader.id],
  });

export const submitApproval = async (fixture) =>
  fixture.owner.post('/approvals', {
    templateId: (await createTemplate(fixture)).id,
    values: { purpose: PRIVATE_MARKER },
  });
