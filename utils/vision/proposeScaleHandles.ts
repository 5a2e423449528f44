import type { ScaleMarks } from '@/types/calibration';
import type { LumaImage } from '@/types/camera';
import type { CameraView, Pixel } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import { projectPoint } from '@/utils/geometry/projection';
import { getMedian } from '@/utils/geometry/scalar';
import { WALL_THICKNESS_M } from '@/utils/geometry/tube';

import { sampleLuma } from './luma';

/** AR's distance to the tapped base is trusted to this fraction (one standard deviation). */
const DISTANCE_UNCERTAINTY = 0.04;
/** The expected height of the floor above the tap, and its standard deviation. */
const FOOT_HEIGHT_M = 0.01;
const FOOT_HEIGHT_UNCERTAINTY_M = 0.008;
const SEARCH_RANGE_SIGMAS = 3;
const HEIGHT_STEP_M = 0.00025;
/** An edge compares the luma on an arc with the luma this many steps above and below. */
const EDGE_RADIUS = 4;
const ARC_HALF_ANGLE_RAD = 1.05;
const ARC_SEGMENT_COUNT = 7;
const SAMPLES_PER_SEGMENT = 4;
/** The tap may miss the axis sideways by this much. */
const LATERAL_OFFSETS_M = [-0.003, -0.0015, 0, 0.0015, 0.003];
/** In luma levels. */
const MIN_EDGE_STRENGTH = 1;

export interface ScaleHandleProposal extends Pick<ScaleMarks, 'topPixel' | 'bottomPixel'> {
  /** False when the handles are only AR's estimate. */
  isDetected: boolean;
}

/** Projects the tube's wall, taken to stand on the anchor. `angleRad` is 0 on the side that faces the camera. */
type ProjectWall = (angleRad: number, z: number, lateralM: number) => Pixel;

interface Edge {
  z: number;
  lateralM: number;
  strength: number;
}

function createWallProjector(view: CameraView, radiusM: number): ProjectWall {
  const headingRad = Math.atan2(view.pose.position.y, view.pose.position.x);
  return (angleRad, z, lateralM) =>
    projectPoint(view, {
      x: radiusM * Math.cos(headingRad + angleRad) - lateralM * Math.sin(headingRad),
      y: radiusM * Math.sin(headingRad + angleRad) + lateralM * Math.cos(headingRad),
      z,
    }) ?? { x: view.intrinsics.cx, y: view.intrinsics.cy };
}

/** The mean luma of one segment of the near arc, at each of `stepCount` heights from `minZ`. */
function sampleSegment(
  luma: LumaImage,
  projectWall: ProjectWall,
  segmentIndex: number,
  minZ: number,
  stepCount: number,
  lateralM: number,
): Float32Array {
  const profile = new Float32Array(stepCount);
  const knotSpacing = 32;
  for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_SEGMENT; sampleIndex++) {
    const fraction = (segmentIndex + (sampleIndex + 0.5) / SAMPLES_PER_SEGMENT) / ARC_SEGMENT_COUNT;
    const angleRad = (2 * fraction - 1) * ARC_HALF_ANGLE_RAD;
    for (let knot = 0; knot < stepCount; knot += knotSpacing) {
      const start = projectWall(angleRad, minZ + knot * HEIGHT_STEP_M, lateralM);
      const end = projectWall(angleRad, minZ + (knot + knotSpacing) * HEIGHT_STEP_M, lateralM);
      for (let step = knot; step < Math.min(stepCount, knot + knotSpacing); step++) {
        const weight = (step - knot) / knotSpacing;
        profile[step] +=
          sampleLuma(luma, start.x + (end.x - start.x) * weight, start.y + (end.y - start.y) * weight) /
          SAMPLES_PER_SEGMENT;
      }
    }
  }
  return profile;
}

