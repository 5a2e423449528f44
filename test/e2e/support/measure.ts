import { expect, type Page } from '@playwright/test';

import { setScenario } from './scenario';

/** The centre of the cylinder's base in each replayed view, as fractions of the image. */
const BASE_POSITIONS = { first: { x: 0.5, y: 0.824 }, second: { x: 0.52, y: 0.798 } };
const CLIP_VALUES = {
  Temperature: '20',
  'Ball diameter': '4.5',
  'Cylinder inner diameter': '40',
  'Liquid height': '250',
};
const IMAGE_ASPECT_RATIO = 720 / 1280;
/** A replay delivers every frame, so it takes longer than the clip on a loaded machine. */
const DROP_TIMEOUT_MS = 120_000;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getCaptureStatus(page: Page) {
  return page.getByTestId('capture-status');
}

/** From Home to the set-up form, past the guide if this is the first run. */
export async function openSetup(page: Page) {
  await getButton(page, 'New real run').click();
  await skipGuide(page);
}

export async function skipGuide(page: Page) {
  const guideButton = getButton(page, 'Set up the run');
  const formTitle = page.getByRole('heading', { name: 'Set up the run' });
  await expect(guideButton.or(formTitle)).toBeVisible();
  if (await guideButton.isVisible()) await guideButton.click();
  await expect(formTitle).toBeVisible();
}

/** Types `values` by field label, and the replayed clip's values into the fields that are still empty. */
export async function typeSetupValues(page: Page, values: Record<string, string> = {}) {
  for (const [label, value] of Object.entries({ ...CLIP_VALUES, ...values })) {
    const field = page.getByRole('textbox', { name: label, exact: true });
    if (label in values || (await field.inputValue()) === '') await field.fill(value);
  }
}

export async function fillSetup(page: Page, values: Record<string, string> = {}) {
  await typeSetupValues(page, values);
  await getButton(page, /^(Scan and calibrate|Open capture)$/).click();
}

/** Leaves the step whose title is `title`. */
export async function completeStep(page: Page, title: string, buttonName = 'Next') {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await getButton(page, buttonName).click();
}

export async function tapBase(page: Page, viewpoint: keyof typeof BASE_POSITIONS = 'first') {
  await expect(page.getByRole('heading', { name: 'Tap the base centre' })).toBeVisible();
  const box = (await page.getByTestId('camera-preview').boundingBox())!;
  const { x, y } = BASE_POSITIONS[viewpoint];
  await page.mouse.click(
    box.x + box.width / 2 + (x - 0.5) * box.height * IMAGE_ASPECT_RATIO,
    box.y + y * box.height,
  );
}

/** The first three steps; ends on the frozen frame of the scale step. */
export async function placeBase(page: Page, viewpoint: keyof typeof BASE_POSITIONS = 'first') {
  await completeStep(page, 'Scan the bench');
  await tapBase(page, viewpoint);
  await completeStep(page, 'Tap the base centre');
  await completeStep(page, 'Drag the direction line');
}

export async function dragSurfaceHandle(page: Page, offsetY: number) {
  const box = (await page.getByRole('radio', { name: 'Surface handle' }).boundingBox())!;
  const grip = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  await page.mouse.move(grip.x, grip.y);
  await page.mouse.down();
  await page.mouse.move(grip.x, grip.y + offsetY, { steps: 8 });
  await page.mouse.up();
}

/** The last two steps, with the handles where they are; ends on the capture screen. */
export async function finishCalibration(page: Page) {
  await completeStep(page, 'Set the scale');
  await completeStep(page, 'Capture the reference image', 'Capture image');
  await expect(getCaptureStatus(page)).toHaveText('Idle');
}

export async function calibrateBase(page: Page) {
  await placeBase(page);
  await finishCalibration(page);
}

/** Arms, and holds the replay with the ball half-way down until `resumeDrop`. */
export async function armAndPauseDrop(page: Page) {
  await setScenario(page, { pausedFrameIndex: 85 });
  await getButton(page, 'Arm').click();
  await expect(page.getByText(/^[5-9]\d points$/)).toBeVisible({ timeout: DROP_TIMEOUT_MS });
}

export function resumeDrop(page: Page) {
  return setScenario(page, { pausedFrameIndex: null });
}

/** Resolves to the run's id once its detail screen is open. */
export async function waitForRunDetail(page: Page) {
  await page.waitForURL(/\/runs\/[^/]+$/, { timeout: DROP_TIMEOUT_MS });
  return new URL(page.url()).pathname.split('/')[2];
}

/** Arms, lets the ball reach the bottom, and resolves to the run's id. */
export async function recordDrop(page: Page) {
  await getButton(page, 'Arm').click();
  return waitForRunDetail(page);
}

/** With the scenario's `noBall` detector: films most of the fall, stops, and keeps the video. */
export async function recordUntrackedDrop(page: Page) {
  await setScenario(page, { pausedFrameIndex: 140 });
  await getButton(page, 'Arm').click();
  await page.locator('canvas[data-frame-index="140"]').waitFor({ timeout: DROP_TIMEOUT_MS });
  await getButton(page, 'Stop').click();
  await resumeDrop(page);
  await getButton(page, 'Keep the video').click();
  return waitForRunDetail(page);
}

/** From Home to the detail screen of a new solo run, whose id it resolves to. */
export async function recordRun(page: Page, values: Record<string, string> = {}) {
  await openSetup(page);
  await fillSetup(page, values);
  await calibrateBase(page);
  return recordDrop(page);
}
