import { randomUUID } from 'node:crypto';

import { createTestUser, signIn } from '@/test/e2e/support/account';
import { getButton } from '@/test/e2e/support/measure';
import { getDialogButton, getMenuItem, getVisibleText, postClassroom } from '@/test/e2e/support/rooms';
import { chooseMenuItem } from '@/test/e2e/support/runDetail';

import { postActiveClassroom, selectTab, TASK } from './support/classroom';
import { captureConfirmation } from './support/dialogs';
import { test } from './support/fixtures';

test('an empty hub', async ({ page, server, captureScene }) => {
  await signIn(page, server, createTestUser('Teacher'));
  await page.goto('/manage');
  await page.getByText('No classes yet').waitFor();
  await captureScene('manage-empty');

  await getButton(page, 'New school').click();
  await page.getByLabel('Name', { exact: true }).fill('School of Physics');
  await captureScene('organization-form');
  await getDialogButton(page, 'Save').click();
  await getVisibleText(page, 'No classes yet').waitFor();
  await captureScene('school-empty');
  await chooseMenuItem(page, 'Delete school');
  await captureConfirmation(page, captureScene, 'school-deletion');

  await getButton(page, 'New class').click();
  await page.getByLabel('Name', { exact: true }).fill('Physics 1B');
  await getDialogButton(page, 'Save').click();
  await getVisibleText(page, 'No tasks yet').waitFor();
  await captureScene('class-empty');
  await chooseMenuItem(page, 'Delete class');
  await captureConfirmation(page, captureScene, 'class-deletion');

  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').waitFor();
  await captureScene('task-form-empty');
  await page.getByLabel('Task title').fill('Stokes’ law');
  await page.route(`${server.url}/tasks`, (route) => route.fulfill({ status: 500 }));
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Server problem').waitFor();
  await captureScene('task-form-save-failed');
  await page.unrouteAll();

  await getButton(page, 'Save').click();
  await page.getByText('No rooms yet').waitFor();
  await captureScene('task-rooms-empty');
  await selectTab(page, 'Students');
  await captureScene('task-students-empty');
  await selectTab(page, 'Results');
  await page.getByText('No runs yet').waitFor();
  await captureScene('task-results-empty');
  await chooseMenuItem(page, 'Delete task');
  await captureConfirmation(page, captureScene, 'task-deletion');
});

test('an admin’s hub', async ({ page, server, captureScene }) => {
  const { accounts } = await postActiveClassroom(server);
  await signIn(page, server, accounts.host);
  await page.goto('/manage');
  await getButton(page, /Physics 1B Class/).waitFor();
  await captureScene('manage');
  await getButton(page, /School of Physics/).click();
  await getButton(page, 'New class').waitFor();
  await captureScene('school');
  await getButton(page, /Physics 1B Class/).click();
  await getButton(page, /Stokes’ law/).waitFor();
  await captureScene('class');

  await getButton(page, 'More actions').click();
  await captureScene('class-menu');
  await getDialogButton(page, 'Close').click();
  await getButton(page, /Student 1/).click();
  await captureScene('class-member-menu');
  await getMenuItem(page, 'Make admin').click();
  await getDialogButton(page, 'Cancel').waitFor();
  await captureScene('class-member-promotion');
  await getDialogButton(page, 'Make admin').click();
  await getButton(page, /Student 1.*Admin/).click();
  await getMenuItem(page, 'Revoke admin rights').click();
  await getDialogButton(page, 'Cancel').waitFor();
  await captureScene('class-member-demotion');
  await getDialogButton(page, 'Revoke admin rights').click();
  await getButton(page, /Student 1.*Admin/).waitFor({ state: 'hidden' });
  await getButton(page, /Student 1/).click();
  await getMenuItem(page, 'Remove').click();
  await captureConfirmation(page, captureScene, 'class-member-removal');
  await getButton(page, 'Add member').click();
  await page.getByLabel('Email').fill(createTestUser().email);
  await getDialogButton(page, 'Add').click();
  await page.getByText('No account has this address').waitFor();
  await captureScene('class-add-member-error');
  await getDialogButton(page, 'Close').click();

  await getButton(page, /Stokes’ law/).click();
  await getButton(page, 'Print QR codes').waitFor();
  await captureScene('task-rooms');
  await getButton(page, 'Open bench rooms').click();
  await captureScene('task-bench-rooms');
  await getDialogButton(page, 'Close').click();
  await selectTab(page, 'Students');
  await captureScene('task-students');
  await selectTab(page, 'Results');
  await getButton(page, 'Export or save as preset').waitFor();
  await captureScene('task-results');
  await getButton(page, 'More actions').click();
  await captureScene('task-menu');
  await getMenuItem(page, 'Close my rooms').click();
  await captureConfirmation(page, captureScene, 'task-rooms-closing');
  await chooseMenuItem(page, 'Edit task');
  await page.getByLabel('Task title').waitFor();
  await captureScene('task-form');
});

test('a student’s hub', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server, TASK);
  await signIn(page, server, accounts.participant);
  await page.goto(`/manage/tasks/${room.task.id}`);
  await getButton(page, /Bench 1/).waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('task-offline-cached');
  await page.context().setOffline(false);

  await page.goto(`/manage/${room.task.schoolClass.id}`);
  await chooseMenuItem(page, 'Leave class');
  await captureConfirmation(page, captureScene, 'class-leaving');

  await page.goto(`/manage/tasks/${room.task.id}/edit`);
  await getVisibleText(page, 'Needs permission').waitFor();
  await captureScene('task-form-no-permission');
  await page.goto(`/manage/tasks/${randomUUID()}`);
  await getVisibleText(page, 'Not found').waitFor();
  await captureScene('task-not-found');
});
