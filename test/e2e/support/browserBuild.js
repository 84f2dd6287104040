import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { spawnExpo } from '../../../dev/expoCli.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Exports the browser build. Set SKIP_BUILD=1 to reuse the last one. */
export async function exportBrowserBuild() {
  if (process.env.SKIP_BUILD) return;
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  const [exitCode] = await once(spawnExpo(args), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export async function serveBrowserBuild() {
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
