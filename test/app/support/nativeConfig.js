import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../../..');

/** Returns `{ios, android}`: the native files that Expo generates for a release build. */
export function introspectNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}
