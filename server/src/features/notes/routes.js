import {
  noteQuerySchema,
  noteSchema,
  noteUnlockSchema,
  pinChangeSchema,
} from '@intray/rules/notes/schemas.js';
import { cancelNote } from './cancelNote.js';
import { listNotes } from './listNotes.js';
import { markNoteRead } from './markNoteRead.js';
import { getPinStatus, setPin } from './pin.js';
import { getNote } from './queries.js';
import { sendNote } from './sendNote.js';
import { unlockNote } from './unlockNote.js';

export const noteRoutes = [
  {
    method: 'GET',
    url: '/notes',
    summary: 'My inbox, sent or scheduled notes',
    query: noteQuerySchema,
    handle: ({ context, member, query }) => listNotes(context, member, query),
  },
  {
    method: 'POST',
    url: '/notes',
    summary: 'Send or schedule a note',
    body: noteSchema,
    handleInTransaction: ({ tx, member, body }) => sendNote(tx, member, body),
  },
  {
    method: 'GET',
    url: '/notes/pin',
    summary: 'Whether I have a PIN for secure notes',
    handle: ({ context, member }) => getPinStatus(context, member),
  },
  {
    method: 'PUT',
    url: '/notes/pin',
    summary: 'Set or reset my PIN with my account password',
    body: pinChangeSchema,
    handle: ({ context, member, body }) => setPin(context, member, body),
  },
  {
    method: 'GET',
    url: '/notes/:id',
    summary: 'A note; a secure one comes without its body and files',
    handle: ({ context, member, params }) => getNote(context, member, params.id),
  },
  {
    method: 'POST',
    url: '/notes/:id/read',
    summary: 'Mark a note as read',
    handleInTransaction: ({ tx, member, params }) => markNoteRead(tx, member, params.id),
  },
  {
    method: 'POST',
    url: '/notes/:id/cancel',
    summary: 'Cancel my scheduled note',
    handleInTransaction: ({ tx, member, params }) => cancelNote(tx, member, params.id),
  },
  {
    method: 'POST',
    url: '/notes/:id/unlock',
    summary: 'Open a secure note with my PIN',
    body: noteUnlockSchema,
    handle: ({ context, member, params, body }) => unlockNote(context, member, params.id, body),
  },
];
