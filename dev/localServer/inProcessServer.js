import sql from 'sql-template-tag';
import { createDiskFileStore } from '../../server/src/adapters/diskFileStore.js';
import { startSmtpListener } from '../../server/src/adapters/smtpListener.js';
import { createSmtpMailer } from '../../server/src/adapters/smtpMailer.js';
import { createServer } from '../../server/src/createServer.js';
import { createMailReceiver } from '../../server/src/features/incomingMail/index.js';
import { createDatabase } from '../../server/src/lib/database.js';
import { createKeys } from '../../server/src/lib/sealing.js';
import { parseSettings } from '../../server/src/settings.js';

/**
 * Starts the real server in this process, with the settings in `env` and an adjustable clock.
 * It accepts incoming mail on `smtpPort`.
 */
export async function startInProcessServer(env, log) {
  const settings = parseSettings({ INBOUND_SMTP_PORT: '0', ...env });
  const clock = createAdjustableClock();
  const server = await createServer({
    settings,
    clock,
    log,
    database: createDatabase(settings.databaseUrl, log),
    mailer: createSmtpMailer(settings.smtpUrl),
    fileStore: createDiskFileStore(settings.filesDirectory),
    keys: createKeys(settings.secretKey),
  });
  const receiver = createMailReceiver(server.context);
  const smtpListener = await startSmtpListener({ settings, log, receiver });

  /** Moves the clock to `instant` without expiring any session. It runs no jobs. */
  async function setTime(instant) {
    clock.setTime(instant);
    await server.context.db.execute(sql`UPDATE sessions SET last_used_at = ${clock.now()}`);
  }

  /** Moves the clock forward, then runs what is due. */
  async function advanceTime(durationMs) {
    await setTime(clock.now().getTime() + durationMs);
    await server.runDueJobs();
  }

  async function close() {
    await smtpListener.close();
    await server.close();
  }

  const url = await server.listen();
  return { ...server, url, smtpPort: smtpListener.port, env, clock, setTime, advanceTime, close };
}

// The clock keeps running, so that consecutive records get increasing timestamps.
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}
