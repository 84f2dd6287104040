import {
  COMPANY_LIST,
  HIDDEN,
  PERSONAL,
  PERSONAL_LIST,
  PRIVATE_MARKER,
  PUBLIC,
  SAME_COMPANY,
} from '../policies.js';
import { sendMail, uploadFile } from '../records.js';

async function sendFile(fixture) {
  const file = await uploadFile(fixture);
  await sendMail(fixture, { attachmentIds: [file.id] });
  return file;
}

const createGroup = ({ owner }) => owner.post('/org/groups', { name: PRIVATE_MARKER });
const buildGroup = ({ reader }) => ({ name: 'Lunch', memberIds: [reader.id] });

export const FOUNDATION_ROWS = [
  ['GET /health', PUBLIC],
  ['GET /openapi.json', PUBLIC],
  ['GET /home', PERSONAL, { create: sendMail, actor: 'reader', expectedText: '"unreadMail":1' }],
  ['GET /search', PERSONAL_LIST, { create: sendMail, query: { q: PRIVATE_MARKER } }],
  ['GET /notifications', PERSONAL_LIST, { create: sendMail, actor: 'reader' }],
  ['POST /notifications/read', PERSONAL],
  ['POST /files', PERSONAL, { fileText: 'Prices' }],
  ['GET /files/:id', HIDDEN, { create: sendFile, actor: 'reader' }],
  ['GET /files/:id, not yet attached', HIDDEN, { create: uploadFile }],
  ['GET /org', COMPANY_LIST, { create: createGroup }],
  ['POST /org/groups', SAME_COMPANY, { body: buildGroup }],
  ['PATCH /org/groups/:id', HIDDEN, { create: createGroup, body: buildGroup }],
  ['DELETE /org/groups/:id', HIDDEN, { create: createGroup }],
];
