import { buildDrops } from '@/test/fakes/series';

import { continueWithoutAccount } from './support/account';
import { expect, test } from './support/fixtures';
import { createFallTable, importBundle, importRun } from './support/importing';
import {
  calibrateBase,
  fillSetup,
  getButton,
  openSetup,
  recordRun,
  recordUntrackedDrop,
} from './support/measure';
import { chooseMenuItem, readViscosity, setManualTimingMarks } from './support/runDetail';
import { setScenario } from './support/scenario';
import { setParameter } from './support/simulation';

/** Stokes–Ladenburg viscosity of the replayed drop, from its true speed of 58.41 mm/s. */
const EXPECTED_VISCOSITY_PA_S = 1.019;

test('a mistyped liquid height, once corrected, gives the right viscosity', async ({ page }) => {
  await continueWithoutAccount(page);
  await recordRun(page, { 'Liquid height': '235' });
  expect(Math.abs((await readViscosity(page)) / EXPECTED_VISCOSITY_PA_S - 1)).toBeGreaterThan(0.04);

  await chooseMenuItem(page, 'Correct parameters');
  await page.getByRole('textbox', { name: 'Liquid height' }).fill('250');
  await getButton(page, 'Save').click();

  await expect(page.getByText('235 → 250 mm')).toBeVisible();
  expect(Math.abs((await readViscosity(page)) / EXPECTED_VISCOSITY_PA_S - 1)).toBeLessThan(0.01);
});

test('a failed track is timed from the video and labelled manual', async ({ page }) => {
  await setScenario(page, { detector: 'noBall' });
  await continueWithoutAccount(page);
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await recordUntrackedDrop(page);

  await getButton(page, 'Time it from the video').click();
  await setManualTimingMarks(page);
  await getButton(page, /^Use this timing/).click();

  await expect(page.getByText('Manual timing')).toBeVisible();
  expect(Math.abs((await readViscosity(page)) / EXPECTED_VISCOSITY_PA_S - 1)).toBeLessThan(0.01);
});

test('a dragged window is kept after a restart, until it is reset', async ({ page }) => {
  await continueWithoutAccount(page);
  await recordRun(page);
  const caption = page.getByText(/^Steady window/);
  const automaticCaption = await caption.innerText();

  const handle = await page.getByRole('slider', { name: 'Window start' }).boundingBox();
  await page.mouse.move(handle.x + 22, handle.y + 30);
  await page.mouse.down();
  await page.mouse.move(handle.x + 122, handle.y + 30, { steps: 5 });
  await page.mouse.up();
  await expect(caption).toHaveText(/^Steady window 1\./);

  await page.reload();
  await expect(caption).toHaveText(/^Steady window 1\./);
  await getButton(page, 'Reset').click();
  await expect(caption).toHaveText(automaticCaption);
});

test('manual timing of a tracked run can be undone', async ({ page }) => {
  await continueWithoutAccount(page);
  await recordRun(page);
  const trackedViscosity = await readViscosity(page);
  await chooseMenuItem(page, 'Time it from the video');
  await setManualTimingMarks(page);
  await getButton(page, /^Use this timing/).click();
  await expect(page.getByText('Manual timing')).toBeVisible();

  await chooseMenuItem(page, 'Use the automatic track');
  await getButton(page, 'Discard the marks').click();

  await expect(page.getByText('Manual timing')).toBeHidden();
  expect(await readViscosity(page)).toBe(trackedViscosity);
});

test('a typed window gives a run without a steady span a result with a warning', async ({ page }) => {
  await continueWithoutAccount(page);
  await importRun(page, createFallTable({ relaxationTimeS: 3 }));

  await getButton(page, 'Choose a window').click();
  await setParameter(page, 'Window start', 3);
  await getButton(page, 'Save').click();

  await expect(page.getByText('Window 3.00–3.97 s')).toBeVisible();
  await expect(page.getByText('Window is not steady')).toBeVisible();
});

test('a rejected run can still be accepted', async ({ page }) => {
  await continueWithoutAccount(page);
  await importBundle(page, buildDrops([{ overrides: { state: 'rejected' } }]));

  await chooseMenuItem(page, 'Accept');
  await page
    .getByRole('dialog', { name: 'Accept this run?' })
    .getByRole('button', { name: 'Accept' })
    .click();

  await expect(page.getByText('Accepted', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('an accepted run can be corrected neither from its menu nor through a link', async ({ page }) => {
  await continueWithoutAccount(page);
  await importBundle(page, buildDrops([{ overrides: { state: 'accepted' } }]));

  await getButton(page, 'More actions').click();
  await expect(getButton(page, /^Correct parameters/)).toBeDisabled();

  await page.goto(`${page.url()}/edit`);
  await expect(page.getByText('An accepted run cannot be changed.')).toBeVisible();
  await getButton(page, 'Open the run').click();
  await expect(page.getByTestId('viscosity')).toBeVisible();
});
