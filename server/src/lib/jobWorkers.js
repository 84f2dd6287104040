import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;
// Without batching, a failure to record a job's result is an unhandled rejection, which ends the
// process. With it, that failure stops the runner.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs a graphile-worker runner with `options`, and replaces it after a database error. */
export async function runWorkersUntilAborted(log, options, signal) {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      await runWorkersUntilError(options, aborted);
    } catch (error) {
      log.warn({ err: error }, 'job workers are not running');
    }
    await Promise.race([aborted, sleep(RESTART_DELAY_MS, null, { ref: false })]);
  }
}

async function runWorkersUntilError(options, aborted) {
  const runner = await run({ ...options, preset: PRESET });
  // A runner caches the result of its first query, so after an error it may never fetch a job.
  await Promise.race([aborted, runner.promise, once(runner.events, 'worker:getJob:error')]);
  await runner.stop();
}
