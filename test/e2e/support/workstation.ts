import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { parsePairingAddress } from '@/utils/formats/pairingAddress';

import { createTestUser, type TestUser } from './account';
import type { TestServer } from './fixtures';

export const LAN_HOSTNAME = 'lab-pc.local';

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
  await openSheet(page, 'Open a run');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(displayCode) })
    .click();
  await expect(getTwin(page)).toBeVisible();
}

export function selectView(page: Page, name: string) {
  return page.getByRole('banner').getByRole('tab', { name }).click();
}

/** `name` is the label of the sheet's button in the header. */
export function openSheet(page: Page, name: string) {
  return page.getByRole('banner').getByRole('button', { name }).click();
}

export function closeSheet(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
}

export async function enterNetworkAddress(page: Page, address: string) {
  await page.getByLabel('This PC’s network address').fill(address);
  await page.getByLabel('This PC’s network address').blur();
}

/** Answers `page`'s requests to a plain-HTTP LAN name from `server`. Returns the server's URL under that name. */
export async function routeLanHost(page: Page, server: TestServer) {
  const lanUrl = `http://${LAN_HOSTNAME}:${new URL(server.url).port}`;
  await page.route(`${lanUrl}/**`, async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(lanUrl, server.url) }),
    }),
  );
  return lanUrl;
}

/** Opens the workstation as another PC of the lab would. */
export async function openOverLan(page: Page, server: TestServer) {
  await page.goto(`${await routeLanHost(page, server)}/workstation/`);
}

/** Reloads `page`. The returned function closes its sockets, and every later one. */
export async function interceptSockets(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isOnline = true;
  await page.routeWebSocket('**/realtime', async (socket) => {
    if (isOnline) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  await page.reload();
  return async () => {
    isOnline = false;
    await Promise.all(sockets.map((socket) => socket.close()));
  };
}

/** Reloads `page` as a browser whose graphics acceleration is turned off. */
export async function disableWebGl(page: Page) {
  await page.addInitScript(`
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    };`);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Waiting for a drop' })).toBeVisible();
}
