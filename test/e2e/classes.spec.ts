import { readFile } from 'node:fs/promises';

import { createTestUser, openTab, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, typeSetupValues } from './support/measure';
import {
  createAccount,
  expectRoomScreen,
  getDialogButton,
  getVisibleText,
  postMembership,
  postRun,
} from './support/rooms';
import { chooseMenuItem } from './support/runDetail';

test('a first-time teacher goes from the room form through printed bench rooms to accepted results', async ({
  server,
  page,
}) => {
  await signIn(page, server, createTestUser('Teacher'));
  await openTab(page, 'Rooms');
  await getButton(page, 'Create room').click();
  await getButton(page, 'Create').click();
  await expect(page.getByText('Enter a name')).toHaveCount(3);

  await page.getByLabel('School name').fill('School of Physics');
  await page.getByLabel('Class name').fill('Physics <b>1B</b>');
  await page.getByLabel('Task title').fill('Stokes’ law');
  await page.getByRole('switch', { name: 'Set a due date' }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2031-03-14');
  await page.getByRole('switch', { name: 'Prefill liquid and apparatus' }).click();
  await typeSetupValues(page, { Temperature: '24' });
  await getButton(page, 'Create').click();
  await expectRoomScreen(page);
  const firstRoom = {
    id: page.url().split('/').at(-1),
    joinCode: await page.getByTestId('join-code').innerText(),
  };

  await expect(getButton(page, /Due 14 Mar 2031 · Castor oil, 24/)).toBeVisible();
  await getButton(page, 'Open bench rooms').click();
  await page.getByLabel('Number of rooms').fill('4');
  await getDialogButton(page, 'Open rooms').click();
  await expect(getVisibleText(page, /^Bench \d$/)).toHaveText(
    [1, 2, 3, 4, 5].map((number) => `Bench ${number}`),
  );

  const download = page.waitForEvent('download');
  await getButton(page, 'Print QR codes').click();
  const printedHtml = await readFile(await (await download).path(), 'utf8');
  const printedCodes = [...printedHtml.matchAll(/<strong>(\w{6})</g)].map(([, code]) => code);
  expect(new Set(printedCodes).size).toBe(5);
  expect(printedCodes[0]).toBe(firstRoom.joinCode);
  expect(printedHtml).toContain('Physics &lt;b&gt;1B&lt;/b&gt;');

  const students = await Promise.all([1, 2, 3].map((number) => createAccount(server, `Student ${number}`)));
  await postMembership(students[0], firstRoom);
  await postMembership(students[1], firstRoom);
  await postMembership(students[2], { joinCode: printedCodes[4] });
  await postRun(students[0], { roomId: firstRoom.id });
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page.getByText('2 of 3 submitted')).toBeVisible();
  await expect(getVisibleText(page, /^(Not submitted|Waiting for review|Student \d)/)).toHaveText([
    'Not submitted (1)',
    'Student 3',
    'Waiting for review (2)',
    'Student 1',
    'Student 2',
  ]);

  await getButton(page, /1 run is waiting/).click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Accept').click();
  await getDialogButton(page, 'Accept').click();
  await expect(page.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Accepted (2)')).toBeVisible();

  await page.getByRole('tab', { name: 'Rooms' }).click();
  await chooseMenuItem(page, 'Close my rooms');
  await getDialogButton(page, 'Close rooms').click();
  await expect(getVisibleText(page, 'Closed')).toHaveCount(5);
});

test('an admin builds a school in the hub, appoints a colleague, and edits and deletes a task', async ({
  server,
  page,
}) => {
  const colleague = await createAccount(server, 'Teacher 2');
  await signIn(page, server, createTestUser('Teacher'));
  await openTab(page, 'Rooms');
  await getButton(page, 'Classes and tasks').click();
  for (const [action, name] of [
    ['New school', 'School of Physics'],
    ['New class', 'Physics 1B'],
  ]) {
    await getButton(page, action).click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await getDialogButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }

  await getButton(page, 'Add member').click();
  await page.getByLabel('Email').fill(createTestUser().email);
  await getDialogButton(page, 'Add').click();
  await expect(page.getByRole('alert')).toContainText('No account has this address');
  await page.getByLabel('Email').fill(colleague.email);
  await page.getByRole('switch', { name: 'Admin' }).click();
  await getDialogButton(page, 'Add').click();
  await expect(getButton(page, /Teacher 2.*Admin/)).toBeVisible();

  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').fill('Stokes’ law');
  await getButton(page, 'Save').click();
  await chooseMenuItem(page, 'Edit task');
  await page.getByRole('combobox', { name: 'Leading result' }).selectOption('dragCorrected');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Leading result Exact wall' })).toBeVisible();

  await chooseMenuItem(page, 'Delete task');
  await getDialogButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();
});
