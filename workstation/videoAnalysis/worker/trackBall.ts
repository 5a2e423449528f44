import { VideoSampleSink } from 'mediabunny';

import type { DetectorSetup } from '@/types/detector';
import type { Rectangle } from '@/types/geometry';
import type { KeyEvent, RunTrack } from '@/types/run';
import { createVideoFrame } from '@/utils/geometry/videoCamera';
import { CameraMotionMonitor } from '@/utils/vision/CameraMotionMonitor';
import { createVideoDetector } from '@/utils/vision/createDetector';

import { type TaskRequest, type TrackedVideo, VideoError } from '../videoTasks';
import { LumaReader } from './LumaReader';
import { openVideo } from './readVideo';

const PROGRESS_INTERVAL_MS = 250;

/** The part of the image that the detector reads, which a fixed camera never changes. */
function getCropRegion(setup: DetectorSetup): Rectangle {
  const region = { x: 0, y: 0, width: 0, height: 0 };
  const emptyLuma = { pixels: new Uint8Array(), region, offset: 0, xStride: 1, yStride: 0 };
  const { cropRegion } = createVideoDetector(setup).processFrame(
    createVideoFrame(setup.scaleMarks, 0, emptyLuma),
  );
  return cropRegion ?? { x: 0, y: 0, ...setup.scaleMarks.imageSize };
}

/** Follows the first ball that falls. The camera's motion is measured from the marked frame at `positionMs`. */
export async function trackBall(
  { file, setup, timeScale, positionMs }: TaskRequest<'trackBall'>,
  onProgress: (fraction: number) => void,
): Promise<TrackedVideo> {
  const { scaleMarks } = setup;
  const { track: videoTrack, startS, endS } = await openVideo(file);
  const sink = new VideoSampleSink(videoTrack);
  const reader = new LumaReader(getCropRegion(setup));
  const markedSample = await sink.getSample(startS + positionMs / 1000);
  if (!markedSample) throw new VideoError('damaged', `No frame is shown at positionMs ${positionMs}`);
  const motionMonitor = new CameraMotionMonitor(reader.readLuma(markedSample), scaleMarks);

  const detector = createVideoDetector(setup);
  const track: RunTrack = { observations: [], points: [], cameraPath: [] };
  const events: KeyEvent[] = [];
  let reportedAtMs = performance.now();
  detector.arm();
  for await (const sample of sink.samples(startS)) {
    const { timestamp } = sample;
    const tMs = 1000 * Math.max(0, timestamp - startS) * timeScale;
    const luma = reader.readLuma(sample);
    const result = detector.processFrame(createVideoFrame(scaleMarks, tMs, luma));
    motionMonitor.addFrame(tMs, luma);
    track.observations.push(...result.observations);
    track.points.push(...result.points);
    track.cameraPath.push({ tMs, pose: scaleMarks.pose, intrinsics: scaleMarks.intrinsics });
    events.push(...result.events);
    if (result.status === 'done') break;
    if (performance.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      reportedAtMs = performance.now();
      onProgress((timestamp - startS) / (endS - startS));
    }
  }

  const fall = { startMs: track.points.at(0)?.tMs ?? 0, endMs: track.points.at(-1)?.tMs ?? Infinity };
  return { track, events, cameraMotion: motionMonitor.assessMotion(fall) };
}
