import { notesApi } from '../api/notes';
import { openScreen } from '../services/navigation';
import { defineQueuedAction } from '../services/sendQueue';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';
import { adjustHomeCount } from './homeStore';

export const noteListStore = createListStore({
  name: 'notes',
  fetchPage: notesApi.listNotes,
  refreshOn: ['note.changed'],
});

export const noteStore = createCachedStore({
  name: 'note',
  load: notesApi.getNote,
  refreshOn: ['note.changed'],
});

const queueMarkRead = defineQueuedAction('note.markRead', { send: notesApi.markRead });

export const isUnreadNote = ({ state, recipientIds, readBy }, memberId) =>
  state === 'sent' && recipientIds.includes(memberId) && !readBy.includes(memberId);

/** A list row is the whole note, so it also opens offline. */
export function openNote(note) {
  noteStore.setData({ id: note.id }, note);
  openScreen('Note', { id: note.id });
}

export function markNoteRead(id, memberId) {
  const addReader = (note) =>
    note.id === id && isUnreadNote(note, memberId)
      ? { ...note, readBy: [...note.readBy, memberId] }
      : note;
  noteStore.updateAllData(addReader);
  noteListStore.updateItems((notes) => notes.map(addReader));
  adjustHomeCount('unreadNotes', -1);
  queueMarkRead({ id });
}

export async function cancelNote(id) {
  assertOnline();
  noteStore.setData({ id }, await notesApi.cancelNote(id));
}
