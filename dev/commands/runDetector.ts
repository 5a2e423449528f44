import type { CameraFrame } from '@/types/camera';
import type { Detector, DetectorResult } from '@/types/detector';

export type Recording = Pick<DetectorResult, 'observations' | 'points' | 'events'>;

/** Arms `detector` before the first of `frames`, and collects all that it reports. */
export async function runDetector(
  detector: Detector,
  frames: AsyncIterable<CameraFrame> | Iterable<CameraFrame>,
): Promise<Recording> {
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
