import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '../server/src/lib/errors.js';
import { spawnExpo } from './expoCli.js';

const POLL_INTERVAL_MS = 500;
const PROGRESS_INTERVAL_MS = 2000;

/** Starts Metro for the browser build. `waitUntilBundled` resolves when the page loads at once. */
export function startBrowserApp({ port, serverUrl }) {
  const url = `http://localhost:${port}`;
  const metro = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });

  async function waitUntilBundled() {
    console.log('Bundling the app; the first time takes about a minute');
    const progressTimer = setInterval(() => process.stdout.write('.'), PROGRESS_INTERVAL_MS);
    try {
      const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchIndexPage());
      const response = await fetch(url + bundlePath.replaceAll('&amp;', '&'));
      const bundle = await response.text();
      if (!response.ok) throw new StartupError(`Bundling failed: ${bundle}`);
    } finally {
      clearInterval(progressTimer);
      process.stdout.write('\n');
    }
  }

  async function fetchIndexPage() {
    while (metro.exitCode === null) {
      const response = await fetch(url).catch(() => null);
      if (response?.ok) return response.text();
      await sleep(POLL_INTERVAL_MS);
    }
    throw new StartupError(`Metro exited with code ${metro.exitCode}`);
  }

  return { url, waitUntilBundled, stop: () => metro.kill() };
}
