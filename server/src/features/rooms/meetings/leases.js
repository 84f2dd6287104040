import { PARTICIPANT_LEASE_MS } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { getTimeAfter } from '../../../lib/time.js';
import { removePeers } from './leaveMeetings.js';

/** Removes the peers of a server process that died without running its socket close hooks. */
export const peerExpiryJob = {
  name: 'rooms.peerExpiry',
  run: removeExpiredPeers,
  findDueIds: (context) =>
    context.db.queryValues(sql`
      SELECT DISTINCT room_id FROM meeting_peers WHERE ${buildExpiredCondition(context)}`),
};

export function removeExpiredPeers(context, roomId) {
  return removePeers(context, roomId, buildExpiredCondition(context));
}

// The server renews leases itself, because a client's keep-alive would reset its session's idle timeout.
export const renewPeerLeases = (context, connectionIds) =>
  context.db.execute(sql`
    UPDATE meeting_peers SET lease_expires_at = ${getLeaseExpiry(context)}
    WHERE connection_id = ANY (${connectionIds})`);

export const getLeaseExpiry = (context) => getTimeAfter(context, PARTICIPANT_LEASE_MS);

const buildExpiredCondition = (context) => sql`lease_expires_at <= ${context.clock.now()}`;
