import { expect, type Page } from '@playwright/test';

import { unwrap } from '@/app/services/api/client';
import type { GuestRole, RoomDetail } from '@/types/room';

import { signIn } from './account';
import { createAccount, createRoom } from './classData';
import type { TestServer } from './fixtures';
import { calibrateBase, completeStep, fillSetup, getButton, getCaptureStatus, tapBase } from './measure';

const MATCH_TIMEOUT_MS = 60_000;

/** Signs `page` in as the host of a new room. */
export async function signInAsHost(page: Page, server: TestServer) {
  const account = await createAccount(server, 'Teacher');
  const room = await createRoom(account.client);
  await signIn(page, server, account);
  return { room, client: account.client };
}

/** Signs `page` in as a new user who has joined `room` by its code. */
export async function signInAsGuest(page: Page, server: TestServer, room: RoomDetail, role: GuestRole) {
  const account = await createAccount(server, role === 'observer' ? 'Student 2' : 'Student 1');
  await unwrap(account.client.POST('/rooms/join', { body: { code: room.joinCode, role } }));
  await signIn(page, server, account);
}

/** Reloads the app, so the phone holds no anchor afterwards. */
export async function openRoomCapture(page: Page, room: Pick<RoomDetail, 'id'>) {
  await page.goto(`/capture?roomId=${room.id}`);
}

/** In a room without an anchor; ends on the capture screen, ready to arm. */
export async function setRoomAnchor(page: Page, room: Pick<RoomDetail, 'id'>) {
  await openRoomCapture(page, room);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getButton(page, 'Arm')).toBeEnabled();
}

/** From the first step of a restore to its result. */
export async function checkAlignment(page: Page, viewpoint: 'first' | 'second' = 'first') {
  await completeStep(page, 'Scan the bench');
  await tapBase(page, viewpoint);
  await getButton(page, 'Check alignment').click();
  await expect(page.getByText('Bench pattern', { exact: true })).toBeVisible({ timeout: MATCH_TIMEOUT_MS });
}

/** From an aligned restore result to the capture screen. */
export async function setOwnScale(page: Page) {
  await getButton(page, 'Set the scale').click();
  await completeStep(page, 'Set the scale');
  await expect(getCaptureStatus(page)).toHaveText('Idle');
}
