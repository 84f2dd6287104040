import { MAX_UNREAD_COUNT } from '@intray/rules/limits.js';
import sql, { empty } from 'sql-template-tag';
import { mapPage, queryPage } from '../../lib/paging.js';

export async function listNotifications(context, member, query) {
  const page = await queryPage(context, {
    select: sql`
      SELECT id, recipient_id, module, source_id, link, text, read, created_at, sequence
      FROM notifications
      WHERE recipient_id = ${member.id} ${query.module ? sql`AND module = ${query.module}` : empty}`,
    sortKeys: { created_at: 'instant', sequence: 'integer' },
    page: query,
  });
  return mapPage(page, ({ sequence, ...notification }) => notification);
}

export const loadNotificationEvent = (context, { id }) =>
  context.db.queryRow(sql`
    SELECT id, module, source_id, link, text, false AS read, created_at
    FROM notifications WHERE id = ${id} LIMIT 1`);

export const countUnreadNotifications = (context, member) =>
  context.db.queryRow(sql`
    SELECT count(*) AS unread_notifications FROM (
      SELECT FROM notifications WHERE recipient_id = ${member.id} AND NOT read
      LIMIT ${MAX_UNREAD_COUNT}) unread`);