/** A meniscus or a joint is a dark line, or a step where the two sides differ more than the line does. */
function getEdgeResponse(profile: Float32Array, step: number): number {
  const below = profile[step - EDGE_RADIUS];
  const above = profile[step + EDGE_RADIUS];
  const line = Math.min(below, above) - (profile[step - 1] + profile[step] + profile[step + 1]) / 3;
  const slope = Math.abs(profile[step + 1] + profile[step + 2] - profile[step - 1] - profile[step - 2]) / 2;
  return Math.max(line, Math.min(slope, Math.abs(above - below)) / 2);
}

/** Edges that follow the whole near arc, which graduation marks and the far arc do not. */
function findArcEdges(luma: LumaImage, projectWall: ProjectWall, centreZ: number, rangeM: number): Edge[] {
  const minZ = centreZ - rangeM;
  const stepCount = Math.ceil((2 * rangeM) / HEIGHT_STEP_M);
  return LATERAL_OFFSETS_M.flatMap((lateralM) => {
    const profiles = Array.from({ length: ARC_SEGMENT_COUNT }, (_, index) =>
      sampleSegment(luma, projectWall, index, minZ, stepCount, lateralM),
    );
    const strengths = new Float32Array(stepCount);
    for (let step = EDGE_RADIUS; step < stepCount - EDGE_RADIUS; step++) {
      const responses = profiles.map((profile) => getEdgeResponse(profile, step)).sort((a, b) => a - b);
      strengths[step] = (responses[1] + responses[2] + responses[3]) / 3;
    }
    const noise = getMedian(strengths);
    const edges: Edge[] = [];
    for (let step = 1; step < stepCount - 1; step++) {
      const [below, peak, above] = strengths.subarray(step - 1, step + 2);
      if (peak <= below || peak < above || peak - noise < MIN_EDGE_STRENGTH) continue;
      const offset = (above - below) / (2 * (2 * peak - below - above));
      edges.push({ z: minZ + (step + offset) * HEIGHT_STEP_M, lateralM, strength: peak - noise });
    }
    return edges;
  });
}

/**
 * Proposes both scale handles from one frame: the pair of arcs that best combines edge strength with AR's
 * estimate of where they are. `view.pose` maps camera to anchor, and `view.intrinsics` match `luma`.
 */
export function proposeScaleHandles(
  luma: LumaImage,
  view: CameraView,
  { params }: Conditions,
): ScaleHandleProposal {
  const projectWall = createWallProjector(view, params.cylinderInnerDiameterMm / 2000 + WALL_THICKNESS_M);
  const heightM = params.liquidHeightMm / 1000;
  const heightUncertaintyM = DISTANCE_UNCERTAINTY * heightM;
  const topRangeM = SEARCH_RANGE_SIGMAS * Math.hypot(FOOT_HEIGHT_UNCERTAINTY_M, heightUncertaintyM);
  const bottomEdges = findArcEdges(
    luma,
    projectWall,
    FOOT_HEIGHT_M,
    SEARCH_RANGE_SIGMAS * FOOT_HEIGHT_UNCERTAINTY_M,
  );
  const topEdges = findArcEdges(luma, projectWall, FOOT_HEIGHT_M + heightM, topRangeM);

  let bestScore = -Infinity;
  let proposal = {
    bottomPixel: projectWall(0, FOOT_HEIGHT_M, 0),
    topPixel: projectWall(0, FOOT_HEIGHT_M + heightM, 0),
    isDetected: false,
  };
  for (const bottom of bottomEdges) {
    for (const top of topEdges) {
      const squaredDeviation =
        ((bottom.z - FOOT_HEIGHT_M) / FOOT_HEIGHT_UNCERTAINTY_M) ** 2 +
        ((top.z - bottom.z - heightM) / heightUncertaintyM) ** 2;
      const score = 3 * Math.log(bottom.strength * top.strength) - squaredDeviation / 2;
      if (score <= bestScore) continue;
      bestScore = score;
      proposal = {
        bottomPixel: projectWall(0, bottom.z, bottom.lateralM),
        topPixel: projectWall(0, top.z, top.lateralM),
        isDetected: true,
      };
    }
  }
  return proposal;
}
