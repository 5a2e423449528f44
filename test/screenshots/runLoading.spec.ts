import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { signIn } from '@/test/e2e/support/account';
import { getButton } from '@/test/e2e/support/measure';

import { expect, test } from './support/fixtures';

const RUN_ID = randomUUID();
const PATHS_BY_SCREEN = {
  run: `/runs/${RUN_ID}`,
  'run-edit': `/runs/${RUN_ID}/edit`,
  'run-manual-timing': `/runs/${RUN_ID}/manual-timing`,
  working: `/runs/${RUN_ID}/working`,
  reference: `/runs/${RUN_ID}/reference`,
  series: `/series?runIds=${RUN_ID}`,
};

test('screens of a run that is not on the phone', async ({ page, server, captureScene }) => {
  await signIn(page, server);
  let handleRequest: (route: Route) => Promise<void>;
  await page.route(`${server.url}/runs/${RUN_ID}**`, (route) => handleRequest(route));

  for (const [screen, path] of Object.entries(PATHS_BY_SCREEN)) {
    handleRequest = (route) => route.fulfill({ status: 500 });
    await page.goto(path);
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScene(`${screen}-error`);

    handleRequest = (route) => route.abort('internetdisconnected');
    await getButton(page, 'Try again').click();
    await expect(page.getByText('Needs connection')).toBeVisible();
    await captureScene(`${screen}-offline`);

    handleRequest = () => new Promise(() => {});
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScene(`${screen}-loading`);
  }
});
