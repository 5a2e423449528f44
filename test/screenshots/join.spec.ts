import type { Page } from '@playwright/test';

import { continueWithoutAccount, openTab, signIn } from '@/test/e2e/support/account';
import { getButton } from '@/test/e2e/support/measure';
import {
  createAccount,
  getDialogButton,
  postMembership,
  postRemoval,
  postRoom,
} from '@/test/e2e/support/rooms';
import { setScenario } from '@/test/e2e/support/scenario';

import { test } from './support/fixtures';

async function submitCode(page: Page, code: string, expectedText: string) {
  await page.getByLabel('Join code').fill(code);
  await getButton(page, 'Join').click();
  await page.getByText(expectedText).waitFor();
}

test('joining without an account', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await openTab(page, 'Rooms');
  await page.getByText('Rooms need an account').waitFor();
  await captureScene('rooms-signed-out');

  await getButton(page, 'Join room').click();
  await getButton(page, 'Scan QR code').click();
  await page.getByLabel('QR code text').fill('https://example.com');
  await page.getByLabel('QR code text').press('Enter');
  await captureScene('join-scanning');

  await setScenario(page, { cameraPermission: 'blocked' });
  await getButton(page, 'Stop scanning').click();
  await getButton(page, 'Scan QR code').click();
  await page.getByText('Camera access is off').waitFor();
  await captureScene('join-camera-denied');

  await page.goto('/join?code=K7M4QX&server=https://viscope.teaching-laboratories.physics.example.com');
  await page.getByText('This room is on another server').waitFor();
  await captureScene('join-other-server');
  await getButton(page, 'Sign in to join').click();
  await getDialogButton(page, 'Continue').waitFor();
  await captureScene('join-other-server-confirmation');

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.goto('/join?code=K7M4QX&server=file:///example');
  await page.getByText('This phone does not support AR').waitFor();
  await captureScene('join-invalid-link-no-ar');
});

test('refused codes', async ({ page, server, captureScene }) => {
  const [teacher, student] = [
    await createAccount(server, 'Teacher'),
    await createAccount(server, 'Student 1'),
  ];
  const [closedRoom, formerRoom] = [await postRoom(teacher), await postRoom(teacher)];
  await teacher.client.PATCH('/rooms/{roomId}', {
    params: { path: { roomId: closedRoom.id } },
    body: { state: 'closed' },
  });
  await postMembership(student, formerRoom);
  await postRemoval(teacher, formerRoom.id, student);
  await signIn(page, server, student);
  await getButton(page, 'Join room').click();
  await page.getByLabel('Join code').waitFor();
  await captureScene('join-empty');

  await submitCode(page, 'K7M', 'A join code has 6 letters and digits');
  await captureScene('join-incomplete-code');
  await submitCode(page, 'K7M4Q0', 'No room has this code');
  await captureScene('join-wrong-code');
  await submitCode(page, closedRoom.joinCode, 'Room closed');
  await captureScene('join-closed-room');
  await submitCode(page, formerRoom.joinCode, 'Needs permission');
  await captureScene('join-no-permission');
  await page.context().setOffline(true);
  await submitCode(page, closedRoom.joinCode, 'The server cannot be reached');
  await captureScene('join-offline');
});
