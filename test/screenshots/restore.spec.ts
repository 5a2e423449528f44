import { completeStep, getButton } from '@/test/e2e/support/measure';
import { checkAlignment, openRoomCapture, setRoomAnchor } from '@/test/e2e/support/roomCapture';
import { openMemberPhone, postClassroom } from '@/test/e2e/support/rooms';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test('restore', async ({ page, openPhone, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  const host = await openMemberPhone(await openPhone(), server, accounts.host);
  await setRoomAnchor(host);

  await openMemberPhone(page, server, accounts.observer);
  await openRoomCapture(page, room);
  await setScenario(page, { viewpoint: 'second' });
  await getButton(page, 'Follow with the camera').click();
  await checkAlignment(page, 'second');
  await captureScene('restore-exact');

  await setScenario(page, { isLightingChanged: true });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Check alignment').click();
  await expect(page.getByText('Manual review needed')).toBeVisible({ timeout: 60_000 });
  await captureScene('restore-review');
  await getButton(page, 'Re-calibrate').click();
  await completeStep(page, 'Tap the base centre');
  await captureScene('restore-manual');
});
