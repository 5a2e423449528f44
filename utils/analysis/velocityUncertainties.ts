import type { InstrumentUncertainties, TerminalFit, VelocityUncertainties } from '@/types/analysis';
import type { ScaleMarks } from '@/types/calibration';
import type { Conditions } from '@/types/parameters';

/** Standard uncertainty of each scale handle. */
const SCALE_MARK_UNCERTAINTY_PX = 1.5;
/** Standard uncertainty of the AR pose's drift between the ends of the window. */
const POSE_DRIFT_M = 0.0005;
/** Standard uncertainty of a centred release along the line of sight, as a fraction of the tube's radius. */
const RELEASE_OFFSET_FRACTION = 0.12;
/** What remains of that offset when a second view has located the ball. */
const TRIANGULATED_OFFSET_M = 0.001;

/** For a video file: the relative uncertainty of the typed distance, and what the assumed lens adds. */
const ASSUMED_DISTANCE_UNCERTAINTY = 0.1;
const ASSUMED_LENS_UNCERTAINTY = 0.003;

/** How a camera saw the fall. */
export interface ViewingGeometry {
  scaleMarks: ScaleMarks;
  hasSecondView: boolean;
  /** A video file: the camera's distance was typed in, and its lens is assumed. */
  isPoseAssumed: boolean;
}

interface VelocityUncertaintyInputs {
  conditions: Conditions;
  instrumentUncertainties: InstrumentUncertainties;
  fit: TerminalFit;
  /** The ball's visible distance from the axis. */
  axisDistanceM: number;
  /** Null for an imported table. */
  viewing: ViewingGeometry | null;
}

export function estimateVelocityUncertainties({
  conditions,
  instrumentUncertainties,
  fit,
  axisDistanceM,
  viewing,
}: VelocityUncertaintyInputs): VelocityUncertainties {
  const { params, liquid } = conditions;
  const velocityFit = fit.standardError / fit.vTerminal;
  const rulerUncertainty = instrumentUncertainties.liquidHeightMm / params.liquidHeightMm;
  if (viewing === null) return { velocityFit, velocityScale: rulerUncertainty, axisOffset: 0 };

  const { topPixel, bottomPixel, pose } = viewing.scaleMarks;
  const columnPx = Math.hypot(topPixel.x - bottomPixel.x, topPixel.y - bottomPixel.y);
  const travelM = (fit.vTerminal * (fit.windowEndMs - fit.windowStartMs)) / 1000;
  // A ball that is visibly off the axis sideways is as likely to be off it towards the camera.
  const unseenOffsetM = viewing.hasSecondView
    ? TRIANGULATED_OFFSET_M
    : Math.hypot((RELEASE_OFFSET_FRACTION * params.cylinderInnerDiameterMm) / 2000, axisDistanceM);
  const cameraDistanceM = Math.hypot(pose.position.x, pose.position.y);
  // The marks lie on the near wall, so the distance matters only through the step from there to the axis.
  const wallToAxisScale = params.cylinderInnerDiameterMm / 2000 / (liquid.refractiveIndex * cameraDistanceM);
  const poseUncertainty = viewing.isPoseAssumed
    ? Math.hypot(ASSUMED_DISTANCE_UNCERTAINTY * wallToAxisScale, ASSUMED_LENS_UNCERTAINTY)
    : POSE_DRIFT_M / travelM;
  return {
    velocityFit,
    velocityScale: Math.hypot(
      rulerUncertainty,
      (Math.SQRT2 * SCALE_MARK_UNCERTAINTY_PX) / columnPx,
      poseUncertainty,
    ),
    // Refraction shortens a distance inside the liquid by the refractive index.
    axisOffset: unseenOffsetM / (liquid.refractiveIndex * cameraDistanceM),
  };
}
