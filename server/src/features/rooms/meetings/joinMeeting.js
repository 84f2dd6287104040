import { randomUUID } from 'node:crypto';
import { ROOM_ERROR_CODES } from '@intray/rules/rooms/errorCodes.js';
import { MAX_PARTICIPANT_COUNT } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { listReaderIds } from '../../../common/access.js';
import { notifyMembers } from '../../../common/notifications.js';
import { createConflictError } from '../../../lib/errors.js';
import { lockReadableRoom } from '../roomAccess.js';
import { getLeaseExpiry, removeExpiredPeers } from './leases.js';
import { getMeeting, listOngoingMeetings } from './queries.js';
import { recordMeetingChange } from './recordMeetingChange.js';

/** Starts or joins the room's meeting. Returns the meeting, with `peerId` and `iceServers`. */
export async function joinMeeting(tx, member, connectionId, { roomId, isMuted, isCameraOn }) {
  const room = await lockReadableRoom(tx, member, roomId);
  await removeExpiredPeers(tx, roomId);
  const [ongoingMeeting] = await listOngoingMeetings(tx, [roomId]);
  if (ongoingMeeting) assertHasCapacity(ongoingMeeting, member);
  const meetingId = ongoingMeeting?.id ?? (await startMeeting(tx, member, room));

  // A member has one peer, so this join replaces one from another device or a dropped socket.
  await tx.db.execute(sql`
    DELETE FROM meeting_peers WHERE room_id = ${roomId} AND member_id = ${member.id}`);
  const peerId = randomUUID();
  await tx.db.execute(sql`
    INSERT INTO meeting_peers (id, meeting_id, room_id, member_id, connection_id, is_muted,
      is_camera_on, lease_expires_at)
    VALUES (${peerId}, ${meetingId}, ${roomId}, ${member.id}, ${connectionId}, ${isMuted},
      ${isCameraOn}, ${getLeaseExpiry(tx)})`);
  await recordMeetingChange(tx, meetingId);
  return { ...(await getMeeting(tx, meetingId)), peerId, iceServers: tx.settings.iceServers };
}

function assertHasCapacity(meeting, member) {
  const otherParticipantIds = meeting.participantIds.filter((id) => id !== member.id);
  if (otherParticipantIds.length < MAX_PARTICIPANT_COUNT) return;
  throw createConflictError(
    `This meeting is full. At most ${MAX_PARTICIPANT_COUNT} people can take part.`,
    ROOM_ERROR_CODES.meetingFull,
  );
}

async function startMeeting(tx, member, room) {
  const meetingId = randomUUID();
  await tx.db.execute(sql`
    INSERT INTO meetings (id, room_id, session_name, started_by, started_at)
    VALUES (${meetingId}, ${room.id}, ${room.name}, ${member.id}, ${tx.clock.now()})`);
  const recipientIds = (await listReaderIds(tx, room.id)).filter((id) => id !== member.id);
  await notifyMembers(tx, recipientIds, {
    module: 'chat',
    sourceId: room.id,
    text: `${member.name} started a video meeting in ${room.name}`,
  });
  return meetingId;
}
