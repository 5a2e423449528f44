import { expect, test } from './support/fixtures';
import {
  armAndPauseDrop,
  calibrateBase,
  fillSetup,
  getButton,
  openSetup,
  recordRun,
  resumeDrop,
  waitForRunDetail,
} from './support/measure';
import { setScenario } from './support/scenario';
import { getStreamingPill, openWorkstationSettings, pairPhone, revokeAddress } from './support/streaming';
import { getTwin, readBallHeightMm } from './support/workstation';

// Replays then open paused. expo-video leaves the rejection of an interrupted play() unhandled.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the workstation shows a fall live while a phone captures', async ({ page, workstation, server }) => {
  await pairPhone(page, workstation, server);
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getStreamingPill(page, 'Streaming')).toBeVisible();
  await expect(workstation.getByRole('img', { name: 'Live video from the phone' })).toBeVisible();

  await armAndPauseDrop(page);
  await expect(workstation.getByText(/^[5-9]\d points$/)).toBeVisible();
  await expect(workstation.getByText('Tracking', { exact: true })).toBeVisible();
  const halfWayHeightMm = await readBallHeightMm(workstation);
  expect(halfWayHeightMm).toBeGreaterThan(50);
  expect(halfWayHeightMm).toBeLessThan(200);

  await resumeDrop(page);
  await waitForRunDetail(page);
  await expect(workstation.getByText('Done', { exact: true })).toBeVisible();
  expect(await readBallHeightMm(workstation)).toBeLessThan(20);
});

test('an unsynced run replays on the workstation with its video', async ({ page, workstation, server }) => {
  await setScenario(page, { detector: 'exactPoints' });
  await pairPhone(page, workstation, server);
  await recordRun(page);

  await getButton(page, 'Send to 3D workstation').click();

  await expect(page.getByText('The run is on the workstation')).toBeVisible();
  await expect(workstation.getByLabel('Playback speed')).toBeVisible();
  await expect(getTwin(workstation)).toBeVisible();
  await expect(workstation.locator('video')).toHaveJSProperty('videoHeight', 1280);
});

test('the phone says "Needs connection" when the workstation is gone', async ({
  page,
  workstation,
  server,
}) => {
  await setScenario(page, { detector: 'exactPoints' });
  await pairPhone(page, workstation, server);
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getStreamingPill(page, 'Streaming')).toBeVisible();

  await workstation.close();

  await expect(getStreamingPill(page, 'Needs connection')).toBeVisible();
  await getButton(page, 'Arm').click();
  await waitForRunDetail(page);
  await getButton(page, 'Send to 3D workstation').click();
  await expect(page.getByText('Needs connection', { exact: true })).toBeVisible();
  await expect(page.getByText(/^The workstation is not open/)).toBeVisible();

  await page.route(`${server.url}/pairing`, (route) => route.abort());
  await page.getByRole('button', { name: /^(Retry|Try again)$/ }).click();
  await expect(page.getByText(/^The workstation cannot be reached/)).toBeVisible();
});

test('a revoked token is refused', async ({ page, workstation, server }) => {
  const address = await pairPhone(page, workstation, server);
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getStreamingPill(page, 'Streaming')).toBeVisible();

  await revokeAddress(workstation);

  await expect(getStreamingPill(page, 'Address revoked')).toBeVisible();
  await page.goto('/');
  await openWorkstationSettings(page);
  await expect(page.getByText('Address revoked', { exact: true })).toBeVisible();

  await getButton(page, 'Remove the address').click();
  await getButton(page, 'Remove').click();
  await page.getByLabel('LAN workstation address').fill(address.text);
  await getButton(page, 'Test and pair').click();
  await expect(page.getByText(/^This address is revoked or mistyped/)).toBeVisible();
  await expect(page.getByText('Paired with')).toHaveCount(0);
});
