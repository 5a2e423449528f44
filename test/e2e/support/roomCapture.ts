import { expect, type Page } from '@playwright/test';

import type { RoomDetail } from '@/types/room';

import { calibrateBase, completeStep, fillSetup, getButton, getCaptureStatus, tapBase } from './measure';

const MATCH_TIMEOUT_MS = 60_000;

/** Reloads the app, so the phone holds no anchor afterwards. */
export async function openRoomCapture(page: Page, room: Pick<RoomDetail, 'id'>) {
  await page.goto(`/capture?roomId=${room.id}`);
}

/** From the screen of a room without an anchor; ends on the capture screen, ready to arm. */
export async function setRoomAnchor(page: Page) {
  await getButton(page, 'Open capture').click();
  await expect(page.getByRole('heading', { name: 'Set up the run' })).toBeVisible();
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
