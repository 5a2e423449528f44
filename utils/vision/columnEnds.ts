import type { LumaImage } from '@/types/camera';
import type { CameraView } from '@/types/geometry';
import { getMedian } from '@/utils/geometry/scalar';

import { findAxis } from './tubeSilhouette';
import {
  createArcAngles,
  createWallProjector,
  interpolatePeak,
  type ProjectWall,
  sampleArcProfile,
} from './tubeWall';

const SEARCH_RANGE_SIGMAS = 3;
const HEIGHT_STEP_M = 0.0003;
/** In steps: a meniscus is thin, and the joint with the foot is wider. */
const THIN_LINE_RADIUS = 3;
const WIDE_LINE_RADIUS = 6;
const ARC_SEGMENT_COUNT = 7;
const SAMPLES_PER_SEGMENT = 4;
const ARC_ANGLES_RAD = createArcAngles(ARC_SEGMENT_COUNT * SAMPLES_PER_SEGMENT, 1.2);
/** In luma levels. Beyond `CLEAR_EDGE_STRENGTH`, a stronger edge is hardly likelier to be the right one. */
const MIN_EDGE_STRENGTH = 0.3;
const CLEAR_EDGE_STRENGTH = 4;
const EDGE_WEIGHT = 5;
const FAR_ARC_PENALTY = 3;
const RIM_PENALTY = 3;
const MIN_HEADROOM_M = 0.015;
const TYPICAL_REFRACTIVE_INDEX = 1.45;

/** Positions in the frame of the view's pose. `lateralM` is the axis's offset to the camera's right. */
export interface ColumnEnds {
  lateralM: number;
  floorZ: number;
  surfaceZ: number;
}

/** Where the column is expected, with standard deviations. */
export interface ColumnPrior {
  radiusM: number;
  floorZ: number;
  heightM: number;
  floorUncertaintyM: number;
  heightUncertaintyM: number;
  lateralUncertaintyM: number;
}

interface Edge {
  z: number;
  score: number;
}

/** A meniscus or a joint is a dark line, or a step where the two sides differ more than the line does. */
function getEdgeResponse(profile: Float32Array, step: number): number {
  const centre = (profile[step - 1] + profile[step] + profile[step + 1]) / 3;
  const below = profile[step - THIN_LINE_RADIUS];
  const above = profile[step + THIN_LINE_RADIUS];
  const thinLine = Math.min(below, above) - centre;
  const wideLine = Math.min(profile[step - WIDE_LINE_RADIUS], profile[step + WIDE_LINE_RADIUS]) - centre;
  const slope = Math.min(Math.abs(profile[step + 1] - profile[step - 1]), Math.abs(above - below));
  return Math.max((thinLine + wideLine) / 2, slope / 2);
}

/** Edges that follow the whole near arc, which graduation marks and the far arc do not. */
function findArcEdges(
  luma: LumaImage,
  projectWall: ProjectWall,
  centreZ: number,
  uncertaintyM: number,
): Edge[] {
  const halfStepCount = Math.ceil((SEARCH_RANGE_SIGMAS * uncertaintyM) / HEIGHT_STEP_M) + WIDE_LINE_RADIUS;
  const range = {
    minZ: centreZ - halfStepCount * HEIGHT_STEP_M,
    stepM: HEIGHT_STEP_M,
    stepCount: 2 * halfStepCount + 1,
  };
  const profiles = Array.from({ length: ARC_SEGMENT_COUNT }, (_, index) =>
    sampleArcProfile(
      luma,
      projectWall,
      ARC_ANGLES_RAD.slice(index * SAMPLES_PER_SEGMENT, (index + 1) * SAMPLES_PER_SEGMENT),
      range,
    ),
  );
  const responses = new Float32Array(ARC_SEGMENT_COUNT);
  const strengths: number[] = [];
  for (let step = WIDE_LINE_RADIUS; step < range.stepCount - WIDE_LINE_RADIUS; step++) {
    for (let index = 0; index < ARC_SEGMENT_COUNT; index++)
      responses[index] = getEdgeResponse(profiles[index], step);
    responses.sort();
    strengths.push((responses[0] + responses[1] + responses[2]) / 3);
  }

  const noise = getMedian(strengths);
  const edges: Edge[] = [];
  for (let index = 1; index < strengths.length - 1; index++) {
    const strength = strengths[index] - noise;
    if (
      strengths[index] <= strengths[index - 1] ||
      strengths[index] < strengths[index + 1] ||
      strength < MIN_EDGE_STRENGTH
    )
      continue;
    const step =
      WIDE_LINE_RADIUS +
      index +
      interpolatePeak(strengths[index - 1], strengths[index], strengths[index + 1]);
    edges.push({
      z: range.minZ + step * HEIGHT_STEP_M,
      score: EDGE_WEIGHT * Math.log(strength / (strength + CLEAR_EDGE_STRENGTH)),
    });
  }
  return edges;
}

/** From near its own height, the far arc is almost as curved as the near one; the near one beside it tells them apart. */
function penalizeFarArcs(edges: Edge[], { pose }: CameraView, radiusM: number): Edge[] {
  const wallDistanceM = Math.hypot(pose.position.x, pose.position.y) - radiusM;
  return edges.map(({ z, score }) => {
    const offsetM =
      ((z - pose.position.z) * 2 * radiusM) / (TYPICAL_REFRACTIVE_INDEX * wallDistanceM + 2 * radiusM);
    const hasNearArc = edges.some(
      (edge) =>
        Math.abs(edge.z - z - offsetM) < 0.25 * Math.abs(offsetM) && edge.score > score - FAR_ARC_PENALTY,
    );
    return { z, score: hasNearArc ? score - FAR_ARC_PENALTY : score };
  });
}

/** The rim is as clear an arc as the surface, but only the rim has another such arc well below it. */
function penalizeRim(edges: Edge[]): Edge[] {
  return edges.map(({ z, score }) => {
    const hasLowerArc = edges.some((edge) => edge.z < z - MIN_HEADROOM_M && edge.score > score - 0.5);
    return { z, score: hasLowerArc ? score - RIM_PENALTY : score };
  });
}

/** The pair of arcs that best combines edge strength with `prior`; null when either end shows no edge. */
export function findColumnEnds(luma: LumaImage, view: CameraView, prior: ColumnPrior): ColumnEnds | null {
  const { floorZ, heightM, floorUncertaintyM, heightUncertaintyM } = prior;
  const lateralM = findAxis(luma, view, prior, SEARCH_RANGE_SIGMAS * prior.lateralUncertaintyM);
  const projectWall = createWallProjector(view, prior.radiusM, lateralM);
  const findEdges = (z: number, uncertaintyM: number): Edge[] =>
    penalizeFarArcs(findArcEdges(luma, projectWall, z, uncertaintyM), view, prior.radiusM);
  const floorEdges = findEdges(floorZ, floorUncertaintyM);
  const surfaceEdges = penalizeRim(
    findEdges(floorZ + heightM, Math.hypot(floorUncertaintyM, heightUncertaintyM)),
  );

  let bestScore = -Infinity;
  let ends: ColumnEnds | null = null;
  for (const floor of floorEdges) {
    for (const surface of surfaceEdges) {
      const squaredDeviation =
        ((floor.z - floorZ) / floorUncertaintyM) ** 2 +
        ((surface.z - floor.z - heightM) / heightUncertaintyM) ** 2;
      const score = floor.score + surface.score - squaredDeviation / 2;
      if (score <= bestScore) continue;
      bestScore = score;
      ends = { lateralM, floorZ: floor.z, surfaceZ: surface.z };
    }
  }
  return ends;
}
