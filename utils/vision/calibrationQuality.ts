import type { ScaleMarks } from '@/types/calibration';
import type { TrackingState } from '@/types/camera';
import type { CalibrationAdvice, CalibrationAssessment } from '@/types/detector';
import type { CameraView, Size, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import { projectPoint } from '@/utils/geometry/projection';
import { clamp } from '@/utils/geometry/scalar';
import { convertLocalToAnchor, solveTube } from '@/utils/geometry/tube';
import { getDistance, ZERO_VECTOR } from '@/utils/geometry/vector';

/** A lower quality blocks Arm. */
export const MIN_CALIBRATION_QUALITY = 0.6;
/** From this quality upwards there is no advice. */
const GOOD_QUALITY = 0.8;

const TRACKING_QUALITY: Record<TrackingState, number> = {
  normal: 1,
  excessiveMotion: 0.4,
  insufficientFeatures: 0.4,
  insufficientLight: 0.4,
  initializing: 0.2,
  relocalizing: 0.2,
  unavailable: 0,
};

/** Each term is 1 at `ideal` and `MIN_CALIBRATION_QUALITY` at `limit`. */
const DISTANCE_DISAGREEMENT = { ideal: 0.02, limit: 0.15 };
const BALL_DIAMETER_PX = { ideal: 10, limit: 4 };
/** The gap between the column's ends and the image's border, as a fraction of the image. */
const BORDER_MARGIN = { ideal: 0.03, limit: 0 };

type Term = [CalibrationAdvice, number];

function scoreTerm(value: number, { ideal, limit }: { ideal: number; limit: number }): number {
  return clamp(1 - ((1 - MIN_CALIBRATION_QUALITY) * (value - ideal)) / (limit - ideal), 0, 1);
}

/** `bottom` is the bottom of the column on its axis, in the anchor frame. */
function scoreFraming(view: CameraView, imageSize: Size, bottom: Vector3, { params }: Conditions): Term[] {
  const heightM = params.liquidHeightMm / 1000;
  const margins = [bottom, { ...bottom, z: bottom.z + heightM }].map((point) => {
    const pixel = projectPoint(view, point);
    if (!pixel) return -1;
    const x = pixel.x / imageSize.width;
    const y = pixel.y / imageSize.height;
    return Math.min(x, 1 - x, y, 1 - y);
  });
  const distanceM = getDistance(view.pose.position, { ...bottom, z: bottom.z + heightM / 2 });
  const ballDiameterPx = (view.intrinsics.fy * params.ballDiameterMm) / 1000 / distanceM;
  return [
    ['showWholeColumn', scoreTerm(Math.min(...margins), BORDER_MARGIN)],
    ['moveCloser', scoreTerm(ballDiameterPx, BALL_DIAMETER_PX)],
  ];
}

/** The quality is the weakest term, because a good term cannot make up for a bad one. */
function combineTerms(trackingState: TrackingState, terms: Term[]): CalibrationAssessment {
  const trackingTerm: Term = ['improveTracking', TRACKING_QUALITY[trackingState]];
  const [advice, quality] = terms.reduce(
    (weakest, term) => (term[1] < weakest[1] ? term : weakest),
    trackingTerm,
  );
  return { quality, advice: quality < GOOD_QUALITY ? advice : null };
}

/** The quality before the scale is set. `view.pose` maps camera to anchor; `view` is null before the base tap. */
export function assessView(evidence: {
  trackingState: TrackingState;
  view: CameraView | null;
  imageSize: Size;
  conditions: Conditions;
}): CalibrationAssessment {
  const { trackingState, view, imageSize, conditions } = evidence;
  return combineTerms(trackingState, view ? scoreFraming(view, imageSize, ZERO_VECTOR, conditions) : []);
}

export function assessCalibration(evidence: {
  trackingState: TrackingState;
  scaleMarks: ScaleMarks;
  conditions: Conditions;
}): CalibrationAssessment {
  const { trackingState, scaleMarks, conditions } = evidence;
  const tube = solveTube(scaleMarks, conditions);
  if (!tube) return { quality: 0, advice: 'checkScale' };
  const bottom = convertLocalToAnchor(tube, { x: 0, y: 0, z: tube.floorZ });
  return combineTerms(trackingState, [
    ['checkScale', scoreTerm(Math.abs(Math.log(tube.distanceRatio)), DISTANCE_DISAGREEMENT)],
    ...scoreFraming(scaleMarks, scaleMarks.imageSize, bottom, conditions),
  ]);
}
