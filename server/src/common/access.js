import sql from 'sql-template-tag';
import { createNotFoundError } from '../lib/errors.js';

/** Record kinds whose scope covers many items, by the search module of those items. */
export const GROUP_SCOPE_KINDS_BY_MODULE = { chat: 'room', project: 'project' };
export const GROUP_SCOPE_KINDS = Object.values(GROUP_SCOPE_KINDS_BY_MODULE);

/** Returns an SQL condition: `member` may read the scope whose id is the expression `scopeId`. */
export const buildReadCondition = (member, scopeId) => sql`
  EXISTS (SELECT FROM scope_readers readers
    WHERE readers.scope_id = ${scopeId} AND readers.member_id = ${member.id})`;

/** Returns `{canReadLocked}` for a reader of `scopeId`, and throws a 404 for anyone else. */
export async function assertCanRead(context, member, scopeId) {
  const reader = await context.db.queryRow(sql`
    SELECT can_read_locked FROM scope_readers
    WHERE scope_id = ${scopeId} AND member_id = ${member.id}`);
  if (!reader) throw createNotFoundError();
  return reader;
}

/**
 * Makes `memberIds` readers of `scopeId`, a claimed record id, and returns the ids of the new ones.
 * `canReadLocked` lets them read secure content without unlocking it. Search follows.
 */
export const addReaders = (tx, scopeId, memberIds, { canReadLocked = false } = {}) =>
  tx.db.queryValues(sql`
    WITH added AS (
      INSERT INTO scope_readers (company_id, scope_id, member_id, is_group_scope, can_read_locked)
      SELECT r.company_id, r.id, member_id, r.kind = ANY (${GROUP_SCOPE_KINDS}), ${canReadLocked}
      FROM record_ids r, unnest(${memberIds}::uuid[]) AS member_id
      WHERE r.id = ${scopeId}
      ON CONFLICT DO NOTHING
      RETURNING member_id, is_group_scope
    ), search_update AS (
      UPDATE search_items SET audience = audience || ARRAY(SELECT member_id FROM added)
      WHERE scope_id = ${scopeId} AND EXISTS (SELECT FROM added WHERE NOT is_group_scope)
    )
    SELECT member_id FROM added`);

export const setCanReadLocked = (tx, scopeId, memberIds, canReadLocked) =>
  tx.db.execute(sql`
    UPDATE scope_readers SET can_read_locked = ${canReadLocked}
    WHERE scope_id = ${scopeId} AND member_id = ANY (${memberIds})`);

/** Removes each of `memberIds` from the readers of each of `scopeIds`. */
export const removeReaders = (tx, scopeIds, memberIds) =>
  tx.db.execute(sql`
    DELETE FROM scope_readers
    WHERE scope_id = ANY (${scopeIds}) AND member_id = ANY (${memberIds})`);

/** Returns `{id, name, active}` forevery reader of `scopeId`. */
export const listReaders = (context, scopeId) =>
  context.db.queryRows(sql`
    SELECT m.id, m.name, m.active FROM scope_readers r JOIN members m ON m.id = r.member_id
    WHERE r.scope_id = ${scopeId} ORDER BY m.name, m.id`);

export const listReaderIds = (context, scopeId) =>
  context.db.queryValues(sql`
    SELECT member_id FROM scope_readers WHERE scope_id = ${scopeId}`);
