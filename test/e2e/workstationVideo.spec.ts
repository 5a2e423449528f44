import { unwrap } from '@/app/services/api/client';
import handheldClip from '@/dev/clips/castor-handheld.clip.json';
import tripodClip from '@/dev/clips/castor-second-view.clip.json';
import truth from '@/dev/clips/castor-second-view.truth.json';

import { createAccount } from './support/classData';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import { analyseVideo, chooseVideo, enterClipSetup } from './support/videoAnalysis';
import { getTwin, signInToWorkstation } from './support/workstation';

const TRIPOD_VIDEO_PATH = 'dev/clips/castor-second-view.mp4';

// Replays then open paused. expo-video leaves the rejection of an interrupted play() unhandled.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a tripod video becomes an imported run in the archive', async ({ workstation, server }) => {
  const teacher = await createAccount(server, 'Teacher');
  await signInToWorkstation(workstation, server, teacher);
  await chooseVideo(workstation, TRIPOD_VIDEO_PATH);
  await enterClipSetup(workstation, tripodClip);

  await analyseVideo(workstation);
  await getButton(workstation, 'Save to the archive').click();

  await expect(getTwin(workstation)).toBeVisible();
  await expect(workstation.locator('video')).toHaveJSProperty('videoHeight', tripodClip.image.height);
  const [run] = (await unwrap(teacher.client.GET('/runs'))).items;
  expect(run.source).toBe('importedVideo');
  expect(Math.abs(run.analysis!.vTerminal / truth.vTerminal - 1)).toBeLessThan(0.015);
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

test('a file that is not a video is refused with its cause', async ({ workstation, server }) => {
  await signInToWorkstation(workstation, server);

  await chooseVideo(workstation, {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('time,height\n0,1\n'),
  });

  await expect(workstation.getByText('This is not a video file that can be read')).toBeVisible();
});
