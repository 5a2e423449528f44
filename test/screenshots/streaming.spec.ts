import { openTab, continueWithoutAccount } from '@/test/e2e/support/account';
import { calibrateBase, fillSetup, getButton, openSetup, recordDrop } from '@/test/e2e/support/measure';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import { setScenario } from '@/test/e2e/support/scenario';
import { getStreamingPill, openWorkstationSettings, scanAddress } from '@/test/e2e/support/streaming';
import { openSheet, readPairingAddress, signInToWorkstation } from '@/test/e2e/support/workstation';

import { expect, test } from './support/fixtures';

const LONG_SERVER_URL = 'https://viscope.fluids-laboratory.school-of-physics.example.com:8443';

test('pairing', async ({ page, captureScene }) => {
  await setScenario(page, { cameraPermission: 'denied' });
  await continueWithoutAccount(page);
  await openWorkstationSettings(page);
  await expect(getButton(page, 'Test and pair')).toBeVisible();
  await captureScene('pairing-empty');

  await getButton(page, 'Scan QR code').click();
  const restorePairing = await breakRequests(page, /^\/pairing$/, 'offline');
  await page.getByLabel('LAN workstation address').fill(`${LONG_SERVER_URL}/#pair=token`);
  await getButton(page, 'Test and pair').click();
  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  await captureScene('pairing-no-camera-offline');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/pairing', (route) =>
    route.fulfill({ headers, json: { isWorkstationConnected: false } }),
  );
  restorePairing();
  await getButton(page, 'Test and pair').click();
  await expect(page.getByText(/^The workstation is not open/)).toBeVisible();
  await captureScene('pairing-closed-long-name');

  const releasePairing = await breakRequests(page, /^\/pairing$/, 'hang');
  await getButton(page, 'Test the connection').click();
  await captureScene('pairing-loading');
  releasePairing();

  await page.route('**/pairing', (route) => route.fulfill({ headers, status: 401, json: {} }));
  await getButton(page, 'Test the connection').click();
  await expect(page.getByText('Address revoked')).toBeVisible();
  await captureScene('pairing-revoked');
});

test('streaming', async ({ page, workstation, server, captureScene }) => {
  await setScenario(page, { detector: 'exactPoints' });
  await signInToWorkstation(workstation, server);
  await continueWithoutAccount(page);
  await openWorkstationSettings(page);
  await scanAddress(page, (await readPairingAddress(workstation)).text);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await captureScene('pairing-connected');

  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await expect(getStreamingPill(page, 'Streaming')).toBeVisible();
  const workstationUrl = workstation.url();
  await workstation.goto('about:blank');
  await expect(getStreamingPill(page, 'Needs connection')).toBeVisible();
  await captureScene('streaming-capture-offline');

  await recordDrop(page);
  await getButton(page, 'Send to 3D workstation').click();
  await page.getByText(/^The workstation is not open/).scrollIntoViewIfNeeded();
  await captureScene('streaming-send-offline');

  await workstation.goto(workstationUrl);
  const releaseBatches = await breakRequests(page, /^\/pairing\/replays\/.*\/batches/, 'hang');
  await expect(async () => {
    await getButton(page, /^(Retry|Try again)$/).click();
    await expect(page.getByRole('progressbar', { name: 'Sending the run…' })).not.toHaveAttribute(
      'aria-valuenow',
      '0',
      { timeout: 5000 },
    );
  }).toPass();
  await captureScene('streaming-send-progress');

  releaseBatches();
  await expect(workstation.getByLabel('Playback speed')).toBeVisible();
  await openSheet(workstation, 'Open a run');
  await expect(workstation.getByText('Sent from phones')).toBeVisible();
  await captureScene('workstation-archive-sent-runs', workstation);
});
