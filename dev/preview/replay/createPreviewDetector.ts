import truth from '@/dev/clips/castor-handheld.truth.json';
import type {
  CaptureStatus,
  CreateDetector,
  Detector,
  DetectorResult,
  DetectorSetup,
} from '@/types/detector';
import type { KeyEvent, TrackPoint } from '@/types/run';
import { createDetector } from '@/utils/vision/createDetector';

import { getScenario } from '../scenario';

const FALL_POINTS: TrackPoint[] = truth.frames
  .filter(({ tMs }) => tMs >= truth.enterLiquidMs && tMs <= truth.bottomMs)
  .map(({ tMs, x, y, z }) => ({ tMs, x, y, z, confidence: 1 }));

const RECORDED_POINTS = { exactPoints: FALL_POINTS, sixPoints: FALL_POINTS.slice(0, 6), noBall: [] };

/**
 * Replays `recordedPoints`, whose times count from the first armed frame, and ends the drop at the last.
 * It reports no observations, so the analysis takes the points as they are.
 */
function createPointReplayDetector(setup: DetectorSetup, recordedPoints: TrackPoint[]): Detector {
  // Never armed: it only supplies the boxes of the cylinder and the liquid.
  const idleDetector = createDetector(setup);
  let status: CaptureStatus = 'idle';
  let armedAtMs: number | null = null;
  let nextIndex = 0;

  function replayUntil(tMs: number): Pick<DetectorResult, 'points' | 'events'> {
    const originMs = (armedAtMs ??= tMs);
    const points = recordedPoints
      .slice(nextIndex)
      .map((point) => ({ ...point, tMs: originMs + point.tMs }))
      .filter((point) => point.tMs <= tMs);
    const events: KeyEvent[] = [];
    if (points.length === 0) return { points, events };
    if (nextIndex === 0) events.push({ tMs: points[0].tMs, kind: 'enterLiquid' });
    nextIndex += points.length;
    status = nextIndex < recordedPoints.length ? 'tracking' : 'done';
    if (status === 'done') events.push({ tMs, kind: 'bottom' });
    return { points, events };
  }

  return {
    arm() {
      status = 'armed';
    },
    processFrame(frame) {
      const idleResult = idleDetector.processFrame(frame);
      return status === 'idle' ? idleResult : { ...idleResult, ...replayUntil(frame.tMs), status };
    },
  };
}

/** The real detector, unless the scenario asks for recorded points. */
export const createPreviewDetector: CreateDetector = (setup) => {
  const { detector } = getScenario();
  return detector === 'real'
    ? createDetector(setup)
    : createPointReplayDetector(setup, RECORDED_POINTS[detector]);
};
