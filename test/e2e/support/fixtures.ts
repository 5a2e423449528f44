import { mkdirSync } from 'node:fs';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startTestServer } from '@/test/support/testServer';

import { previewUrl, WORKSTATION_DIRECTORY } from './environment';
import { setScenario } from './scenario';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** In a browser, expo-video leaves the promise of `play()` unhandled, and a quick pause rejects it. */
const INTERRUPTED_PLAYBACK = 'The play() request was interrupted';

interface TestFixtures {
  /** Opens another phone with its own storage; it has not loaded the app yet. */
  openPhone(): Promise<Page>;
  /** A desktop window on the workstation's sign-in page, as the server serves it. */
  workstation: Page;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      mkdirSync(WORKSTATION_DIRECTORY, { recursive: true });
      const server = await startTestServer({
        corsOrigins: [previewUrl],
        environment: { WORKSTATION_DIRECTORY },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      // NetInfo prefers this API, whose events the headless shell omits; without it, it follows `online`.
      await context.addInitScript('delete Navigator.prototype.connection');
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await setScenario(page, { serverUrl: server.url });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors.filter((text) => !text.includes(INTERRUPTED_PLAYBACK))).toEqual([]);
  },

  workstation: async ({ openPhone, server }, provide) => {
    const page = await openPhone();
    await page.setViewportSize({ width: 1440, height: 860 });
    await page.goto(`${server.url}/workstation/`);
    await provide(page);
  },

  page: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
