import { range, sum } from 'd3-array';

import type { LumaImage } from '@/types/camera';
import type { CameraView } from '@/types/geometry';
import { getMedian } from '@/utils/geometry/scalar';

import { sampleLuma } from './luma';
import { createWallProjector } from './tubeWall';

const LATERAL_STEP_M = 0.0004;
const WALL_ROW_COUNT = 15;
/** In steps: how far from its expected radius a silhouette may lie. */
const WALL_RADIUS_TOLERANCE = 6;
/** The standard deviation and the limit of the apparent width about the expected one, as fractions. */
const WIDTH_UNCERTAINTY = 0.07;
const MAX_WIDTH_ERROR = 0.2;
/** A wall must step by this many luma levels, and by this multiple of the median step beside it. */
const MIN_WALL_STRENGTH = 2;
const MIN_WALL_PROMINENCE = 2.5;
/** In steps: the centroid of an edge is taken over this distance to either side of its peak. */
const CENTROID_RADIUS = 3;
/** In steps: no stronger edge may lie this near outside a wall. */
const OUTER_CLEARANCE = 40;

/** A vertical cylinder about the origin of the frame of the view's pose. */
interface Column {
  radiusM: number;
  floorZ: number;
  heightM: number;
}

/** Horizontal angles at the camera. */
export interface Silhouette {
  /** From the origin to the tube's axis; positive to the right. */
  bearingRad: number;
  /** From the axis to either wall. */
  halfWidthRad: number;
}

/** Around the axis, from the side that faces the camera to where a line of sight touches the wall. */
function getTangentAngleRad({ pose }: CameraView, radiusM: number): number {
  return Math.acos(Math.min(1, radiusM / Math.hypot(pose.position.x, pose.position.y)));
}

/** The strength of vertical edges at each lateral step outwards across one silhouette; `side` is -1 or 1. */
function sampleSilhouette(
  luma: LumaImage,
  view: CameraView,
  column: Column,
  side: number,
  halfStepCount: number,
): number[] {
  const angleRad = side * getTangentAngleRad(view, column.radiusM);
  const [projectCentre, projectNext] = [0, side * LATERAL_STEP_M].map((lateralM) =>
    createWallProjector(view, column.radiusM, lateralM),
  );
  const rows = Array.from({ length: WALL_ROW_COUNT }, (_, rowIndex) => {
    const z = column.floorZ + ((rowIndex + 1) / (WALL_ROW_COUNT + 1)) * column.heightM;
    const centre = projectCentre(angleRad, z);
    const next = projectNext(angleRad, z);
    return Float32Array.from({ length: 2 * halfStepCount + 3 }, (_value, index) => {
      const step = index - halfStepCount - 1;
      return sampleLuma(luma, centre.x + (next.x - centre.x) * step, centre.y + (next.y - centre.y) * step);
    });
  });
  return Array.from({ length: 2 * halfStepCount + 1 }, (_, index) =>
    getMedian(rows.map((row) => Math.abs(row[index + 2] - row[index]))),
  );
}

/** The lateral offset about which the two silhouettes mirror each other best. */
export function findAxis(luma: LumaImage, view: CameraView, column: Column, maxOffsetM: number): number {
  const maxShift = Math.ceil(maxOffsetM / LATERAL_STEP_M);
  const centre = maxShift + WALL_RADIUS_TOLERANCE;
  const [left, right] = [-1, 1].map((side) => sampleSilhouette(luma, view, column, side, centre));
  let best = { shift: 0, score: 0 };
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    let score = 0;
    for (let index = maxShift; index <= centre + WALL_RADIUS_TOLERANCE; index++)
      score += left[index - shift] * right[index + shift];
    if (score > best.score) best = { shift, score };
  }
  return best.shift * LATERAL_STEP_M;
}

/**
 * The sub-step position of the edge that peaks at `peakIndex`. Null when it is too weak to be a wall, or when a
 * stronger edge just outside it shows it to be a mark or a reflection on a wider tube.
 */
function locateWall(strengths: number[], peakIndex: number): number | null {
  const peak = strengths[peakIndex];
  const outerStrengths = strengths.slice(peakIndex + CENTROID_RADIUS, peakIndex + OUTER_CLEARANCE);
  if (outerStrengths.some((strength) => strength > peak)) return null;
  if (peak < Math.max(MIN_WALL_STRENGTH, MIN_WALL_PROMINENCE * getMedian(strengths))) return null;
  const indexes = range(peakIndex - CENTROID_RADIUS, peakIndex + CENTROID_RADIUS + 1);
  const getWeight = (index: number): number => Math.max(0, (strengths[index] ?? 0) - peak / 2);
  return sum(indexes, (index) => index * getWeight(index)) / sum(indexes, getWeight);
}

/** The strongest pair of walls whose axis is within `maxOffsetM` of the origin; null unless both are clear. */
export function findSilhouette(
  luma: LumaImage,
  view: CameraView,
  column: Column,
  maxOffsetM: number,
): Silhouette | null {
  const { radiusM } = column;
  const centreIndex = Math.ceil(maxOffsetM / LATERAL_STEP_M);
  const [left, right] = [-1, 1].map((side) => sampleSilhouette(luma, view, column, side, centreIndex));
  // Both profiles run outwards, so the sum of two indexes measures the width.
  const widthSteps = (2 * radiusM) / LATERAL_STEP_M;
  const maxExcessSteps = Math.floor(MAX_WIDTH_ERROR * widthSteps);
  let best = { leftIndex: 0, rightIndex: 0, score: 0 };
  for (let excessSteps = -maxExcessSteps; excessSteps <= maxExcessSteps; excessSteps++) {
    const prior = Math.exp(-((excessSteps / widthSteps / WIDTH_UNCERTAINTY) ** 2) / 2);
    for (let leftIndex = 0; leftIndex < left.length; leftIndex++) {
      const rightIndex = 2 * centreIndex - leftIndex + excessSteps;
      const score = prior * left[leftIndex] * (right[rightIndex] ?? 0);
      if (score > best.score) best = { leftIndex, rightIndex, score };
    }
  }
  const leftIndex = locateWall(left, best.leftIndex);
  const rightIndex = locateWall(right, best.rightIndex);
  if (leftIndex === null || rightIndex === null) return null;

  const tangentRad = getTangentAngleRad(view, radiusM);
  const depthM = Math.hypot(view.pose.position.x, view.pose.position.y) - radiusM * Math.cos(tangentRad);
  const [leftRad, rightRad] = [leftIndex, rightIndex].map((index) =>
    Math.atan2(radiusM * Math.sin(tangentRad) + (index - centreIndex) * LATERAL_STEP_M, depthM),
  );
  return { bearingRad: (rightRad - leftRad) / 2, halfWidthRad: (rightRad + leftRad) / 2 };
}
