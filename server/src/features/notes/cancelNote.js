import sql from 'sql-template-tag';
import { publishToReaders } from '../../common/realtime/publish.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';
import { getNote, getReadableNote } from './queries.js';

/** The row lock decides a race with the delivery job. */
export async function cancelNote(tx, member, id) {
  const note = await getReadableNote(tx, member, id, { forUpdate: true });
  if (note.senderId !== member.id) throw createForbiddenError('Only the sender can do this');
  if (note.state === 'sent') throw createConflictError('Already sent');
  await tx.db.execute(sql`UPDATE notes SET state = 'cancelled' WHERE id = ${id}`);
  publishToReaders(tx, id, 'note.changed', { id });
  return getNote(tx, member, id);
}

export const cancelScheduledNotes = (tx, sender) =>
  tx.db.execute(sql`
    UPDATE notes SET state = 'cancelled' WHERE sender_id = ${sender.id} AND state = 'scheduled'`);
