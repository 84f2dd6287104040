import sql, { raw } from 'sql-template-tag';
import { assertCanRead } from '../../../common/access.js';
import { mapPage, queryPage } from '../../../lib/paging.js';

// One statement, so that `version` and `peers` come from the same snapshot.
const MEETING_SELECT = raw(`
  SELECT m.id, m.room_id, m.session_name, m.started_by, m.started_at, m.ended_at, m.version,
    ARRAY(
      SELECT json_build_object(
        'id', p.id, 'memberId', p.member_id, 'isMuted', p.is_muted, 'isCameraOn', p.is_camera_on)
      FROM meeting_peers p WHERE p.meeting_id = m.id ORDER BY p.join_order
    ) AS peers
  FROM meetings m`);

export async function listMeetings(context, member, roomId, query) {
  await assertCanRead(context, member, roomId);
  const page = await queryPage(context, {
    select: sql`${MEETING_SELECT} WHERE m.room_id = ${roomId}`,
    sortKeys: { 'm.started_at': 'instant', 'm.id': 'id' },
    page: query,
  });
  return mapPage(page, presentMeeting);
}

export const getMeeting = async (context, meetingId) =>
  presentMeeting(await context.db.queryRow(sql`${MEETING_SELECT} WHERE m.id = ${meetingId}`));

export async function listOngoingMeetings(context, roomIds) {
  const rows = await context.db.queryRows(sql`
    ${MEETING_SELECT} WHERE m.room_id = ANY (${roomIds}) AND m.ended_at IS NULL`);
  return rows.map(presentMeeting);
}

const presentMeeting = (row) => ({
  ...row,
  participantIds: row.peers.map((peer) => peer.memberId),
});
