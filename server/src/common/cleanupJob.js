import { definePeriodicJob, deleteFailedJobs } from '../lib/jobs.js';
import { deleteUnattachedFiles } from './files/cleanup.js';
import { deleteExpiredLockouts } from './lockouts.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredUnlockGrants } from './unlockGrants.js';

export const cleanupJob = definePeriodicJob('cleanup', async (context) => {
  await deleteExpiredSessions(context);
  await deleteExpiredLockouts(context);
  await deleteExpiredUnlockGrants(context);
  await deleteFailedJobs(context);
  await deleteUnattachedFiles(context);
});
