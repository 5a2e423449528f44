import { expect, type Page } from '@playwright/test';

import { openTab, continueWithoutAccount } from './account';
import type { TestServer } from './fixtures';
import { getButton } from './measure';
import { readPairingAddress, signInToWorkstation } from './workstation';

export async function openWorkstationSettings(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^3D workstation/ }).click();
}

export async function scanAddress(page: Page, address: string) {
  await getButton(page, 'Scan QR code').click();
  await page.getByLabel('QR code text').fill(address);
  await page.getByLabel('QR code text').press('Enter');
}

/** Signs `workstation` in, and pairs a local-only phone with it. The phone ends on Home. */
export async function pairPhone(page: Page, workstation: Page, server: TestServer) {
  await signInToWorkstation(workstation, server);
  const address = await readPairingAddress(workstation);
  await continueWithoutAccount(page);
  await openWorkstationSettings(page);
  await scanAddress(page, address.text);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  return address;
}

export async function revokeAddress(workstation: Page) {
  await workstation.getByRole('banner').getByRole('button', { name: 'Pair a phone' }).click();
  await workstation.getByRole('dialog').getByRole('button', { name: 'Revoke address' }).click();
  await getButton(workstation, 'Revoke').click();
}

export function getStreamingPill(page: Page, status: string) {
  return page.getByRole('status', { name: `3D workstation: ${status}` });
}
