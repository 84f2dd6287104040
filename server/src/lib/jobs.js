import { MINUTE_MS } from '@intray/rules/limits.js';
import { Logger, runMigrations, runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { runWorkersUntilAborted } from './jobWorkers.js';

// A job is `{name, run(context, id), findDueIds(context), isSlow}`.
//
// The record is the source of truth. `run` locks it and checks again, so it is safe to run early,
// late or twice at once. Each minute a sweep enqueues `findDueIds`, which recovers work that a
// crash interrupted. `isSlow` jobs wait on other servers and get workers of their own.

const POLL_INTERVAL_MS = 500;
const SWEEP_INTERVAL_MS = MINUTE_MS;
const WORKER_COUNT = 6;
const QUEUE_POOL_SIZE = 6;
const MAX_ATTEMPT_COUNT = 3;

/** Enqueues the job named `jobName` for each of `ids` in the caller's transaction. */
export async function enqueueJobs(context, jobName, ids, runAt = context.clock.now()) {
  if (ids.length === 0) return;
  // A delay, not an instant, so that the database host's clock does not matter.
  const delaySeconds = Math.max(0, new Date(runAt) - context.clock.now()) / 1000;
  await context.db.execute(sql`
    SELECT count(graphile_worker.add_job(
      ${jobName}::text,
      json_build_object('id', id),
      run_at => clock_timestamp() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${MAX_ATTEMPT_COUNT},
      job_key => ${jobName}::text || ':' || id))
    FROM unnest(${ids}::text[]) AS id`);
}

/** The queue keeps a job forever once it has failed, or was replaced while a dead process held it. */
export const deleteFailedJobs = (context) =>
  context.db.execute(sql`
    SELECT graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`);

export const migrateJobQueue = ({ database, log }) =>
  runMigrations({ pgPool: database.pool, logger: createQueueLogger(log) });

export function createJobRunner(context, jobs) {
  const pool = context.database.createPool(QUEUE_POOL_SIZE);
  const shutdown = new AbortController();
  let workerTasks = [];
  let sweepTimer;
  let runningSweep;

  const createRunnerOptions = (runnerJobs) => ({
    pgPool: pool,
    logger: createQueueLogger(context.log),
    noHandleSignals: true,
    concurrency: WORKER_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: [],
    taskList: Object.fromEntries(runnerJobs.map((job) => [job.name, createTask(context, job)])),
  });

  return {
    start() {
      const jobGroups = [jobs.filter((job) => !job.isSlow), jobs.filter((job) => job.isSlow)];
      workerTasks = jobGroups.map((group) =>
        runWorkersUntilAborted(context.log, createRunnerOptions(group), shutdown.signal),
      );
      runningSweep = enqueueDueJobs(context, jobs);
      sweepTimer = setInterval(() => {
        runningSweep = enqueueDueJobs(context, jobs);
      }, SWEEP_INTERVAL_MS);
    },

    /** Runs, once, everything that is due by `context.clock`. */
    async runDueJobs() {
      await enqueueDueJobs(context, jobs);
      await runOnce({ ...createRunnerOptions(jobs), concurrency: 1 });
    },

    async stop() {
      clearInterval(sweepTimer);
      shutdown.abort();
      await Promise.all([runningSweep, ...workerTasks]);
      await pool.end();
    },
  };
}

const createTask = (context, job) => async (payload) => {
  try {
    await job.run(context, payload.id);
  } catch (error) {
    context.log.error({ err: error, job: job.name, id: payload.id }, 'job failed');
    // The queue stores the message, and the original one may quote content.
    throw new Error(`Job ${job.name} failed for id ${payload.id}`);
  }
};

async function enqueueDueJobs(context, jobs) {
  for (const job of jobs) {
    try {
      await enqueueJobs(context, job.name, await job.findDueIds(context));
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'job sweep failed');
    }
  }
}

/** Defines a job that has no record and runs at every sweep. */
export const definePeriodicJob = (name, runJob) => ({
  name,
  run: runJob,
  findDueIds: () => ['periodic'],
});

const createQueueLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.warn(message.split('\n')[0]);
  });
