import type { Page } from '@playwright/test';

import { saveSimulation } from '@/app/features/library/presetThunks';
import { addSampleRuns } from '@/dev/preview/sampleRuns';
import { continueWithoutAccount, createTestUser, openTab } from '@/test/e2e/support/account';
import { confirmDialog, getRunRows, returnToHome } from '@/test/e2e/support/archive';
import { getButton, recordRun } from '@/test/e2e/support/measure';
import { openWithStorageOf } from '@/test/e2e/support/phoneStorage';
import { getVisibleText } from '@/test/e2e/support/rooms';
import { signInTestPhone } from '@/test/e2e/support/sampleData';
import { setScenario } from '@/test/e2e/support/scenario';
import { createConditions } from '@/test/fakes/falls';
import { createRoomWithParticipant } from '@/test/support/testRoom';

import { expect, test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

const LONG_NAME = 'Student 1 of the second-year fluid mechanics laboratory course';
const LONG_LIQUID_NAME = 'Glycerol and distilled water, mixed for the afternoon laboratory group';

function openSimulations(page: Page) {
  return page.getByRole('tab', { name: 'Simulations' }).click();
}

test('an empty library', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.getByText('No experiments yet').waitFor();
  await captureScene('home-empty');
  await openTab(page, 'Archive');
  await page.getByText('No runs yet').waitFor();
  await captureScene('archive-empty');
  await openSimulations(page);
  await page.getByText('No saved simulations').waitFor();
  await captureScene('archive-simulations-empty');

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.goto('/');
  await page.getByText(/need a phone with AR/).waitFor();
  await captureScene('home-no-ar');
});

for (const { state, fault, name } of [
  { state: 'loading', fault: 'hang', name: 'Loading' },
  { state: 'error', fault: 'fail', name: 'Try again' },
] as const) {
  test(`the library’s ${state} state`, async ({ page, captureScene }) => {
    const indicator = page.getByRole(state === 'loading' ? 'progressbar' : 'button', { name });
    await continueWithoutAccount(page);
    await breakStorageReads(page, 'profiles/local/', fault);
    await indicator.waitFor();
    await captureScene(`home-${state}`);
    await openTab(page, 'Archive');
    await indicator.waitFor();
    await captureScene(`archive-${state}`);
    await openSimulations(page);
    await indicator.waitFor();
    await captureScene(`archive-simulations-${state}`);
  });
}

test('a filled library', async ({ page, server, captureScene }) => {
  const phone = await signInTestPhone(server, createTestUser());
  await createRoomWithParticipant(await signInTestPhone(server, createTestUser('Teacher')), phone);
  await phone.dispatch(addSampleRuns());
  await phone.setNetwork('wifi');
  await openWithStorageOf(page, phone);
  await getButton(page, /Bench 4/).waitFor();
  await captureScene('home-filled');

  await openTab(page, 'Archive');
  await expect(getRunRows(page)).toHaveCount(12);
  await captureScene('archive-filled');
  await getButton(page, 'Newest').click();
  await captureScene('archive-sort');
  await confirmDialog(page, 'Close');
  await getButton(page, 'Filter').click();
  await page.getByRole('dialog').getByLabel('Date').selectOption('custom');
  await captureScene('archive-filter');
  await confirmDialog(page, 'Done');
  await page.getByLabel('Search runs').fill('honey');
  await page.getByText('No matching runs').waitFor();
  await captureScene('archive-no-matches');
  await getButton(page, 'Show all runs').click();

  await getButton(page, 'Select').click();
  await page
    .getByRole('checkbox', { name: /Castor oil/ })
    .first()
    .click();
  await captureScene('archive-selection');
  await openSimulations(page);
  await getButton(page, /^Delete Glycerol/).waitFor();
  await captureScene('archive-simulations-filled');
  await getButton(page, /^Delete Glycerol/).click();
  await captureScene('archive-simulations-delete');
});

test('Home after a drop', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await recordRun(page);
  await returnToHome(page);
  await getButton(page, /Drop another/).waitFor();
  await captureScene('home-repeat-drop');
});

test('long names and no connection', async ({ page, server, captureScene }) => {
  const { params, liquid } = createConditions({ liquidId: null });
  const conditions = { params, liquid: { ...liquid, name: LONG_LIQUID_NAME } };
  const host = await signInTestPhone(server, createTestUser('Teacher'));
  const student = await signInTestPhone(server, createTestUser(LONG_NAME));
  await student.recordRun({ run: { ...conditions, roomId: await createRoomWithParticipant(host, student) } });
  await student.setNetwork('wifi');
  await host.recordRun({ run: conditions });
  await host.dispatch(saveSimulation({ ...conditions, resultSummary: { vTerminal: 0.049, re: 0.22 } }));
  await host.setNetwork('wifi');
  await openWithStorageOf(page, host);
  await getButton(page, /Bench 4/).waitFor();
  await captureScene('home-long-names');

  await openTab(page, 'Archive');
  await page.getByRole('checkbox', { name: 'Everyone’s' }).click();
  await expect(getRunRows(page)).toHaveCount(2);
  await captureScene('archive-long-names');
  await page.context().setOffline(true);
  await page.getByLabel('Search runs').fill('distilled');
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('archive-offline');
  await openSimulations(page);
  await captureScene('archive-simulations-long-names');
  await openTab(page, 'Home');
  await captureScene('home-offline');
});
