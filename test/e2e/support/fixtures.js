import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';
import { signIn } from './actions.js';
import { serveBrowserBuild } from './browserBuild.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };
// Chromium itself logs refused and failed requests, which many tests cause on purpose.
const NETWORK_MESSAGE_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/**
 * `server` is the real server, with jobs running. `company` is new for each test.
 * `openApp(member, contextOptions)` returns a page in a browser context of its own, signed in as
 * `member` if one is given. A test fails if a page logs an error or a warning.
 */
export const test = base.extend({
  appUrl: [
    async ({}, use) => {
      const app = await serveBrowserBuild();
      await use(app.url);
      app.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ appUrl }, use) => {
      const server = await startTestServer({ env: { ALLOWED_ORIGINS: appUrl } });
      await server.startJobs();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  // A worker's tests share one server, and some of them move its clock.
  resetServerClock: [
    async ({ server }, use) => {
      await server.setTime(new Date());
      await use();
    },
    { auto: true },
  ],

  company: async ({ server }, use) => use(await server.createCompany()),

  openApp: async ({ browser, server, appUrl }, use) => {
    const contexts = [];
    const consoleProblems = [];

    await use(async (member, contextOptions) => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (event) => consoleProblems.push(event.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      await context.addInitScript(`globalThis.intrayServerUrl = ${JSON.stringify(server.url)}`);
      const page = await context.newPage();
      await page.goto(appUrl);
      if (member) await signIn(page, member);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});
