import { continueWithoutAccount } from '../support/account';
import { expect, test } from '../support/fixtures';
import { fillSetup, finishCalibration, getButton, openSetup, placeBase } from '../support/measure';
import { setScenario } from '../support/scenario';

test('04 Calibration gate: quality 0.4 disables Arm and shows "Recalibrate base"', async ({ page }) => {
  await continueWithoutAccount(page);
  await openSetup(page);
  await fillSetup(page);
  await placeBase(page);
  await getButton(page, 'Retake').click();
  // A scale set under limited tracking scores 0.4. Tracking then recovers, so only quality blocks Arm.
  await setScenario(page, { trackingState: 'insufficientFeatures' });
  await expect(page.getByText('Show more of the bench')).toBeVisible();
  await getButton(page, 'Freeze the picture').click();
  await finishCalibration(page);
  await setScenario(page, { trackingState: 'normal' });
  await expect(page.getByText('Show more of the bench')).toBeHidden();

  await expect(page.getByText('Quality 0.40')).toBeVisible();
  await expect(page.getByText('Recalibrate base')).toBeVisible();
  await expect(getButton(page, 'Arm')).toBeDisabled();
});
