import type { Locator, Page } from '@playwright/test';

import { createClassWithRuns } from './support/classData';
import { expect, test } from './support/fixtures';
import { chooseVideo, getVideoFrame } from './support/videoAnalysis';
import { TRIPOD_VIDEO_PATH } from './support/videoFiles';
import { getTwin, openArchivedRun, readBallHeightMm, signInToWorkstation } from './support/workstation';

const CONTROL_SELECTOR =
  'button, input, select, [role="button"], [role="tab"], [role="checkbox"], [role="slider"]';

/** Presses Tab once round the page, and names each enabled control that it missed or that showed no focus. */
async function findKeyboardDefects(page: Page) {
  const controls = page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .and(page.locator(':not([aria-disabled="true"])'));
  const names = await controls.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? element.textContent),
  );
  const focusedIndexes = new Set<number>();
  for (
    let pressCount = 0;
    pressCount < 2 * names.length && focusedIndexes.size < names.length;
    pressCount++
  ) {
    await page.keyboard.press('Tab');
    const index = await findVisiblyFocusedIndex(controls);
    if (index >= 0) focusedIndexes.add(index);
  }
  return names.filter((_name, index) => !focusedIndexes.has(index));
}

function findVisiblyFocusedIndex(controls: Locator) {
  return controls.evaluateAll((elements) =>
    elements.findIndex((element) => {
      if (element !== document.activeElement) return false;
      // A text field has its caret, and a transparent select has the ring on its row.
      if (element.matches('input:not([type="range"])')) return true;
      const ringElement = getComputedStyle(element).opacity === '0' ? element.parentElement! : element;
      const { outlineStyle, outlineWidth } = getComputedStyle(ringElement);
      return outlineStyle === 'solid' && parseFloat(outlineWidth) >= 2;
    }),
  );
}

test.beforeEach(async ({ workstation, server }) => {
  const { teacher } = await createClassWithRuns(server, 1);
  await workstation.emulateMedia({ reducedMotion: 'reduce' });
  await workstation.reload();
  await signInToWorkstation(workstation, server, teacher);
});

test('Tab reaches every control of every view, and the focus shows', async ({ workstation }) => {
  await expect(workstation.getByTestId('pairing-address')).toBeVisible();
  expect(await findKeyboardDefects(workstation), 'waiting').toEqual([]);

  await openArchivedRun(workstation, 'A001');
  expect(await findKeyboardDefects(workstation), 'replay').toEqual([]);

  await workstation.getByRole('tab', { name: 'Class results' }).click();
  await expect(workstation.getByRole('button', { name: 'Export CSV' })).toBeVisible();
  expect(await findKeyboardDefects(workstation), 'class results').toEqual([]);

  await chooseVideo(workstation, TRIPOD_VIDEO_PATH);
  await expect(getVideoFrame(workstation)).toBeVisible();
  expect(await findKeyboardDefects(workstation), 'video file').toEqual([]);
});

test('the focused timeline scrubs with the keyboard', async ({ workstation }) => {
  await openArchivedRun(workstation, 'A001');
  const timeline = workstation.getByRole('slider', { name: 'Time' });

  await timeline.press('End');
  await timeline.press('Shift+ArrowLeft');

  await expect.poll(() => readBallHeightMm(workstation)).toBeGreaterThan(15);
  expect(await readBallHeightMm(workstation)).toBeLessThan(25);
});

test('the D key orbits the twin', async ({ workstation }) => {
  await openArchivedRun(workstation, 'A001');
  const axisLabel = getTwin(workstation).getByText('x', { exact: true });
  const initialBox = await axisLabel.boundingBox();

  await workstation.keyboard.press('d');

  await expect.poll(() => axisLabel.boundingBox()).not.toEqual(initialBox);
});

test('Space selects the focused tab', async ({ workstation }) => {
  const tab = workstation.getByRole('tab', { name: 'Compare' });

  await tab.press('Space');

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
