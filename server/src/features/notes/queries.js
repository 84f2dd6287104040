import sql, { raw } from 'sql-template-tag';
import { loadAttachmentsByItemId } from '../../common/files/attachments.js';
import { getReadableRecord } from '../../common/readableRecords.js';

/** The columns of `notes n`. */
export const NOTE_COLUMNS = raw(`
  n.id, n.sender_id, n.recipient_ids, n.sealed_body, n.secure, n.state, n.scheduled_at, n.sent_at,
  n.created_at,
  ARRAY(SELECT member_id FROM note_entries WHERE note_id = n.id AND is_read) AS read_by`);

const LOCKED_CONTENT = { body: null, attachments: [], attachmentIds: [] };

export function getReadableNote(context, member, id, options) {
  const select = sql`SELECT ${NOTE_COLUMNS} FROM notes n WHERE n.id = ${id}`;
  return getReadableRecord(context, member, select, options);
}

export async function getNote(context, member, id, options) {
  const note = await getReadableNote(context, member, id);
  const [presentedNote] = await presentNotes(context, [note], options);
  return presentedNote;
}

/** A secure note has no body and no files unless `isUnlocked`. */
export async function presentNotes(context, notes, { isUnlocked = false } = {}) {
  const noteIds = notes.map((note) => note.id);
  const attachmentsByNoteId = await loadAttachmentsByItemId(context, noteIds);

  function presentContent(note) {
    const attachments = attachmentsByNoteId.get(note.id);
    const attachmentIds = attachments.map((file) => file.id);
    return { body: context.keys.unsealValue(note.sealedBody), attachments, attachmentIds };
  }

  return notes.map((note) => ({
    id: note.id,
    senderId: note.senderId,
    recipientIds: note.recipientIds,
    secure: note.secure,
    state: note.state,
    readBy: note.readBy,
    scheduledAt: note.scheduledAt,
    sentAt: note.sentAt,
    createdAt: note.createdAt,
    ...(note.secure && !isUnlocked ? LOCKED_CONTENT : presentContent(note)),
  }));
}
