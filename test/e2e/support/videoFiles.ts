import { execFileSync } from 'node:child_process';
import { statSync, truncateSync } from 'node:fs';

import { test } from '@playwright/test';

export const TRIPOD_VIDEO_PATH = 'dev/clips/castor-second-view.mp4';

const KEPT_FRACTION = 0.7;

function runFfmpeg(ffmpegArguments: string, fileName: string) {
  const outputPath = test.info().outputPath(fileName);
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments.split(' '), outputPath]);
  return outputPath;
}

/** The extension of `fileName` chooses the container. */
export function convertTripodVideo(fileName: string, outputOptions = '-c copy') {
  return runFfmpeg(`-threads 1 -i ${TRIPOD_VIDEO_PATH} -threads 1 ${outputOptions}`, fileName);
}

/** Takes minutes to analyse, because no ball ever lands. */
export function createLongVideo() {
  return runFfmpeg('-stream_loop 200 -i dev/clips/no-ball.mp4 -c copy', 'long.mp4');
}

export function createSoundFile() {
  return runFfmpeg('-f lavfi -i sine=duration=1', 'sound.mp4');
}

export function truncateFile(filePath: string) {
  truncateSync(filePath, Math.floor(KEPT_FRACTION * statSync(filePath).size));
  return filePath;
}
