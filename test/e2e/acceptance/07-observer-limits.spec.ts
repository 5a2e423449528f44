import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/measure';
import {
  checkAlignment,
  openRoomCapture,
  setOwnScale,
  setRoomAnchor,
  signInAsGuest,
  signInAsHost,
} from '../support/roomCapture';

async function expectNoRecordingControls(page: Page) {
  await expect(getButton(page, 'Arm')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /calibrate/i })).toHaveCount(0);
}

test('07 Observer limits: Arm and Calibrate are hidden in Capture', async ({
  page: observer,
  openPhone,
  server,
}) => {
  const host = await openPhone();
  const { room } = await signInAsHost(host, server);
  await setRoomAnchor(host, room);
  await expect(host.getByRole('button', { name: /Calibrate/ })).toBeVisible();

  await signInAsGuest(observer, server, room, 'observer');
  await openRoomCapture(observer, room);
  await expect(observer.getByText('Waiting for the next drop')).toBeVisible();
  await expectNoRecordingControls(observer);

  await getButton(observer, 'Follow with the camera').click();
  await checkAlignment(observer);
  await setOwnScale(observer);
  await expectNoRecordingControls(observer);
});
