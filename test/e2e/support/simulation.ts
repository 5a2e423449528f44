import type { Page } from '@playwright/test';

import { continueWithoutAccount } from './account';

export async function openSimulation(page: Page) {
  await continueWithoutAccount(page);
  await page.getByRole('button', { name: 'New simulation' }).click();
}

/** Types `value` into the entry of the slider called `label`. */
export async function setParameter(page: Page, label: string, value: number) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(String(value));
}

export async function chooseOption(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: label, exact: true }).selectOption({ label: option });
}

/** A labelled figure, such as "Terminal speed". */
export function getStat(page: Page, label: string) {
  return page.getByRole('group', { name: new RegExp(`^${label} `) });
}
