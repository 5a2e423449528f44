import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { completeStep, getButton } from '../support/measure';
import { checkAlignment, openRoomCapture, setOwnScale, setRoomAnchor } from '../support/roomCapture';
import { createAccount, openMemberPhone, postRoom } from '../support/rooms';
import { setScenario } from '../support/scenario';

async function expectBlockedCapture(page: Page) {
  await expect(page.getByText('Manual review needed')).toBeVisible();
  await expect(page.getByText(/The lighting has changed/)).toBeVisible();
  await expect(getButton(page, 'Set the scale')).toHaveCount(0);
  await expect(getButton(page, 'Arm')).toHaveCount(0);
}

test('08 Restore review: changed lighting blocks capture until Re-calibrate or host confirmation', async ({
  page,
  server,
}) => {
  const teacher = await createAccount(server, 'Teacher');
  const room = await postRoom(teacher);
  await openMemberPhone(page, server, teacher);
  await setRoomAnchor(page);
  await setScenario(page, { isLightingChanged: true });

  await openRoomCapture(page, room);
  await checkAlignment(page);
  await expectBlockedCapture(page);
  await getButton(page, 'Re-calibrate').click();
  await completeStep(page, 'Tap the base centre');
  await completeStep(page, 'Drag the direction line');
  await completeStep(page, 'Set the scale');
  await expect(getButton(page, 'Arm')).toBeEnabled();

  await openRoomCapture(page, room);
  await checkAlignment(page);
  await expectBlockedCapture(page);
  await getButton(page, 'Confirm as host').click();
  await setOwnScale(page);
  await expect(getButton(page, 'Arm')).toBeEnabled();
});
