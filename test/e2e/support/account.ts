import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { TestServer } from './fixtures';

export interface TestUser {
  email: string;
  displayName: string;
}

/** A user that no other test on the worker's server shares. */
export function createTestUser(displayName = 'Student 1'): TestUser {
  return { email: `user-${randomUUID().slice(0, 8)}@example.com`, displayName };
}

export function getHomeHeading(page: Page) {
  return page.getByRole('heading', { name: 'Home', exact: true });
}

export async function openTab(page: Page, name: 'Home' | 'Archive' | 'Rooms' | 'Ask' | 'Settings') {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the app and continues in local-only mode, to Home. */
export async function continueWithoutAccount(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Use without an account' }).click();
  await expect(getHomeHeading(page)).toBeVisible();
}

/** Completes the sign-in screen that `page` shows, including the name of a new account. */
export async function fillSignIn(page: Page, server: TestServer, { email, displayName }: TestUser) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  const verification = page.waitForResponse(
    (response) => response.url().endsWith('/auth/verify') && response.request().method() === 'POST',
  );
  await page.getByLabel('6-digit code').fill(await server.readCode(email));
  const { user } = await (await verification).json();
  if (user.displayName !== '') return;
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Opens the app and signs in, to Home. */
export async function signIn(page: Page, server: TestServer, user = createTestUser()): Promise<TestUser> {
  await page.goto('/');
  await fillSignIn(page, server, user);
  await expect(getHomeHeading(page)).toBeVisible();
  return user;
}
