import sql from 'sql-template-tag';
import { queryPage } from '../../lib/paging.js';
import { NOTE_COLUMNS, presentNotes } from './queries.js';

const QUERY_BUILDERS_BY_FOLDER = {
  inbox: (member) => ({
    select: sql`
      SELECT e.note_id, ${NOTE_COLUMNS} FROM note_entries e JOIN notes n ON n.id = e.note_id
      WHERE e.member_id = ${member.id}`,
    sortKeys: { 'e.sent_at': 'instant', 'e.note_id': 'id' },
  }),
  sent: (member) => ({
    select: sql`
      SELECT ${NOTE_COLUMNS} FROM notes n WHERE n.sender_id = ${member.id} AND n.state = 'sent'`,
    sortKeys: { 'n.sent_at': 'instant', 'n.id': 'id' },
  }),
  // Cancelled notes stay in this folder, so that their text is not lost.
  scheduled: (member) => ({
    select: sql`
      SELECT ${NOTE_COLUMNS} FROM notes n WHERE n.sender_id = ${member.id} AND n.state <> 'sent'`,
    sortKeys: { 'n.scheduled_at': 'instant', 'n.id': 'id' },
  }),
};

export async function listNotes(context, member, query) {
  const folderQuery = QUERY_BUILDERS_BY_FOLDER[query.folder](member);
  const { items, nextCursor } = await queryPage(context, { ...folderQuery, page: query });
  return { items: await presentNotes(context, items), nextCursor };
}

export const countUnreadNotes = (context, member) =>
  context.db.queryRow(sql`
    SELECT count(*) AS unread_notes FROM note_entries
    WHERE member_id = ${member.id} AND NOT is_read`);
