import { continueWithoutAccount } from '@/test/e2e/support/account';
import { importBundle } from '@/test/e2e/support/importing';
import { getButton } from '@/test/e2e/support/measure';
import { buildRun, buildTrack } from '@/test/fakes/runs';
import { buildDrops } from '@/test/fakes/series';
import { SCENE_CONDITIONS } from '@/test/fakes/tubeScene';
import { createFallView } from '@/test/fakes/views';
import { reanalyseRun } from '@/utils/analysis/runUpdates';

import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => continueWithoutAccount(page));

test('a view of another drop', async ({ page, captureScene }) => {
  const { scaleMarks, observations } = createFallView(0);
  const views = [createFallView(-70), createFallView(90, { timeScale: 1.3 })];
  const track = { observations, points: [], cameraPath: [] };
  const run = buildRun({ ...SCENE_CONDITIONS, scaleMarks, source: 'tracked' }, track);
  await importBundle(page, [{ ...reanalyseRun(run, track, views), attachments: { references: [], views } }]);

  await page.getByText('View 3 does not match this drop').scrollIntoViewIfNeeded();
  await captureScene('run-mismatched-view');
});

test('a stored result that does not recompute', async ({ page, captureScene }) => {
  const [record] = buildDrops([{}]);
  const analysis = { ...record.run.analysis, viscosityPaS: 1.5 };
  await importBundle(page, [{ ...record, run: { ...record.run, analysis } }]);
  await expect(page.getByText('The stored result differs')).toBeVisible();
  await captureScene('run-result-differs');

  await getButton(page, 'Use the recomputed result').click();
  await expect(page.getByText('The stored result differs')).toBeHidden();
  await getButton(page, 'Accept').click();
  await expect(page.getByText('Accept this run?')).toBeVisible();
  await captureScene('run-accept');
  await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Accepted', { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScene('run-accepted');

  await page.goto(`${page.url()}/edit`);
  await expect(page.getByText('An accepted run cannot be changed.')).toBeVisible();
  await captureScene('run-edit-accepted');
});

test('a run without a steady span', async ({ page, captureScene }) => {
  const track = buildTrack({ pointCount: 120, relaxationTimeS: 3 });
  await importBundle(page, [{ run: buildRun({}, track), track, attachments: { references: [], views: [] } }]);
  await expect(getButton(page, 'Choose a window')).toBeVisible();
  await captureScene('run-no-window');

  const runUrl = page.url();
  for (const [path, scene] of [
    ['working', 'working-empty'],
    ['reference', 'reference-empty'],
    ['manual-timing', 'run-manual-timing-no-video'],
  ]) {
    await page.goto(`${runUrl}/${path}`);
    await expect(getButton(page, 'Open the run')).toBeVisible();
    await captureScene(scene);
  }
});
