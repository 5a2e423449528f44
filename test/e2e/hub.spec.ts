import type { Page } from '@playwright/test';

import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import {
  createAccount,
  getDialogButton,
  getMenuItem,
  postClassroom,
  postOrganization,
} from './support/rooms';
import { chooseMenuItem } from './support/runDetail';

async function openOrganization(page: Page, name: string) {
  await page.goto('/manage');
  await getButton(page, new RegExp(`${name} (School|Class)`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function chooseMemberAction(page: Page, displayName: string, action: string) {
  await getButton(page, new RegExp(displayName)).click();
  await getMenuItem(page, action).click();
  await getDialogButton(page, action).click();
}

test('an admin appoints, demotes and removes a class member', async ({ server, page }) => {
  const { accounts } = await postClassroom(server);
  await signIn(page, server, accounts.host);
  await openOrganization(page, 'Physics 1B');

  await chooseMemberAction(page, 'Student 1', 'Make admin');
  await expect(getButton(page, /Student 1.*Admin/)).toBeVisible();
  await chooseMemberAction(page, 'Student 1', 'Revoke admin rights');
  await expect(getButton(page, /Student 1.*Admin/)).toBeHidden();
  await chooseMemberAction(page, 'Student 1', 'Remove');
  await expect(getButton(page, /Student 1/)).toBeHidden();
});

test('the only admin can leave a class once another is appointed', async ({ server, page }) => {
  const { accounts } = await postClassroom(server);
  await signIn(page, server, accounts.host);
  await openOrganization(page, 'Physics 1B');
  await getButton(page, 'More actions').click();
  await expect(getMenuItem(page, 'Leave class')).toContainText('Make another member an admin first.');
  await expect(getMenuItem(page, 'Delete class')).toBeDisabled();
  await getDialogButton(page, 'Close').click();

  await chooseMemberAction(page, 'Student 1', 'Make admin');
  await expect(getButton(page, /Student 1.*Admin/)).toBeVisible();
  await chooseMenuItem(page, 'Leave class');
  await getDialogButton(page, 'Leave').click();

  await expect(page).toHaveURL(/\/manage$/);
  await expect(getButton(page, /Physics 1B.*2 members/)).toBeVisible();
});

test('a school can be deleted after its last class', async ({ server, page }) => {
  const teacher = await createAccount(server, 'Teacher');
  const school = await postOrganization(teacher, 'School of Physics');
  await postOrganization(teacher, 'Physics 1B', school.id);
  await signIn(page, server, teacher);

  await openOrganization(page, 'School of Physics');
  await getButton(page, /Physics 1B/).click();
  await chooseMenuItem(page, 'Delete class');
  await getDialogButton(page, 'Delete').click();
  await expect(page).toHaveURL(/\/manage$/);
  await getButton(page, /School of Physics/).click();
  await chooseMenuItem(page, 'Delete school');
  await getDialogButton(page, 'Delete').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
});
