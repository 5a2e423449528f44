import { readdir } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getHomeHeading } from './account';
import type { TestServer } from './fixtures';
import { getButton } from './measure';

/** The run rows of the visible screen. */
export function getRunRows(page: Page) {
  return page.getByRole('button', { name: /°C.*(Recorded|Analysed|Accepted|Rejected)$/ });
}

export async function returnToHome(page: Page) {
  await getButton(page, 'Back').click();
  await expect(getHomeHeading(page)).toBeVisible();
}

export async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** The server's stored files whose path contains the media key `key`. */
export async function listMediaFiles(server: TestServer, key: string) {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && `${entry.parentPath}/${entry.name}`.includes(key));
}

/** Reads a run from the server as its owner. */
export async function fetchServerRun(server: TestServer, token: string, runId: string) {
  const response = await fetch(`${server.url}/runs/${runId}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return { status: response.status, run: await response.json() };
}

/** The files that the preview's `FileStore` holds for a run. */
export function listPhoneFiles(page: Page, runId: string) {
  return page.evaluate(async (id) => {
    const cacheList = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = (await Promise.all(cacheList.map((cache) => cache.keys()))).flat();
    return requests.map((request) => request.url).filter((url) => url.includes(id));
  }, runId);
}
