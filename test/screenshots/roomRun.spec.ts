import { signIn } from '@/test/e2e/support/account';
import { uploadClipRunWithVideo } from '@/test/e2e/support/classData';
import { getButton } from '@/test/e2e/support/measure';
import { postClassroom, postRun } from '@/test/e2e/support/rooms';
import { getStat } from '@/test/e2e/support/simulation';
import { buildTrack } from '@/test/fakes/runs';

import { expect, test } from './support/fixtures';

const PENDING_VIDEO = { key: null, startMs: 0, durationMs: 2000, imageSize: { width: 720, height: 1280 } };

test('another member’s run', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  const run = await postRun(accounts.participant, {
    roomId: room.id,
    source: 'tracked',
    video: PENDING_VIDEO,
  });
  await signIn(page, server, accounts.observer);

  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText('Waiting for the host’s review')).toBeVisible();
  await captureScene('run-non-owner');
  await page.getByRole('tab', { name: 'Video' }).click();
  await expect(page.getByText('The video has not been uploaded yet')).toBeVisible();
  await captureScene('run-video-missing');
  await getButton(page, 'More actions').click();
  await captureScene('run-menu-non-owner');

  for (const [path, scene, text] of [
    [`/runs/${run.id}/edit`, 'run-edit', 'Needs permission'],
    [`/runs/${run.id}/manual-timing`, 'run-manual-timing', 'Needs permission'],
    [`/runs/${run.id}/working`, 'working', 'Only the person who recorded this run'],
    [`/runs/${run.id}/reference`, 'reference', 'Only the run’s owner or the room’s host'],
    [`/import?runId=${run.id}`, 'reference-import', 'Needs permission'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(text)).toBeVisible();
    await captureScene(`${scene}-non-owner`);
  }
});

test('a video that fails to load', async ({ page, server, captureScene }) => {
  const { accounts } = await postClassroom(server);
  await uploadClipRunWithVideo(accounts.participant, '4F2A');
  await signIn(page, server, accounts.participant);
  await getButton(page, /Castor oil/).click();

  await page.route(`${server.url}/media/*/url`, (route) => route.abort('internetdisconnected'));
  await page.getByRole('tab', { name: 'Video' }).click();
  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();
  await captureScene('run-video-offline');

  await page.route(`${server.url}/media/*/url`, (route) => route.fulfill({ json: { path: '/missing.mp4' } }));
  await getButton(page, 'Try again').click();
  await expect(page.getByText('This video cannot be played')).toBeVisible();
  await captureScene('run-video-error');
});

test('the series of a room and of a task', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await signIn(page, server, accounts.host);
  await page.goto(`/series?roomId=${room.id}`);
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScene('series-empty');

  for (const velocity of [0.0472, 0.0468, 0.0475]) {
    await postRun(accounts.participant, { roomId: room.id }, buildTrack({ velocity }));
  }
  await postRun(accounts.participant, { roomId: room.id }, buildTrack({ pointCount: 6 }));
  await page.reload();
  await expect(getStat(page, 'Mean of 3 runs')).toBeVisible();
  await captureScene('series-room');

  await page.goto(`/series?taskId=${room.task.id}`);
  await expect(getStat(page, 'Mean of 3 runs')).toBeVisible();
  await captureScene('series-task');

  await page.route(`${server.url}/runs/**`, () => new Promise(() => {}));
  await getButton(page, 'Export').click();
  await getButton(page, /PDF report/).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene('export-loading');
  await getButton(page, 'Cancel').click();

  await page.unroute(`${server.url}/runs/**`);
  await page.context().setOffline(true);
  await expect(page.getByText('These are the runs saved on this phone')).toBeVisible();
  await captureScene('series-task-offline');
  await getButton(page, 'Export').click();
  await getButton(page, /PDF report/).click();
  await expect(page.getByText('Could not export')).toBeVisible();
  await captureScene('export-error');
});
