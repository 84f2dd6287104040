import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

// Each worker's server opens up to 17 database connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.js',
  workers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure', actionTimeout: 15_000 },
});
