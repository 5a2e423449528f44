import type { CameraFrame } from '@/types/camera';
import type { DetectorResult, DetectorSetup } from '@/types/detector';
import { createDetector } from '@/utils/vision/createDetector';

export type Recording = Pick<DetectorResult, 'observations' | 'points' | 'events'>;

/** Arms a detector before the first of `frames`, and collects all that it reports. */
export async function runDetector(
  setup: DetectorSetup,
  frames: AsyncIterable<CameraFrame> | Iterable<CameraFrame>,
): Promise<Recording> {
  const detector = createDetector(setup);
  const recording: Recording = { observations: [], points: [], events: [] };
  detector.arm();
  for await (const frame of frames) {
    const { observations, points, events } = detector.processFrame(frame);
    recording.observations.push(...observations);
    recording.points.push(...points);
    recording.events.push(...events);
  }
  return recording;
}
