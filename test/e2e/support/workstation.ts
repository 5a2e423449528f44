import { expect, type Page } from '@playwright/test';

import { parsePairingAddress } from '@/utils/formats/pairingAddress';

import { createTestUser, type TestUser } from './account';
import type { TestServer } from './fixtures';

export async function signInToWorkstation(
  page: Page,
  server: TestServer,
  user: TestUser = createTestUser('Teacher'),
) {
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await server.readCode(user.email));
  await expect(page.getByRole('heading', { name: 'Waiting for a drop' })).toBeVisible();
}

/** The address that the waiting view or the pairing sheet shows, as text and in its parts. */
export async function readPairingAddress(page: Page) {
  const text = await page.getByTestId('pairing-address').last().innerText();
  return { text, ...parsePairingAddress(text)! };
}

export function getTwin(page: Page) {
  return page.getByRole('img', { name: /^3D view of a cylinder/ });
}

/** The ball's height above the bottom of the liquid, as the twin describes it. */
export async function readBallHeightMm(page: Page) {
  const description = await getTwin(page).getAttribute('aria-label');
  return Number(/ball is (-?[\d.]+) mm/.exec(description ?? '')?.[1]);
}

export async function openArchivedRun(page: Page, displayCode: string) {
  await page.getByRole('banner').getByRole('button', { name: 'Open a run' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(displayCode) })
    .click();
  await expect(getTwin(page)).toBeVisible();
}
