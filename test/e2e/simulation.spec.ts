import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { setScenario } from './support/scenario';
import { chooseOption, getStat, openSimulation, setParameter } from './support/simulation';

const IDLE_FRAME_COUNT = 30;

/** Counts the WebGL frames that the page draws during the next `IDLE_FRAME_COUNT` animation frames or `action`. */
async function countRenderedFrames(page: Page, action?: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    const counter = { frameCount: 0, restore: () => Object.assign(prototype, { clear }) };
    prototype.clear = function (mask) {
      counter.frameCount += 1;
      clear.call(this, mask);
    };
    return counter;
  });
  await action?.();
  return counter.evaluate(async (counter, idleFrameCount) => {
    for (let index = 0; index < idleFrameCount; index += 1) await new Promise(requestAnimationFrame);
    counter.restore();
    return counter.frameCount;
  }, IDLE_FRAME_COUNT);
}

test('a steel ball in water is flagged, with the realistic speed beside the model’s', async ({ page }) => {
  await openSimulation(page);

  await chooseOption(page, 'Liquid', 'Water');

  await expect(page.getByText('Stokes’ law is far off here')).toBeVisible();
  await expect(getStat(page, 'Terminal speed')).toContainText(/71\.\d m\/s/);
  await expect(getStat(page, 'Realistic speed')).toContainText(/1\.0\d m\/s/);
  await expect(page.getByText('Stokes assumption weak')).toBeVisible();
});

test('a pinned curve stays in the chart when a parameter changes', async ({ page }) => {
  await openSimulation(page);
  await page.getByRole('button', { name: 'Pin curve' }).click();

  await setParameter(page, 'Ball diameter', 4);

  await expect(
    page.getByRole('img', { name: /towards 32\.\d mm\/s.*pinned curve approaches 48\.\d mm\/s/ }),
  ).toBeVisible();
});

test('a preset can be saved, renamed, loaded and deleted', async ({ page }) => {
  await openSimulation(page);
  await setParameter(page, 'Ball diameter', 3);
  await page.getByRole('button', { name: 'Save as preset' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Small ball');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: 'Rename or delete Small ball' }).click();
  await page.getByRole('button', { name: /Rename$/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lab 2');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await setParameter(page, 'Ball diameter', 6);
  await page.getByRole('button', { name: /^Lab 2/ }).click();
  await expect(page.getByRole('textbox', { name: 'Ball diameter' })).toHaveValue('3.0');

  await page.getByRole('button', { name: 'Rename or delete Lab 2' }).click();
  await page.getByRole('button', { name: /Delete$/ }).click();
  await page.getByRole('dialog', { name: 'Delete “Lab 2”?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('My presets')).toBeHidden();
});

test('a changed simulation is saved on leaving and opens again from the archive', async ({ page }) => {
  await openSimulation(page);
  await setParameter(page, 'Temperature', 33);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Simulation saved to the archive')).toBeVisible();

  await page.goto('/archive');
  await page.getByRole('tab', { name: 'Simulations' }).click();
  await page.getByText('Glycerol, 33 °C').click();

  await expect(page.getByRole('textbox', { name: 'Temperature' })).toHaveValue('33.0');
});

test('a tap on the bench places the cylinder in AR, where parameters can be changed', async ({ page }) => {
  await openSimulation(page);
  await page.getByRole('button', { name: 'View in AR' }).click();

  await page.getByRole('img', { name: 'Camera view' }).click({ position: { x: 90, y: 540 } });
  await expect(page.getByRole('img', { name: 'Camera view with the virtual cylinder' })).toBeVisible();
  await setParameter(page, 'Temperature', 40);

  await expect(getStat(page, 'Terminal speed')).toContainText(/25\d mm\/s/);
  await expect(page.getByText('Trend only').filter({ visible: true })).toBeInViewport();
});

test('without camera permission the scene is shown in 3D', async ({ page }) => {
  await setScenario(page, { cameraPermission: 'blocked' });
  await openSimulation(page);

  await page.getByRole('button', { name: 'View in AR' }).click();

  await expect(page.getByRole('img', { name: /^3D view of a cylinder/ })).toBeVisible();
});

test('the 3D view renders only while something changes', async ({ page }) => {
  await setScenario(page, { arAvailability: 'unsupported' });
  await openSimulation(page);
  await chooseOption(page, 'Playback', 'Fast forward 10×');
  await page.getByRole('button', { name: 'View in 3D' }).click();
  const scene = page.getByRole('img', { name: /The ball is 2.5 mm above the bottom/ });
  await expect(scene.locator('canvas')).toBeVisible();
  await page.getByRole('button', { name: 'Show view controls' }).click();
  const changes = [
    () => page.getByRole('button', { name: 'Drop again' }).click(),
    () => page.getByRole('button', { name: 'Zoom in' }).click(),
    async () => {
      await page.mouse.move(100, 300);
      await page.mouse.down();
      await page.mouse.move(200, 320, { steps: 5 });
      await page.mouse.up();
    },
  ];

  for (const change of changes) {
    await expect.poll(() => countRenderedFrames(page)).toBe(0);
    expect(await countRenderedFrames(page, change)).toBeGreaterThan(0);
  }

  await expect.poll(() => countRenderedFrames(page)).toBe(0);
});
