import { randomUUID } from 'node:crypto';
import { createExcerpt } from '@intray/rules/text.js';
import sql, { empty } from 'sql-template-tag';
import { publishToMembers } from './realtime/publish.js';

const MAX_TEXT_LENGTH = 240;

/**
 * Notifies those of `recipientIds` who are active and have not muted `module`.
 * `link` is what a tap opens: `{type, id, ...screenParams}`, by default the source itself.
 */
export async function notifyMembers(tx, recipientIds, { module, sourceId, text, link }) {
  if (recipientIds.length === 0) return;
  const id = randomUUID();
  const linkJson = JSON.stringify(link ?? { type: module, id: sourceId });
  const memberIds = await tx.db.queryValues(sql`
    INSERT INTO notifications (id, recipient_id, module, source_id, link, text, created_at)
    SELECT ${id}, m.id, ${module}, ${sourceId}, ${linkJson},
      ${createExcerpt(text, MAX_TEXT_LENGTH)}, ${tx.clock.now()}
    FROM members m
    WHERE m.id = ANY (${recipientIds}) AND m.active AND ${module} <> ALL (m.muted_modules)
    RETURNING recipient_id`);
  publishToMembers(tx, memberIds, 'notification.new', { id });
}

/** Deletes the notifications about `sourceId`, for `recipientIds` or else foreveryone. */
export async function deleteNotifications(tx, sourceId, recipientIds) {
  const memberIds = await tx.db.queryValues(sql`
    DELETE FROM notifications WHERE source_id = ${sourceId}
      ${recipientIds ? sql`AND recipient_id = ANY (${recipientIds})` : empty}
    RETURNING recipient_id`);
  publishToMembers(tx, memberIds, 'notification.changed');
}

/** Marks the notifications of `member` as read: those with `ids` or `sourceIds`, or else all. */
export async function markNotificationsRead(tx, member, { ids, sourceIds } = {}) {
  const update = sql`
    UPDATE notifications SET read = true WHERE recipient_id = ${member.id} AND NOT read
      ${ids ? sql`AND id = ANY (${ids})` : empty}
      ${sourceIds ? sql`AND source_id = ANY (${sourceIds})` : empty}`;
  // A plan for the average member would scan all the unread notifications of a busy one.
  const changedCount = await tx.db.execute(update, { prepare: false });
  if (changedCount > 0) publishToMembers(tx, [member.id], 'notification.changed');
}
