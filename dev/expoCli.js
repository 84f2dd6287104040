import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the browser project in this directory, without network access. */
export const spawnExpo = (args, env = {}) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: import.meta.dirname,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
