import { createClassWithRuns, uploadClipRunWithVideo } from '@/test/e2e/support/classData';
import { streamHalfOfFall } from '@/test/e2e/support/scriptedPhone';
import {
  getTwin,
  openArchivedRun,
  readPairingAddress,
  signInToWorkstation,
} from '@/test/e2e/support/workstation';

import { expect, test } from './support/fixtures';

test('workstation', async ({ workstation, server, captureScene }) => {
  const { teacher } = await createClassWithRuns(server, 5);
  await uploadClipRunWithVideo(teacher.client, 'C0DE');
  const header = workstation.getByRole('banner');
  await expect(workstation.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await captureScene('workstation-sign-in', workstation);

  await signInToWorkstation(workstation, server, teacher);
  await expect(workstation.getByTestId('pairing-address')).toBeVisible();
  await captureScene('workstation-waiting', workstation);

  await streamHalfOfFall(workstation, await readPairingAddress(workstation));
  await expect(workstation.getByRole('group', { name: /^Second phone agrees/ })).toBeVisible();
  await captureScene('workstation-live', workstation);

  await header.getByRole('button', { name: 'Follow a room' }).click();
  await expect(workstation.getByRole('checkbox', { name: /Bench 4/ })).toBeVisible();
  await captureScene('workstation-follow-room', workstation);
  await workstation.getByRole('button', { name: 'Close' }).click();

  await header.getByRole('button', { name: 'Open a run' }).click();
  await expect(workstation.getByRole('button', { name: /C0DE/ })).toBeVisible();
  await captureScene('workstation-archive', workstation);
  await workstation.getByRole('button', { name: 'Close' }).click();

  await openArchivedRun(workstation, 'C0DE');
  await getTwin(workstation).click();
  await workstation.keyboard.press('Home');
  await workstation.keyboard.press('ArrowRight');
  for (let stepIndex = 0; stepIndex < 7; stepIndex += 1) await workstation.keyboard.press('Shift+ArrowRight');
  await captureScene('workstation-replay', workstation);

  await workstation.getByRole('tab', { name: 'Compare' }).click();
  await expect(workstation.getByRole('table')).toBeVisible();
  await captureScene('workstation-compare', workstation);

  await workstation.getByRole('tab', { name: 'Class results' }).click();
  await expect(workstation.getByRole('button', { name: 'Export CSV' })).toBeVisible();
  await captureScene('workstation-class-results', workstation);
});
