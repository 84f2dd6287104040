import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../../server/src/lib/errors.js';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/**
 * Runs what `npm start` runs, as a child process with the settings in `env`.
 * Resolves to `{url, smtpPort, pid, exitCode, stop(signal)}` once it has started.
 */
export async function startServerProcess(env, onLogEntry = () => {}) {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  const { url, smtpPort } = await new Promise((resolve, reject) => {
    exitCode.then(async () => reject(new StartupError((await errorOutput).trim())));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'server started') resolve(entry);
      onLogEntry(entry);
    });
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url, smtpPort, pid: child.pid, exitCode, stop };
}
