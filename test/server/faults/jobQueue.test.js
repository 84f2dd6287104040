import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { enqueueJobs } from '../../../server/src/lib/jobs.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const listFailedJobs = () =>
  server.context.db.queryRows(
    sql`SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL`,
  );

test('a job that fails at every sweep leaves one row in the queue, not one per sweep', async () => {
  for (let sweepCount = 0; sweepCount < 3; sweepCount += 1) {
    await enqueueJobs(server.context, 'mail.release', ['not a UUID']);
    await server.runDueJobs();
  }
  assert.equal((await listFailedJobs()).length, 1);
});
