import { expect, test } from './support/fixtures';
import { chooseVideo, dragFile, getVideoFrame } from './support/videoAnalysis';
import { convertTripodVideo, createSoundFile, TRIPOD_VIDEO_PATH, truncateFile } from './support/videoFiles';
import { signInToWorkstation } from './support/workstation';

test.beforeEach(({ workstation, server }) => signInToWorkstation(workstation, server));

test('a file that cannot be analysed is refused with its cause', async ({ workstation }) => {
  const notVideo = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('time,height\n0,1\n') };
  const cases = [
    [notVideo, 'This is not a video file that can be read'],
    [createSoundFile(), 'This file has no video'],
    [convertTripodVideo('prores.mov', '-frames:v 1 -c:v prores'), 'This browser cannot decode ProRes'],
    [convertTripodVideo('mpeg4.mp4', '-frames:v 1 -c:v mpeg4'), 'This browser cannot decode MPEG-4 Part 2'],
    [truncateFile(convertTripodVideo('index-last.mov')), 'This file is cut short'],
  ] as const;

  for (const [file, cause] of cases) {
    await chooseVideo(workstation, file);
    await expect(workstation.getByRole('alert').getByText(cause, { exact: true })).toBeVisible();
  }
});

for (const [fileName, outputOptions] of [
  ['index-first.mp4', '-c copy -movflags +faststart'],
  ['stream.mkv', '-c copy'],
]) {
  test(`a truncated ${fileName} opens and says how much is missing`, async ({ workstation }) => {
    await chooseVideo(workstation, truncateFile(convertTripodVideo(fileName, outputOptions)));

    await expect(workstation.getByText(/^Its last 2\.\d+\ss are missing/)).toBeVisible();
    await expect(getVideoFrame(workstation)).toBeVisible();
  });
}

test('a video that is dropped on another view opens', async ({ workstation }) => {
  const dropFile = await dragFile(workstation, TRIPOD_VIDEO_PATH);

  await dropFile();

  await expect(getVideoFrame(workstation)).toBeVisible();
});

test('a video that is dropped on an open one asks before it replaces it', async ({ workstation }) => {
  await chooseVideo(workstation, TRIPOD_VIDEO_PATH);
  await expect(getVideoFrame(workstation)).toBeVisible();
  const dropFile = await dragFile(workstation, 'dev/clips/no-ball.mp4');

  await dropFile();
  await workstation.getByRole('dialog').getByRole('button', { name: 'Close the video' }).click();

  await expect(workstation.getByRole('heading', { name: 'no-ball.mp4' })).toBeVisible();
});
