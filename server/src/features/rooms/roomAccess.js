import sql from 'sql-template-tag';
import { getReadableRecord } from '../../common/readableRecords.js';

/** Locks a room of `member` and returns `{id, name, lastSequence}`, or throws a 404. */
export const lockReadableRoom = (tx, member, roomId) =>
  getReadableRecord(tx, member, buildRoomSelect(roomId), { forUpdate: true });

/** This one lock orders a room's messages, membership changes and meeting changes. */
export const lockRoom = (tx, roomId) =>
  tx.db.execute(sql`${buildRoomSelect(roomId)} FOR NO KEY UPDATE`);

const buildRoomSelect = (roomId) =>
  sql`SELECT id, name, last_sequence FROM rooms WHERE id = ${roomId}`;
