import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { SECOND_MS, SESSION_IDLE_TIMEOUT_MS } from '@intray/rules/limits.js';
import { PARTICIPANT_LEASE_MS } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createRoomFixture, getLatestMeeting, joinMeeting } from './roomFixture.js';

const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

mock.timers.enable({ apis: ['setInterval'] });
const server = await startTestServer();
after(server.close);
const company = await server.createCompany();

const advanceClock = (durationMs) => server.clock.setTime(server.getTimeAfter(durationMs));

async function runHeartbeat(room) {
  mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  await waitUntil(() =>
    server.context.db.queryRow(sql`
      SELECT id FROM meeting_peers
      WHERE room_id = ${room.id} AND lease_expires_at > ${server.clock.now()}`),
  );
}

test('a connected participant who sends nothing stays in the meeting', async () => {
  const { ana, room } = await createRoomFixture(company);
  await joinMeeting(server, ana, room);
  advanceClock(PARTICIPANT_LEASE_MS);
  await runHeartbeat(room);
  await server.runDueJobs();
  assert.deepEqual((await getLatestMeeting(ana, room)).participantIds, [ana.id]);
});

test("staying in a meeting does not postpone the session's idle expiry", async () => {
  const { ana, room } = await createRoomFixture(company);
  await joinMeeting(server, ana, room);
  advanceClock(SESSION_IDLE_TIMEOUT_MS / 2);
  await runHeartbeat(room);
  advanceClock(SESSION_IDLE_TIMEOUT_MS / 2);
  await assert.rejects(ana.get('/rooms'), { status: 401 });
});

test("a meeting ends after its last participant's server process is killed", async (t) => {
  const { ana, room } = await createRoomFixture(company);
  const serverProcess = await startServerProcess(server.env);
  t.after(() => serverProcess.stop());
  await joinMeeting(serverProcess, ana, room);
  await serverProcess.stop('SIGKILL');
  await server.advanceTime(PARTICIPANT_LEASE_MS);
  assert.ok((await getLatestMeeting(ana, room)).endedAt);
});
