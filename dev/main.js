import { parseArgs } from 'node:util';
import { StartupError } from '../server/src/lib/errors.js';
import { startBackend } from './backend.js';
import { startBrowserApp } from './browserApp.js';
import { requireFreePort, requireFreePorts } from './ports.js';
import {
  SAMPLE_COMPANY,
  SAMPLE_LOGINS,
  SAMPLE_NOTE_PIN,
  SAMPLE_SECURE_MAIL_PASSWORD,
} from './sampleCompany/people.js';

const runningServices = [];

async function startBackendAndApp(shouldReset) {
  const ports = await requireFreePorts();
  const backend = await startBackend({ ports, shouldReset });
  runningServices.push(backend);
  await startApp(ports.APP_PORT, backend.serverUrl);
  console.log(`Mail catcher: ${backend.catcherUrl}`);
  printSampleLogins();
}

async function startAppOnly(serverUrl) {
  const port = await requireFreePort('APP_PORT');
  await startApp(port, serverUrl);
  await warnIfServerIsUnusable(serverUrl, `http://localhost:${port}`);
}

async function startApp(port, serverUrl) {
  const app = startBrowserApp({ port, serverUrl });
  runningServices.push(app);
  await app.waitUntilBundled();
  console.log(`\nApp: ${app.url}\nServer: ${serverUrl}`);
}

async function warnIfServerIsUnusable(serverUrl, origin) {
  const response = await fetch(`${serverUrl}/health`, { headers: { origin } }).catch(() => null);
  if (!response) {
    console.error(`${serverUrl} does not answer. Start the server there, then reload the app.`);
  } else if (response.headers.get('access-control-allow-origin') !== origin) {
    console.error(`The server refuses this browser. Restart it with ALLOWED_ORIGINS=${origin}.`);
  }
}

function printSampleLogins() {
  const { code, password } = SAMPLE_COMPANY;
  console.log(`\nSample logins: company code ${code}, password ${password}`);
  for (const { userId, description } of SAMPLE_LOGINS) {
    console.log(`  ${userId.padEnd(12)} ${description}`);
  }
  console.log(`Secure mail password: ${SAMPLE_SECURE_MAIL_PASSWORD}`);
  console.log(`Secure note PIN: ${SAMPLE_NOTE_PIN}\n\nPress Ctrl-C to stop.`);
}

async function stopServices(exitCode) {
  await Promise.all(runningServices.map((service) => service.stop()));
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServices(0));

try {
  const options = { reset: { type: 'boolean' }, server: { type: 'string' } };
  const { values } = parseArgs({ options });
  if (values.server) await startAppOnly(values.server.replace(/\/$/, ''));
  else await startBackendAndApp(values.reset);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  await stopServices(1);
}
