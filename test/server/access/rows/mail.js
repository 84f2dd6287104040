import { createOutsideAddress } from '../../../support/mail.js';
import { HIDDEN, PERSONAL, PERSONAL_LIST, PRIVATE_MARKER, SAME_COMPANY } from '../policies.js';
import { getSendTime, saveMailDraft, sendMail, uploadFile } from '../records.js';

const OUTSIDE_MAIL = { to: [createOutsideAddress()], subject: 'Price list', body: 'Our prices' };

const scheduleMail = (fixture) => sendMail(fixture, { scheduledAt: getSendTime(fixture) });
const requestApproval = (fixture) => sendMail(fixture, { approverId: fixture.reader.id });

export const MAIL_ROWS = [
  ['GET /mail/:id', HIDDEN, { create: sendMail, actor: 'reader' }],
  ['GET /mail/:id, a draft', HIDDEN, { create: saveMailDraft }],
  ['GET /mail/:id/conversation', HIDDEN, { create: sendMail, actor: 'reader' }],

  ['PUT /mail/:id', HIDDEN, { create: saveMailDraft, body: { ...OUTSIDE_MAIL, version: 1 } }],
  ['DELETE /mail/:id', HIDDEN, { create: saveMailDraft }],
  ['POST /mail', PERSONAL, { body: OUTSIDE_MAIL }],
  [
    'POST /mail, with an approver',
    SAME_COMPANY,
    { body: ({ reader }) => ({ ...OUTSIDE_MAIL, approverId: reader.id }) },
  ],
  [
    'POST /mail, with a file',
    HIDDEN,
    { create: uploadFile, body: ({ record }) => ({ ...OUTSIDE_MAIL, attachmentIds: [record.id] }) },
  ],
  [
    'POST /mail, as a forward',
    PERSONAL,
    { create: sendMail, body: ({ record }) => ({ ...OUTSIDE_MAIL, forwardOfId: record.id }) },
  ],
  [
    'GET /mail/signature',
    PERSONAL_LIST,
    { create: ({ owner }) => owner.put('/mail/signature', { signature: PRIVATE_MARKER }) },
  ],
  ['PUT /mail/signature', PERSONAL, { body: { signature: 'Regards' } }],
  [
    'GET /mail/recent-addresses',
    PERSONAL_LIST,
    { create: (fixture) => sendMail(fixture, { to: [createOutsideAddress(PRIVATE_MARKER)] }) },
  ],

  ['POST /mail/:id/cancel', HIDDEN, { create: scheduleMail }],
  [
    'POST /mail/:id/reschedule',
    HIDDEN,
    { create: scheduleMail, body: (fixture) => ({ scheduledAt: getSendTime(fixture, 2) }) },
  ],
  ['POST /mail/:id/send-now', HIDDEN, { create: scheduleMail }],
  ['POST /mail/:id/retry', HIDDEN, { create: sendMail }],
  ['POST /mail/:id/recall', HIDDEN, { create: sendMail }],

  ['GET /mail/:id/approval', HIDDEN, { create: requestApproval, actor: 'reader' }],
  [
    'POST /mail/:id/act',
    HIDDEN,
    { create: requestApproval, actor: 'reader', body: { action: 'approve' } },
  ],
  [
    'GET /approvals, with mail to approve',
    PERSONAL_LIST,
    { create: requestApproval, actor: 'reader', query: { filter: 'toApprove' } },
  ],
];
