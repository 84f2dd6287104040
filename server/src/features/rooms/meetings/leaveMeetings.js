import sql, { empty } from 'sql-template-tag';
import { runTransaction } from '../../../lib/transactions.js';
import { lockRoom } from '../roomAccess.js';
import { recordMeetingChange } from './recordMeetingChange.js';

/** Removes a socket from the meeting of `roomId`, or without it from every meeting. */
export async function leaveMeetings(context, connectionId, roomId) {
  const peers = await context.db.queryRows(sql`
    SELECT id, room_id FROM meeting_peers
    WHERE connection_id = ${connectionId} ${roomId ? sql`AND room_id = ${roomId}` : empty}`);
  for (const peer of peers) await removePeers(context, peer.roomId, sql`id = ${peer.id}`);
}

/** Removes the peers of `roomId` that match `condition`, an SQL condition on meeting_peers. */
export const removePeers = (context, roomId, condition) =>
  runTransaction(context, async (tx) => {
    await lockRoom(tx, roomId);
    const removedPeer = await tx.db.queryRow(sql`
      DELETE FROM meeting_peers WHERE room_id = ${roomId} AND ${condition} RETURNING meeting_id`);
    if (removedPeer) await recordMeetingChange(tx, removedPeer.meetingId);
  });
