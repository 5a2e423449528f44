import handheldClip from '@/dev/clips/castor-handheld.clip.json';
import tripodClip from '@/dev/clips/castor-second-view.clip.json';
import { CLIP_VIDEO_PATH } from '@/test/e2e/support/classData';
import { getButton } from '@/test/e2e/support/measure';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import {
  analyseVideo,
  chooseVideo,
  dragFile,
  enterClipSetup,
  getVideoFrame,
} from '@/test/e2e/support/videoAnalysis';
import { convertTripodVideo, TRIPOD_VIDEO_PATH, truncateFile } from '@/test/e2e/support/videoFiles';
import { selectView, signInToWorkstation } from '@/test/e2e/support/workstation';

import { expect, test } from './support/fixtures';

const LONG_FILE_NAME =
  'Castor oil at 20 degrees with the 4.5 mm steel ball, third attempt, tripod by the window.mkv';

test('workstation video file', async ({ workstation, server, captureScene }) => {
  await signInToWorkstation(workstation, server);
  await selectView(workstation, 'Video file');
  await captureScene('workstation-video-empty', workstation);

  await chooseVideo(workstation, convertTripodVideo('prores.mov', '-frames:v 1 -c:v prores'));
  await expect(workstation.getByText('This browser cannot decode ProRes')).toBeVisible();
  await captureScene('workstation-video-error', workstation);

  await chooseVideo(workstation, truncateFile(convertTripodVideo(LONG_FILE_NAME)));
  await expect(getVideoFrame(workstation)).toBeVisible();
  await captureScene('workstation-video-truncated', workstation);

  const dropFile = await dragFile(workstation, TRIPOD_VIDEO_PATH);
  await dropFile();
  await workstation.getByRole('dialog').getByRole('button', { name: 'Close the video' }).click();
  await expect(workstation.getByRole('heading', { name: 'castor-second-view.mp4' })).toBeVisible();
  await expect(getVideoFrame(workstation)).toBeVisible();
  await enterClipSetup(workstation, tripodClip);
  const restoreWorker = await breakRequests(workstation, /\/main-\w+\.js$/, 'hang');
  const analysis = analyseVideo(workstation);
  await expect(workstation.getByText('Following the ball…')).toBeVisible();
  await captureScene('workstation-video-analysing', workstation);

  restoreWorker();
  await analysis;
  await expect(getButton(workstation, 'Save to the archive')).toBeVisible();
  await captureScene('workstation-video-result', workstation);

  await breakRequests(workstation, /^\/runs\//, 'offline');
  await getButton(workstation, 'Save to the archive').click();
  await expect(workstation.getByText('Needs connection')).toBeVisible();
  await captureScene('workstation-video-offline', workstation);
});

test('workstation hand-held video', async ({ workstation, server, captureScene }) => {
  await signInToWorkstation(workstation, server);
  await chooseVideo(workstation, CLIP_VIDEO_PATH);
  await enterClipSetup(workstation, handheldClip);
  await analyseVideo(workstation);
  await expect(workstation.getByText('The camera moved', { exact: true })).toBeVisible();
  await captureScene('workstation-video-camera-moved', workstation);
});
