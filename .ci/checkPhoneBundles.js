import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '../app');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
const UNSHIPPED_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|test|bench)\//;

function exportBundle(platform) {
  const args = [
    'expo',
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  execFileSync('npx', args, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listBundleSources() {
  const paths = readdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return paths
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path))).sources);
}

// One after another: loading the Metro config empties NativeWind's shared style files.
for (const platform of ['ios', 'android']) {
  exportBundle(platform);
  const sources = listBundleSources();
  assert.ok(sources.includes('/app/index.js'), `The ${platform} source map lacks /app/index.js`);
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
