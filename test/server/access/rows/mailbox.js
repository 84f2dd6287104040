import { createOutsideAddress } from '../../../support/mail.js';
import { HIDDEN, PERSONAL, PERSONAL_LIST, PRIVATE_MARKER } from '../policies.js';
import { sendMail } from '../records.js';

const buildSelection = ({ record }) => ({ ids: [record.id] });
const createFolder = ({ owner }) => owner.post('/mail/folders', { name: PRIVATE_MARKER });
const blockSender = ({ owner }) =>
  owner.post('/mail/blocked-senders', { address: createOutsideAddress(PRIVATE_MARKER) });

async function trashMail(fixture) {
  const mail = await sendMail(fixture);
  await fixture.owner.patch('/mail', { ids: [mail.id], folder: 'trash' });
  return mail;
}

export const MAILBOX_ROWS = [
  ['GET /mail', PERSONAL_LIST, { create: sendMail, actor: 'reader' }],
  [
    'GET /mail, filtered by text',
    PERSONAL_LIST,
    { create: sendMail, actor: 'reader', query: { q: PRIVATE_MARKER } },
  ],
  [
    "GET /mail, in a member's own folder",
    HIDDEN,
    { create: createFolder, query: ({ record }) => ({ folder: record.id }) },
  ],
  [
    'PATCH /mail',
    HIDDEN,
    { create: sendMail, body: ({ record }) => ({ ids: [record.id], read: true, folder: 'junk' }) },
  ],
  ['POST /mail/restore', HIDDEN, { create: trashMail, body: buildSelection }],
  ['POST /mail/trash/delete', HIDDEN, { create: trashMail, body: buildSelection }],
  ['POST /mail/trash/empty', PERSONAL, { create: trashMail }],

  ['GET /mail/folders', PERSONAL_LIST, { create: createFolder }],
  ['POST /mail/folders', PERSONAL, { body: { name: 'Suppliers' } }],
  ['PATCH /mail/folders/:id', HIDDEN, { create: createFolder, body: { name: 'Suppliers' } }],
  ['DELETE /mail/folders/:id', HIDDEN, { create: createFolder }],

  ['GET /mail/blocked-senders', PERSONAL_LIST, { create: blockSender }],
  ['POST /mail/blocked-senders', PERSONAL, { body: { address: createOutsideAddress() } }],
  ['DELETE /mail/blocked-senders/:id', HIDDEN, { create: blockSender }],
];
