import { cleanupJob } from './common/cleanupJob.js';
import { createConnectionRegistry, startHeartbeat } from './common/realtime/connections.js';
import { startEventDelivery } from './common/realtime/eventDelivery.js';
import { registerSocketRoute } from './common/realtime/socketRoute.js';
import { registerRoutes } from './common/routes.js';
import { accountsFeature } from './features/accounts/index.js';
import { adminFeature } from './features/admin/index.js';
import { approvalsFeature } from './features/approvals/index.js';
import { archiveFeature } from './features/archive/index.js';
import { filesFeature } from './features/files/index.js';
import { healthFeature } from './features/health/index.js';
import { homeFeature } from './features/home/index.js';
import { incomingMailFeature } from './features/incomingMail/index.js';
import { mailFeature } from './features/mail/index.js';
import { notesFeature } from './features/notes/index.js';
import { notificationsFeature } from './features/notifications/index.js';
import { orgFeature } from './features/org/index.js';
import { projectsFeature } from './features/projects/index.js';
import { reportsFeature } from './features/reports/index.js';
import { roomsFeature } from './features/rooms/index.js';
import { searchFeature } from './features/search/index.js';
import { securePageFeature } from './features/securePage/index.js';
import { createHttpServer } from './lib/http/createHttpServer.js';
import { createJobRunner } from './lib/jobs.js';
import { prepareDatabase } from './lib/migrations.js';
import { createQueryRunner } from './lib/queries.js';

const features = [
  healthFeature,
  accountsFeature,
  orgFeature,
  adminFeature,
  filesFeature,
  notificationsFeature,
  searchFeature,
  mailFeature,
  incomingMailFeature,
  securePageFeature,
  reportsFeature,
  approvalsFeature,
  notesFeature,
  projectsFeature,
  roomsFeature,
  archiveFeature,
  homeFeature,
];

/** Migrates the database and assembles the server from its adapters. It does not listen yet. */
export async function createServer({ settings, database, clock, mailer, fileStore, keys, log }) {
  await prepareDatabase({ database, keys, log });

  const db = createQueryRunner(database.pool);
  const context = { settings, database, db, clock, mailer, fileStore, keys, log, features };
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const jobs = [cleanupJob, ...features.flatMap((feature) => feature.jobs ?? [])];
  const registry = createConnectionRegistry();

  const http = await createHttpServer(context);
  registerRoutes(http, context, routes);
  registerSocketRoute(http, context, registry);
  const stopEventDelivery = await startEventDelivery(context, registry);
  const stopHeartbeat = startHeartbeat(context, registry);
  const jobRunner = createJobRunner(context, jobs);

  return {
    context,
    /** Resolves to the URL that the server listens on. */
    listen: () => http.listen({ host: settings.host, port: settings.port }),
    startJobs: jobRunner.start,
    runDueJobs: jobRunner.runDueJobs,
    async close() {
      stopHeartbeat();
      await http.close();
      await jobRunner.stop();
      await stopEventDelivery();
      await database.pool.end();
    },
  };
}
