import { continueWithoutAccount } from '@/test/e2e/support/account';
import {
  calibrateBase,
  fillSetup,
  getButton,
  openSetup,
  recordRun,
  recordUntrackedDrop,
} from '@/test/e2e/support/measure';
import { chooseMenuItem, setManualTimingMarks } from '@/test/e2e/support/runDetail';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test('run detail', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await recordRun(page);
  await expect(page.getByText(/^Steady window/)).toBeVisible();
  await captureScene('run-velocity');

  await getButton(page, 'Choose a window').click();
  await page.getByRole('textbox', { name: 'Window end' }).fill('0.25');
  await getButton(page, 'Save').click();
  await expect(page.getByText('The window needs at least 10 points')).toBeVisible();
  await captureScene('run-window');
  await page.getByRole('textbox', { name: 'Window end' }).fill('3');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Reset')).toBeVisible();

  await page.getByRole('tab', { name: 'Position' }).click();
  await page.getByRole('img', { name: /^Height/ }).click();
  await captureScene('run-position');
  await page.getByRole('tab', { name: 'Video' }).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await captureScene('run-video');
  await page.getByRole('tab', { name: '3D' }).click();
  await expect(page.locator('canvas').filter({ visible: true })).toBeVisible();
  await captureScene('run-3d');
  await page.getByRole('tab', { name: 'Velocity' }).click();

  await chooseMenuItem(page, 'Correct parameters');
  await page.getByRole('textbox', { name: 'Ball diameter' }).fill('9');
  await captureScene('run-edit');
  await getButton(page, 'Save').click();
  await expect(page.getByText('4.5 → 9 mm')).toBeVisible();
  await captureScene('run-warnings');

  await getButton(page, 'Reject').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Measure the ball again with the micrometer.');
  await captureScene('run-reject');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Why it was rejected')).toBeVisible();
  await page.getByTestId('viscosity').scrollIntoViewIfNeeded();
  await captureScene('run-rejected');
  await getButton(page, 'More actions').click();
  await captureScene('run-menu');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this run?')).toBeVisible();
  await captureScene('run-delete');

  await page.goto('/runs/00000000-0000-4000-8000-000000000000');
  await expect(page.getByRole('heading')).toHaveCount(2);
  await captureScene('run-missing');
  await page.goto('/unknown');
  await expect(page.getByText('This page does not exist')).toBeVisible();
  await captureScene('not-found');
});

test('manual timing', async ({ page, captureScene }) => {
  await setScenario(page, { detector: 'noBall' });
  await continueWithoutAccount(page);
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await recordUntrackedDrop(page);
  await expect(page.getByText('Insufficient steady data')).toBeVisible();
  await captureScene('run-insufficient');

  await getButton(page, 'Time it from the video').click();
  await page.waitForFunction(() => [...document.querySelectorAll('video')].at(-1)?.readyState >= 2);
  await captureScene('run-manual-timing-empty');
  await getButton(page, 'The ball is on the line').dblclick();
  await expect(page.getByText('The ball must pass the lower mark')).toBeVisible();
  await captureScene('run-manual-timing-invalid');
  await page.getByRole('tab', { name: '1. Upper mark' }).click();
  await setManualTimingMarks(page);
  await captureScene('run-manual-timing');
  await getButton(page, /^Use this timing/).click();
  await expect(page.getByText('Manual timing')).toBeVisible();
  await captureScene('run-manual');
});
