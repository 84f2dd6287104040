import sql from 'sql-template-tag';
import { assertCanRead } from '../../common/access.js';
import { createNotFoundError } from '../../lib/errors.js';

/** Locks a room of `member` and returns `{id, name, lastSequence}`, or throws a 404. */
export async function lockMemberRoom(tx, member, roomId) {
  const room = await lockRoom(tx, roomId);
  if (!room) throw createNotFoundError();
  // Checked under the lock, so that a concurrent leave is seen.
  await assertCanRead(tx, member, roomId);
  return room;
}

/** This one lock orders a room's messages, membership changes and meeting changes. */
export const lockRoom = (tx, roomId) =>
  tx.db.queryRow(sql`
    SELECT id, name, last_sequence FROM rooms WHERE id = ${roomId} FOR NO KEY UPDATE`);
