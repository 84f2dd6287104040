import closeWithGrace from 'close-with-grace';
import { createDiskFileStore } from './adapters/diskFileStore.js';
import { startSmtpListener } from './adapters/smtpListener.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { createServer } from './createServer.js';
import { createMailReceiver } from './features/incomingMail/index.js';
import { createDatabase } from './lib/database.js';
import { StartupError } from './lib/errors.js';
import { createLog } from './lib/log.js';
import { createKeys } from './lib/sealing.js';
import { parseSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(settings) {
  const log = createLog();
  const server = await createServer({
    settings,
    log,
    database: createDatabase(settings.databaseUrl, log),
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtpUrl),
    fileStore: createDiskFileStore(settings.filesDirectory),
    keys: createKeys(settings.secretKey),
  });
  const url = await server.listen().catch((error) => {
    const address = `${settings.host}:${settings.port}`;
    throw new StartupError(`HOST, PORT: cannot listen on ${address} (${error.code})`);
  });
  const smtpListener =
    settings.inboundSmtpPort === null
      ? null
      : await startSmtpListener({ settings, log, receiver: createMailReceiver(server.context) });
  server.startJobs();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'shutting down after an uncaught error');
    await smtpListener?.close();
    await server.close();
  });
  log.info({ url, smtpPort: smtpListener?.port }, 'server started');
}

try {
  await startServer(parseSettings(process.env));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
