import { armAndPauseDrop, getButton, getCaptureStatus } from '@/test/e2e/support/measure';
import { checkAlignment, openRoomCapture, setRoomAnchor } from '@/test/e2e/support/roomCapture';
import { getVisibleText, openMemberPhone, postClassroom } from '@/test/e2e/support/rooms';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test('room capture', async ({ page, openPhone, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  const host = await openMemberPhone(await openPhone(), server, accounts.host);
  await setRoomAnchor(host);
  await host.context().setOffline(true);
  await expect(getVisibleText(host, 'Reconnecting')).toBeVisible();
  await captureScene('capture-reconnecting', host);
  await host.context().setOffline(false);

  await openMemberPhone(page, server, accounts.observer);
  await openRoomCapture(page, room);
  await expect(page.getByText('Waiting for the next drop')).toBeVisible();
  await captureScene('watch-empty');

  await setScenario(page, { viewpoint: 'second' });
  await getButton(page, 'Follow with the camera').click();
  await checkAlignment(page, 'second');

  await armAndPauseDrop(host);
  await expect(page.getByText(/^[5-9]\d points$/)).toBeVisible({ timeout: 60_000 });
  await captureScene('capture-following');
  await openRoomCapture(page, room);
  await expect(getCaptureStatus(page)).toHaveText('Tracking');
  await captureScene('watch-live');
});
