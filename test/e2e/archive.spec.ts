import { createRoomWithParticipant } from '@/test/support/testRoom';

import { createTestUser, openTab, signIn } from './support/account';
import { confirmDialog, getRunRows } from './support/archive';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import { createUserWithSampleRuns, signInTestPhone } from './support/sampleData';

test('the archive searches, filters and sorts offline', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server));
  await openTab(page, 'Archive');
  const rows = getRunRows(page);
  await expect(rows).toHaveCount(12);
  await page.context().setOffline(true);

  await page.getByLabel('Search runs').fill('castor BUBBLE');
  await expect(rows).toHaveText([/Rejected/]);
  await page.getByLabel('Search runs').fill('honey');
  await getButton(page, 'Show all runs').click();

  await getButton(page, 'Filter').click();
  await page.getByRole('dialog').getByLabel('Liquid').selectOption({ label: 'Glycerol' });
  await page.getByRole('dialog').getByLabel('State').selectOption({ label: 'Analysed' });
  await confirmDialog(page, 'Done');
  await getButton(page, 'Newest').click();
  await page.getByRole('checkbox', { name: 'Lowest viscosity' }).click();

  await expect(rows).toHaveText([/35\s°C/, /30\s°C/, /20\s°C/, /15\s°C/]);
});

test('the archive loads further pages while it is scrolled', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server, 36));
  await openTab(page, 'Archive');
  await getButton(page, 'Newest').click();
  await page.getByRole('checkbox', { name: 'Highest viscosity' }).click();

  // Runs without a result sort last, which puts them on the second page.
  await expect(async () => {
    await getRunRows(page).last().scrollIntoViewIfNeeded();
    await expect(getRunRows(page).filter({ hasText: 'No result' })).toHaveCount(3, { timeout: 1000 });
  }).toPass();
});

test('selected runs open as a series', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server, 2));
  await openTab(page, 'Archive');
  await getButton(page, 'Select').click();
  const rows = page.getByRole('checkbox', { name: /Castor oil/ });
  await rows.first().click();
  await expect(getButton(page, 'Analyse as a series')).toBeDisabled();
  await rows.last().click();

  await getButton(page, 'Analyse 2 runs as a series').click();

  await expect(page).toHaveURL(/\/series\?runIds=[\w-]+(,|%2C)[\w-]+$/);
});

test('a simulation is deleted from the archive after confirmation', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server, 0));
  await getButton(page, 'See all').click();

  await getButton(page, /^Delete Glycerol/).click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No saved simulations')).toBeVisible();
});

test('a host finds the class’s runs in the archive, also after going offline', async ({ page, server }) => {
  const teacher = createTestUser('Teacher');
  const [host, student] = [
    await signInTestPhone(server, teacher),
    await signInTestPhone(server, createTestUser()),
  ];
  await student.recordRun({ run: { roomId: await createRoomWithParticipant(host, student) } });
  await student.setNetwork('wifi');
  await signIn(page, server, teacher);
  await openTab(page, 'Archive');
  await expect(page.getByText('No runs yet')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Everyone’s' }).click();
  await expect(getRunRows(page)).toHaveText([/Student 1/]);

  await page.context().setOffline(true);
  await page.getByLabel('Search runs').fill('bench 4');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(getRunRows(page)).toHaveText([/Student 1/]);
});
