import { unwrap } from '@/app/services/api/client';
import handheldClip from '@/dev/clips/castor-handheld.clip.json';
import tripodClip from '@/dev/clips/castor-second-view.clip.json';
import truth from '@/dev/clips/castor-second-view.truth.json';

import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import { breakRequests } from './support/requestFaults';
import { createAccount } from './support/rooms';
import { analyseVideo, chooseVideo, enterClipSetup } from './support/videoAnalysis';
import { convertTripodVideo, createLongVideo, TRIPOD_VIDEO_PATH } from './support/videoFiles';
import { getTwin, signInToWorkstation } from './support/workstation';

const VIDEOS = {
  MP4: () => TRIPOD_VIDEO_PATH,
  MOV: () => convertTripodVideo('drop.mov'),
  MKV: () => convertTripodVideo('drop.mkv'),
  WebM: () => convertTripodVideo('drop.webm', '-c:v libvpx -deadline realtime -cpu-used -12 -b:v 2M'),
};

// Replays then open paused. expo-video leaves the rejection of an interrupted play() unhandled.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [container, createVideo] of Object.entries(VIDEOS)) {
  test(`a tripod video in ${container} becomes an imported run in the archive`, async ({
    workstation,
    server,
  }) => {
    const teacher = await createAccount(server, 'Teacher');
    await signInToWorkstation(workstation, server, teacher);
    await chooseVideo(workstation, createVideo());
    await enterClipSetup(workstation, tripodClip);

    await analyseVideo(workstation);
    await getButton(workstation, 'Save to the archive').click();

    await expect(getTwin(workstation)).toBeVisible();
    await expect(workstation.getByText('Imported video')).toBeVisible();
    await expect(workstation.getByText('The stored result differs')).toBeHidden();
    await expect(workstation.locator('video')).toHaveJSProperty('videoHeight', tripodClip.image.height);
    const [run] = (await unwrap(teacher.client.GET('/runs'))).items;
    expect(Math.abs(run.analysis!.vTerminal / truth.vTerminal - 1)).toBeLessThan(0.015);
  });
}

test('Cancel stops the analysis and keeps the entered values', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);
  await chooseVideo(workstation, createLongVideo());
  await enterClipSetup(workstation, tripodClip);
  await getButton(workstation, 'Analyse').click();
  await expect.poll(() => workstation.workers().length).toBeGreaterThan(0);

  await getButton(workstation, 'Cancel').click();

  await expect.poll(() => workstation.workers().length).toBe(0);
  await expect(getButton(workstation, 'Analyse')).toBeEnabled();
});

test('a cancelled save leaves no run behind, and can be repeated', async ({ workstation, server }) => {
  const teacher = await createAccount(server, 'Teacher');
  const countRuns = async () => (await unwrap(teacher.client.GET('/runs'))).items.length;
  await signInToWorkstation(workstation, server, teacher);
  await chooseVideo(workstation, TRIPOD_VIDEO_PATH);
  await enterClipSetup(workstation, tripodClip);
  await analyseVideo(workstation);
  const releaseVideoUpload = await breakRequests(workstation, /^\/media$/, 'hang');
  await getButton(workstation, 'Save to the archive').click();
  await expect.poll(countRuns).toBe(1);

  await getButton(workstation, 'Cancel').click();
  releaseVideoUpload();
  await expect.poll(countRuns).toBe(0);

  await getButton(workstation, 'Save to the archive').click();
  await expect(getTwin(workstation)).toBeVisible();
  expect(await countRuns()).toBe(1);
});

test('a hand-held video gives no result', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);
  await chooseVideo(workstation, 'dev/clips/castor-handheld.mp4');
  await enterClipSetup(workstation, handheldClip);

  await analyseVideo(workstation);

  await expect(workstation.getByText('The camera moved', { exact: true })).toBeVisible();
  await expect(getButton(workstation, 'Save to the archive')).toHaveCount(0);
});

test('a mark follows the pointer and the arrow keys, and survives another view', async ({
  workstation,
  server,
}) => {
  await signInToWorkstation(workstation, server);
  await chooseVideo(workstation, TRIPOD_VIDEO_PATH);
  const mark = workstation.getByRole('button', { name: /^Surface, at/ });
  const readPixel = async () => (await mark.getAttribute('aria-label'))!.match(/\d+/g)!.map(Number);

  await workstation.getByRole('img', { name: 'Video frame' }).click();
  const [x, y] = await readPixel();
  expect(Math.hypot(x - tripodClip.image.width / 2, y - tripodClip.image.height / 2)).toBeLessThan(4);

  await mark.press('ArrowLeft');
  await mark.press('Shift+ArrowUp');
  await workstation.getByRole('tab', { name: 'Twin' }).click();
  await workstation.getByRole('tab', { name: 'Video file' }).click();
  expect(await readPixel()).toEqual([x - 1, y - 10]);
});
