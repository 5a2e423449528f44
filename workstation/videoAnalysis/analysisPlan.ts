import type { DetectorSetup } from '@/types/detector';
import { WALL_THICKNESS_M } from '@/utils/geometry/tube';
import { solveVideoCamera, type VideoCameraError } from '@/utils/geometry/videoCamera';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';

import { cameraSchema } from './cameraSchema';
import { MARK_NAMES, type Marks } from './useMarks';
import type { VideoDetails } from './videoTasks';

/** Walls differ in thickness, so only a larger relative difference points to a wrong mark or value. */
const MAX_DIAMETER_DIFFERENCE = 0.15;

export interface AnalysisPlan {
  setup: DetectorSetup;
  /** Real time for each unit of playback time. */
  timeScale: number;
  /** The outer diameter by the marks, when it contradicts the entered inner diameter. */
  conflictingDiameterMm: number | null;
}

export type AnalysisBlocker = 'unplacedMarks' | 'invalidFields' | VideoCameraError;

/** Turns the marks and the unvalidated values of both forms into the detector's input. */
export function planAnalysis(
  { imageSize, frameRateHz }: Pick<VideoDetails, 'imageSize' | 'frameRateHz'>,
  marks: Pick<Marks, 'pixels' | 'placedNames'>,
  values: { conditions: unknown; camera: unknown },
): AnalysisPlan | { blocker: AnalysisBlocker } {
  const conditions = conditionsSchema.safeParse(values.conditions).data;
  const camera = cameraSchema.safeParse(values.camera).data;
  if (marks.placedNames.length < MARK_NAMES.length) return { blocker: 'unplacedMarks' };
  if (!conditions || !camera) return { blocker: 'invalidFields' };

  const solution = solveVideoCamera({ ...marks.pixels, ...camera, imageSize }, conditions);
  if ('error' in solution) return { blocker: solution.error };
  const { scaleMarks, measuredOuterDiameterMm } = solution;
  const expectedDiameterMm = conditions.params.cylinderInnerDiameterMm + 2000 * WALL_THICKNESS_M;
  const isConflicting = Math.abs(measuredOuterDiameterMm / expectedDiameterMm - 1) > MAX_DIAMETER_DIFFERENCE;
  return {
    setup: { ...conditions, scaleMarks },
    timeScale: camera.speed === 'slowedDown' ? frameRateHz / camera.captureRateHz : 1,
    conflictingDiameterMm: isConflicting ? measuredOuterDiameterMm : null,
  };
}
