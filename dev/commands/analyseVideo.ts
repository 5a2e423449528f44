import { getClipSetup } from '@/dev/clips/clip';
import { getClipVideoMarks } from '@/dev/clips/videoMarks';
import type { ScaleMarks } from '@/types/calibration';
import type { CameraFrame } from '@/types/camera';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { createVideoFrame, solveVideoCamera } from '@/utils/geometry/videoCamera';
import { createVideoDetector } from '@/utils/vision/createDetector';

import { decodeVideo, probeFrameTimesMs } from './decodeVideo';
import { readClip } from './readClip';
import { runDetector } from './runDetector';

async function* readVideoFrames(videoPath: string, scaleMarks: ScaleMarks): AsyncGenerator<CameraFrame> {
  const timesMs = probeFrameTimesMs(videoPath);
  let frameIndex = 0;
  for await (const luma of decodeVideo(videoPath, scaleMarks.imageSize)) {
    yield createVideoFrame(scaleMarks, timesMs[frameIndex++], luma);
  }
}

/**
 * Analyses a clip's video, or a copy of it, as an imported file. The clip supplies only what a user would
 * enter; its poses, intrinsics and frame times do not reach the detector.
 */
async function printAnalysis(clipPath: string, videoPath?: string): Promise<void> {
  const clip = readClip(clipPath);
  const { params, liquid } = getClipSetup(clip);
  const camera = solveVideoCamera(getClipVideoMarks(clip), { params, liquid });
  if ('error' in camera) throw new RangeError(`The marks of ${clipPath} give no camera: ${camera.error}`);
  const { scaleMarks, pitchDeg } = camera;
  const detector = createVideoDetector({ params, liquid, scaleMarks });
  const { points, events } = await runDetector(
    detector,
    readVideoFrames(videoPath ?? clip.video, scaleMarks),
  );
  const vTerminal = fitTerminalVelocity(points, { events })?.vTerminal ?? null;
  console.log(
    JSON.stringify({ points, events, vTerminal, pitchDeg, focalLengthPx: scaleMarks.intrinsics.fy }),
  );
}

if (process.argv.length < 3) throw new Error('Usage: analyse:video NAME.clip.json [VIDEO]');
void printAnalysis(process.argv[2], process.argv[3]);
