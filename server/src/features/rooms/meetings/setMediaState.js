import sql from 'sql-template-tag';
import { createNotFoundError } from '../../../lib/errors.js';
import { lockReadableRoom } from '../roomAccess.js';
import { recordMeetingChange } from './recordMeetingChange.js';

export async function setMediaState(tx, member, connectionId, { roomId, isMuted, isCameraOn }) {
  await lockReadableRoom(tx, member, roomId);
  const peer = await tx.db.queryRow(sql`
    UPDATE meeting_peers SET is_muted = ${isMuted}, is_camera_on = ${isCameraOn}
    WHERE room_id = ${roomId} AND connection_id = ${connectionId} RETURNING meeting_id`);
  if (!peer) throw createNotFoundError();
  await recordMeetingChange(tx, peer.meetingId);
}
