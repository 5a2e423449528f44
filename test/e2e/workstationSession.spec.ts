import { createAccount, createRoom } from './support/classData';
import { expect, test, type TestServer } from './support/fixtures';
import { readPairingAddress, signInToWorkstation } from './support/workstation';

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
  const room = await createRoom(teacher.client);
  await signInToWorkstation(workstation, server);

  await workstation.getByRole('banner').getByRole('button', { name: 'Follow a room' }).click();
  await workstation.getByLabel('Join code of another room').fill(room.joinCode);
  await workstation.getByRole('button', { name: 'Join as observer' }).click();

  await expect(workstation.getByText(/^Following Bench 4/)).toBeVisible();
  const { data } = await teacher.client.GET('/rooms/{roomId}', { params: { path: { roomId: room.id } } });
  expect(data.members.map(({ role }) => role).sort()).toEqual(['host', 'observer']);
  expect(data.hasFrameSubscriber).toBe(true);
});

test('the F key enters full screen', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);

  await workstation.keyboard.press('f');

  await expect.poll(() => workstation.evaluate(() => document.fullscreenElement !== null)).toBe(true);
});
