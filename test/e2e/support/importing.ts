import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createFallPoints, type FallOptions } from '@/test/fakes/falls';
import { type RunRecord, writeBundle } from '@/utils/formats/jsonFiles';

import { typeSetupValues } from './measure';
import { chooseOption, setParameter } from './simulation';

export interface TestFile {
  name: string;
  text: string;
}

export function createFallTable(
  options: FallOptions,
  name = 'drop.csv',
  header = 'Time (s),Height (mm)',
): TestFile {
  const rows = createFallPoints(options).map(
    ({ tMs, z }) => `${(tMs / 1000).toFixed(6)},${(z * 1000).toFixed(4)}`,
  );
  return { name, text: [header, ...rows].join('\n') };
}

export async function chooseFile(page: Page, { name, text }: TestFile) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Imports `table` as a run of a 5 mm ball in a 40 mm tube, and ends on its run detail. */
export async function importRun(
  page: Page,
  table: TestFile,
  { ballDensityKgM3 = 7800, liquidName = 'Glycerol sample' } = {},
) {
  await page.goto('/import');
  await chooseFile(page, table);
  await chooseOption(page, 'Liquid', 'Unknown liquid');
  await page.getByRole('textbox', { name: 'Name (optional)' }).fill(liquidName);
  await setParameter(page, 'Liquid density', 1260);
  await setParameter(page, 'Ball diameter', 5);
  await setParameter(page, 'Ball density', ballDensityKgM3);
  await setParameter(page, 'Cylinder inner diameter', 40);
  await typeSetupValues(page);
  await page.getByRole('button', { name: 'Save as run' }).click();
  await expect(page).toHaveURL(/\/runs\/[\w-]+$/);
}

export async function chooseBundle(page: Page, records: RunRecord[]) {
  await page.goto('/import');
  await chooseFile(page, { name: 'viscope-series.json', text: writeBundle(records) });
}

/** Ends on the run's detail screen, or on the series of several runs. */
export async function importBundle(page: Page, records: RunRecord[]) {
  await chooseBundle(page, records);
  await page.getByRole('button', { name: /^Import \d+ runs?$/ }).click();
  await page.waitForURL(/\/(runs|series)/);
}

/** Opens the export sheet, chooses `format`, and returns the shared file. */
export async function exportFile(page: Page, format: string): Promise<TestFile> {
  await page.getByRole('button', { name: 'Export' }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: format }).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
