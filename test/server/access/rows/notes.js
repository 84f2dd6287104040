import { createRandomPin, setRandomPin } from '../../../support/notes.js';
import {
  createPolicy,
  HIDDEN,
  PERSONAL,
  PERSONAL_LIST,
  PRIVATE_MARKER,
  SAME_COMPANY,
} from '../policies.js';
import { getSendTime, uploadFile } from '../records.js';

const buildNote = ({ reader }) => ({ recipientIds: [reader.id], body: 'Call me' });
const sendNote = (fixture, fields) =>
  fixture.owner.post('/notes', { ...buildNote(fixture), body: PRIVATE_MARKER, ...fields });
const scheduleNote = (fixture) => sendNote(fixture, { scheduledAt: getSendTime(fixture) });
const sendSecureNote = async (fixture) => ({
  ...(await sendNote(fixture, { secure: true })),
  pin: await setRandomPin(fixture.reader),
});

export const NOTE_ROWS = [
  ['GET /notes', PERSONAL_LIST, { create: sendNote, actor: 'reader' }],
  ['GET /notes, sent', PERSONAL_LIST, { create: sendNote, query: { folder: 'sent' } }],
  [
    'GET /notes, scheduled',
    PERSONAL_LIST,
    { create: scheduleNote, query: { folder: 'scheduled' } },
  ],
  ['POST /notes', SAME_COMPANY, { body: buildNote }],
  [
    'POST /notes, with a file',
    createPolicy(400, 404),
    {
      create: uploadFile,
      body: (fixture) => ({ ...buildNote(fixture), attachmentIds: [fixture.record.id] }),
    },
  ],
  ['GET /notes/:id', HIDDEN, { create: sendNote, actor: 'reader' }],
  ['POST /notes/:id/read', HIDDEN, { create: sendNote, actor: 'reader' }],
  ['POST /notes/:id/cancel', HIDDEN, { create: scheduleNote }],
  [
    'POST /notes/:id/unlock',
    HIDDEN,
    { create: sendSecureNote, actor: 'reader', body: ({ record }) => ({ pin: record.pin }) },
  ],
  ['GET /notes/pin', PERSONAL],
  [
    'PUT /notes/pin',
    PERSONAL,
    { body: ({ owner }) => ({ password: owner.password, pin: createRandomPin() }) },
  ],
];
