import tripodClip from '@/dev/clips/castor-second-view.clip.json';
import { openTab, continueWithoutAccount } from '@/test/e2e/support/account';
import { calibrateBase, fillSetup, getButton, openSetup, recordDrop } from '@/test/e2e/support/measure';
import { setScenario } from '@/test/e2e/support/scenario';
import { getStreamingPill, openWorkstationSettings, scanAddress } from '@/test/e2e/support/streaming';
import { analyseVideo, chooseVideo, enterClipSetup } from '@/test/e2e/support/videoAnalysis';
import { readPairingAddress, signInToWorkstation } from '@/test/e2e/support/workstation';

import { expect, test } from './support/fixtures';

test('streaming', async ({ page, workstation, server, captureScene }) => {
  await setScenario(page, { detector: 'exactPoints' });
  await signInToWorkstation(workstation, server);
  await continueWithoutAccount(page);
  await openWorkstationSettings(page);
  await expect(getButton(page, 'Test and pair')).toBeVisible();
  await captureScene('streaming-not-paired');

  await scanAddress(page, (await readPairingAddress(workstation)).text);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await captureScene('streaming-paired');

  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getStreamingPill(page, 'Streaming')).toBeVisible();
  await workstation.close();
  await expect(getStreamingPill(page, 'Needs connection')).toBeVisible();
  await captureScene('streaming-capture');

  await recordDrop(page);
  await getButton(page, 'Send to 3D workstation').click();
  await page.getByText(/^The workstation is not open/).scrollIntoViewIfNeeded();
  await captureScene('streaming-needs-connection');
});

test('video analysis', async ({ workstation, server, captureScene }) => {
  await signInToWorkstation(workstation, server);
  await workstation.getByRole('tab', { name: 'Video file' }).click();
  await captureScene('workstation-video-empty', workstation);

  await chooseVideo(workstation, 'dev/clips/castor-second-view.mp4');
  await expect(workstation.getByRole('img', { name: 'Video frame' })).toBeVisible();
  await captureScene('workstation-video-marking', workstation);

  await enterClipSetup(workstation, tripodClip);
  await analyseVideo(workstation);
  await expect(getButton(workstation, 'Save to the archive')).toBeVisible();
  await captureScene('workstation-video-result', workstation);
});
