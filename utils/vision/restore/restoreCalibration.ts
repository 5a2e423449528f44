import type { RestoreInput, RestoreOutcome, RestoreReason } from '@/types/restore';
import {
  composePoses,
  createAnchorPose,
  getBasePlacement,
  getCameraPoseInAnchor,
} from '@/utils/geometry/pose';
import { createRotation } from '@/utils/geometry/quaternion';

import { alignBenches, STEP_COUNT, type Alignment } from './alignBenches';
import { rectifyBench } from './benchMap';
import { measureCylinderShift } from './cylinderShift';
import { measureLightingChange, type LightingChange } from './lighting';

export const MIN_EXACT_CONFIDENCE = 0.8;

/** On renders, one bench correlates at 0.6 to 0.97 with itself, and at under 0.3 with another. */
const MIN_CORRELATION = 0.55;
const MIN_OVERLAP_M2 = 0.012;
const MIN_TEXTURED_AREA_M2 = 0.0065;
const MAX_AMBIGUITY = 0.7;
/** On renders, an unmoved cylinder measures up to 7 mm. */
const MAX_CYLINDER_SHIFT_M = 0.009;
const MAX_LIGHTING_LEVEL = Math.log(1.25);
const MAX_LIGHTING_SPREAD = 0.18;

/** `deviation` is 0 for perfect agreement and 1 at the limit of an exact restore. */
interface Check {
  reason: RestoreReason;
  deviation: number;
}

/** In order of precedence: each later check is meaningful only when the earlier ones pass. */
function checkBench({ match, ambiguity, texturedAreaM2 }: Alignment): Check[] {
  return [
    { reason: 'benchFeatureless', deviation: MIN_TEXTURED_AREA_M2 / texturedAreaM2 },
    {
      reason: 'benchDiffers',
      deviation: Math.max((1 - match.correlation) / (1 - MIN_CORRELATION), MIN_OVERLAP_M2 / match.overlapM2),
    },
    { reason: 'matchAmbiguous', deviation: ambiguity / MAX_AMBIGUITY },
  ];
}

function checkCylinder(shiftM: number | null): Check {
  return shiftM === null
    ? { reason: 'cylinderNotFound', deviation: Infinity }
    : { reason: 'cylinderMoved', deviation: shiftM / MAX_CYLINDER_SHIFT_M };
}

function checkLighting({ level, spread }: LightingChange): Check {
  return {
    reason: 'lightingChanged',
    deviation: Math.max(Math.abs(level) / MAX_LIGHTING_LEVEL, spread / MAX_LIGHTING_SPREAD),
  };
}

/**
 * Finds a saved base in a new AR session by matching the bench around it.
 * `onProgress` is awaited between short steps, so that a screen can render in between.
 */
export async function restoreCalibration(
  { reference, live, conditions }: RestoreInput,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<RestoreOutcome> {
  let stepIndex = 0;
  const endStep = async (): Promise<void> => onProgress?.(++stepIndex / (STEP_COUNT + 2));

  // The live view gets a provisional anchor on the tap, with an arbitrary heading.
  const tappedPose = createAnchorPose({ centre: live.tappedCentre, directionUnit: { x: 1, y: 0, z: 0 } });
  const liveView = {
    luma: live.luma,
    view: { ...live.view, pose: getCameraPoseInAnchor(live.view.pose, tappedPose) },
  };
  const tubeRadiusM = conditions.params.cylinderInnerDiameterMm / 2000;
  const savedMap = rectifyBench(reference, tubeRadiusM);
  const liveMap = rectifyBench(liveView, tubeRadiusM);
  await endStep();

  const alignment = await alignBenches(savedMap, liveMap, endStep);
  const { transform } = alignment.match;
  await endStep();

  const benchChecks = checkBench(alignment);
  const benchFailure = benchChecks.find(({ deviation }) => deviation > 1);
  const cylinderShiftM = benchFailure
    ? null
    : measureCylinderShift(reference, liveView, transform, conditions);
  const lighting = measureLightingChange(savedMap, liveMap, transform);
  const sceneChecks = [...(benchFailure ? [] : [checkCylinder(cylinderShiftM)]), checkLighting(lighting)];
  const failures = [
    ...(benchFailure ? [benchFailure] : []),
    ...sceneChecks.filter(({ deviation }) => deviation > 1),
  ];
  const worstDeviation = Math.max(...[...benchChecks, ...sceneChecks].map(({ deviation }) => deviation));

  const savedAnchorPose = composePoses(tappedPose, {
    position: { x: transform.xM, y: transform.yM, z: 0 },
    orientation: createRotation({ x: 0, y: 0, z: 1 }, transform.headingRad),
  });
  return {
    result: failures.length === 0 ? 'exact' : 'needsReview',
    confidence: MIN_EXACT_CONFIDENCE ** (worstDeviation ** 2),
    placement: getBasePlacement(benchFailure ? tappedPose : savedAnchorPose),
    reasons: failures.map(({ reason }) => reason),
    cylinderShiftM,
    brightnessRatio: Math.exp(lighting.level),
  };
}
