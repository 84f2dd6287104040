import sql from 'sql-template-tag';
import { publishToReaders } from '../../../common/realtime/publish.js';

/** Publishes a change to the peers of `meetingId`, and ends the meeting if none is left. */
export async function recordMeetingChange(tx, meetingId) {
  const roomId = await tx.db.queryValue(sql`
    UPDATE meetings m SET version = version + 1,
      ended_at = CASE WHEN NOT EXISTS (SELECT FROM meeting_peers WHERE meeting_id = m.id)
        THEN ${tx.clock.now()}::timestamptz END
    WHERE id = ${meetingId} RETURNING room_id`);
  publishToReaders(tx, roomId, 'meeting.updated', { id: meetingId });
}
