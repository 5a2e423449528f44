import { continueWithoutAccount } from './support/account';
import { expect, test, type TestServer } from './support/fixtures';
import { createAccount, postRoom } from './support/rooms';
import { openWorkstationSettings, revokeAddress, scanAddress } from './support/streaming';
import {
  enterNetworkAddress,
  LAN_HOSTNAME,
  openOverLan,
  readPairingAddress,
  routeLanHost,
  signInToWorkstation,
} from './support/workstation';

async function getPairingStatusCode(server: TestServer, pairingToken: string) {
  const response = await fetch(`${server.url}/pairing`, {
    headers: { Authorization: `Bearer ${pairingToken}` },
  });
  return response.status;
}

test('the address survives a reload, and stops working at sign-out', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);
  const { text, pairingToken } = await readPairingAddress(workstation);
  await workstation.reload();
  await expect(workstation.getByTestId('pairing-address')).toHaveText(text);
  expect(await getPairingStatusCode(server, pairingToken)).toBe(200);

  await workstation.getByRole('button', { name: 'Menu' }).click();
  await workstation.getByRole('button', { name: 'Sign out' }).click();
  await workstation
    .getByRole('dialog', { name: /^Sign out of/ })
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(workstation.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await getPairingStatusCode(server, pairingToken)).toBe(401);
});

test('a join code makes the workstation follow a room as an observer', async ({ workstation, server }) => {
  const teacher = await createAccount(server, 'Teacher');
  const room = await postRoom(teacher);
  await signInToWorkstation(workstation, server);

  await workstation.getByRole('banner').getByRole('button', { name: 'Follow a room' }).click();
  await workstation.getByLabel('Join code of another room').fill(room.joinCode);
  await workstation.getByRole('button', { name: 'Join as observer' }).click();

  await expect(workstation.getByText(/^Following Bench 1/)).toBeVisible();
  const { data } = await teacher.client.GET('/rooms/{roomId}', { params: { path: { roomId: room.id } } });
  expect(data.members.map(({ role }) => role).sort()).toEqual(['host', 'observer']);
  expect(data.hasFrameSubscriber).toBe(true);
});

test('the F key enters full screen', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);

  await workstation.keyboard.press('f');

  await expect.poll(() => workstation.evaluate(() => document.fullscreenElement !== null)).toBe(true);
});

test('sign-in is refused over plain HTTP on the lab’s network', async ({ workstation, server }) => {
  await openOverLan(workstation, server);

  await expect(workstation.getByText('Signing in here needs HTTPS')).toBeVisible();
  await expect(
    workstation.getByText(`http://localhost:${new URL(server.url).port}/workstation/`),
  ).toBeVisible();
  await expect(workstation.getByLabel('Email', { exact: true })).toHaveCount(0);
});

test('tokens that a plain-HTTP page has stored are erased without being sent', async ({
  workstation,
  server,
}) => {
  await signInToWorkstation(workstation, server);
  const storedText = await workstation.evaluate(() => JSON.stringify(localStorage));
  await openOverLan(workstation, server);
  const lanText = storedText.replaceAll(server.url, new URL(workstation.url()).origin);
  await workstation.evaluate((text) => void Object.assign(localStorage, JSON.parse(text)), lanText);
  const authorizedUrls: string[] = [];
  workstation.on(
    'request',
    (request) => request.headers().authorization && authorizedUrls.push(request.url()),
  );

  await workstation.reload();

  await expect(workstation.getByText('Signing in here needs HTTPS')).toBeVisible();
  expect(await workstation.evaluate(() => JSON.stringify(localStorage))).not.toContain('refreshToken');
  expect(authorizedUrls).toEqual([]);
});

test('a phone pairs over plain HTTP with a workstation that is open on the server’s PC', async ({
  page,
  workstation,
  server,
}) => {
  await signInToWorkstation(workstation, server);
  await enterNetworkAddress(workstation, LAN_HOSTNAME);
  await expect(workstation.getByRole('img', { name: /^QR code/ })).toBeVisible();
  const address = await readPairingAddress(workstation);
  expect(address.serverUrl).toBe(await routeLanHost(page, server));
  await continueWithoutAccount(page);
  await openWorkstationSettings(page);

  await scanAddress(page, address.text);

  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('an address that another window has revoked is no longer shown', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);
  await readPairingAddress(workstation);
  const otherWindow = await workstation.context().newPage();
  await otherWindow.goto(workstation.url());

  await revokeAddress(otherWindow);

  await expect(workstation.getByText('This address no longer works')).toBeVisible();
  await expect(workstation.getByTestId('pairing-address')).toHaveCount(0);
});
