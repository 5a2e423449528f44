import type { CaptureStatus, Detector, DetectorResult } from '@/types/detector';

export const FAKE_CROP_REGION = { x: 300, y: 100, width: 120, height: 1000 };

/** Once armed, waits `entryFrameCount` frames, then reports a ball at 0.05 m/s for `pointCount` frames. */
export function createFakeDetector({ entryFrameCount = 3, pointCount = 40 } = {}): Detector {
  let status: CaptureStatus = 'idle';
  let frameCount = 0;
  let entryMs = 0;
  return {
    arm() {
      status = 'armed';
    },
    processFrame({ tMs }) {
      const result: Omit<DetectorResult, 'status'> = {
        boxes: { ball: null, cylinder: FAKE_CROP_REGION, liquid: FAKE_CROP_REGION },
        observations: [],
        points: [],
        events: [],
        cropRegion: { ...FAKE_CROP_REGION },
      };
      if (status === 'idle' || ++frameCount <= entryFrameCount) return { ...result, status };
      if (status === 'armed') {
        entryMs = tMs;
        result.events.push({ tMs, kind: 'enterLiquid' });
      }
      result.points.push({ tMs, x: 0, y: 0, z: 0.25 - (0.05 * (tMs - entryMs)) / 1000, confidence: 1 });
      status = frameCount < entryFrameCount + pointCount ? 'tracking' : 'done';
      if (status === 'done') result.events.push({ tMs, kind: 'bottom' });
      return { ...result, status };
    },
  };
}
