import { createExcerpt } from '@intray/rules/text.js';
import { notesApi } from '../api/notes';
import { defineDraftKind } from '../services/drafts/draftKinds';
import { useDrafts, writePendingDrafts } from '../services/drafts/draftStore';
import { openScreen, openTabScreen } from '../services/navigation';
import { defineQueuedAction, removeQueuedEntry, useQueuedEntries } from '../services/sendQueue';
import { showWarningToast } from '../services/toasts';
import { releaseAttachments, uploadAttachments } from '../services/uploads';

// Notes that the server does not have yet. A draft and a queued note both hold the composer's
// values: `{id, recipientIds, body, attachments, secure, scheduledAt}`.

const QUEUE_KIND = 'note.send';

export const getNoteExcerpt = ({ secure, body }) => (secure ? 'Secure note' : createExcerpt(body));

export const noteDrafts = defineDraftKind({
  kind: 'note',
  screen: 'NoteCompose',
  getTitle: getNoteExcerpt,
});

const enqueueNote = defineQueuedAction(QUEUE_KIND, {
  send: sendNote,
  isSlow: true,
  keepsRefused: true,
  onSent: (_, values) => releaseAttachments(values.attachments),
  onRefused: () =>
    showWarningToast('A note could not be sent', {
      label: 'See why',
      onPress: () => openTabScreen('Notes'),
    }),
});

export async function sendNote({ attachments, ...note }) {
  return notesApi.sendNote({ ...note, attachmentIds: await uploadAttachments(attachments) });
}

export async function queueNoteDraft(values) {
  await enqueueNote(values);
  await noteDrafts.removeDraft(values.id);
}

/** Returns the composer's values of each unsent note, with its `state` and `createdAt`. */
export function useUnsentNotes() {
  const queuedNotes = useQueuedEntries(QUEUE_KIND).map((entry) => ({
    ...entry.payload,
    state: entry.errorMessage ? 'refused' : 'queued',
    createdAt: entry.queuedAt,
    errorMessage: entry.errorMessage,
    queueEntryId: entry.id,
  }));
  const draftNotes = useDrafts((draft) => draft.kind === noteDrafts.kind)
    .filter((draft) => !queuedNotes.some((note) => note.id === draft.id))
    .map((draft) => ({ ...draft.values, state: 'draft', createdAt: draft.updatedAt }));
  return [...queuedNotes, ...draftNotes];
}

/** Opens a draft or a refused note in the composer. A refused note becomes a draft again. */
export async function editUnsentNote({ state, createdAt, errorMessage, queueEntryId, ...values }) {
  if (state === 'refused') {
    noteDrafts.saveDraft(values.id, values);
    await writePendingDrafts();
    await removeQueuedEntry(queueEntryId);
  }
  openScreen('NoteCompose', { id: values.id });
}
