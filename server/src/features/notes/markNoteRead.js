import sql from 'sql-template-tag';
import { markNotificationsRead } from '../../common/notifications.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { getReadableNote } from './queries.js';

export async function markNoteRead(tx, member, id) {
  const note = await getReadableNote(tx, member, id);
  const changedCount = await tx.db.execute(sql`
    UPDATE note_entries SET is_read = true
    WHERE note_id = ${id} AND member_id = ${member.id} AND NOT is_read`);
  if (changedCount === 0) return;
  await markNotificationsRead(tx, member, { sourceIds: [id] });
  publishToMembers(tx, [member.id, note.senderId], 'note.changed', { id });
}
