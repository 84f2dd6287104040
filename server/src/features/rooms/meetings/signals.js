import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { publishToConnection } from '../../../common/realtime/publish.js';
import { createNotFoundError } from '../../../lib/errors.js';

/** Passes `signal` to its peer, or throws a 404 unless the socket is in that peer's meeting. */
export async function relaySignal(tx, connectionId, signal) {
  const recipient = await tx.db.queryRow(sql`
    SELECT recipient.member_id, recipient.connection_id, sender.id AS from_peer_id
    FROM meeting_peers recipient JOIN meeting_peers sender USING (meeting_id)
    WHERE recipient.id = ${signal.toPeerId} AND sender.connection_id = ${connectionId}
    FOR KEY SHARE OF recipient`);
  if (!recipient) throw createNotFoundError();

  const id = randomUUID();
  const payload = JSON.stringify({ ...signal, fromPeerId: recipient.fromPeerId });
  await tx.db.execute(sql`
    INSERT INTO meeting_signals (id, to_peer_id, payload)
    VALUES (${id}, ${signal.toPeerId}, ${payload})`);
  publishToConnection(tx, recipient, 'meeting.signal', { id });
}

/** Deletes a signal and returns its payload, or undefined if its recipient has left. */
export const consumeSignal = (context, signalId) =>
  context.db.queryValue(sql`DELETE FROM meeting_signals WHERE id = ${signalId} RETURNING payload`);
