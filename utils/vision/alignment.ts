import type { Pixel } from '@/types/geometry';
import { clamp, getMedian } from '@/utils/geometry/scalar';

import { type ColumnFrame, type ColumnGrid, type ColumnPoint, projectColumnPoint } from './column';
import { sampleLuma } from './luma';

/** The grid is divided into this many tiles on each axis, and each gives its strongest edge. */
const TILE_COUNT = 5;
const STEP_SIZES_PX = [1, 0.4];
const MAX_STEP_COUNT = 5;
/** A step must lower the cost by this factor, so that noise does not move a featureless window. */
const MIN_IMPROVEMENT = 0.93;

export interface Landmark extends ColumnPoint {
  value: number;
}

/** Picks edges that are spread over a sampled grid, at least `radius` away from `excluded`. */
export function selectLandmarks(
  values: Float32Array,
  grid: ColumnGrid,
  excluded: ColumnPoint,
  radius: number,
): Landmark[] {
  const { columnCount, rowCount } = grid;
  const strengths = new Array<number>(TILE_COUNT ** 2).fill(-1);
  const landmarks = new Array<Landmark>(TILE_COUNT ** 2);
  for (let rowIndex = 1; rowIndex < rowCount - 1; rowIndex++) {
    const v = grid.v + rowIndex * grid.vStep;
    const isRowExcluded = Math.abs(v - excluded.v) < radius;
    const firstTileIndex = Math.floor((rowIndex * TILE_COUNT) / rowCount) * TILE_COUNT;
    for (let columnIndex = 1 + (rowIndex % 2); columnIndex < columnCount - 1; columnIndex += 2) {
      const cellIndex = rowIndex * columnCount + columnIndex;
      const horizontal = values[cellIndex + 1] - values[cellIndex];
      const vertical = values[cellIndex + columnCount] - values[cellIndex];
      const strength = horizontal * horizontal + vertical * vertical;
      const tileIndex = firstTileIndex + (((columnIndex * TILE_COUNT) / columnCount) | 0);
      if (strength <= strengths[tileIndex]) continue;
      const u = grid.u + columnIndex * grid.uStep;
      if (isRowExcluded && Math.abs(u - excluded.u) < radius) continue;
      strengths[tileIndex] = strength;
      landmarks[tileIndex] = { u, v, value: values[cellIndex] };
    }
  }
  return landmarks.filter(Boolean);
}

/**
 * The pixel shift of `reference` that best matches the landmarks of another frame. It absorbs what the
 * poses miss: drift, rolling shutter, lens stabilisation, or a camera without poses.
 */
export function estimateShift(reference: ColumnFrame, landmarks: Landmark[]): Pixel {
  const { luma, projection } = reference;
  const pixels = landmarks.map(({ u, v }) => projectColumnPoint(projection, u, v));
  const ratios = pixels.map(({ x, y }, index) => (sampleLuma(luma, x, y) + 1) / (landmarks[index].value + 1));
  const gain = clamp(getMedian(ratios), 0.5, 2);

  function getCost(shiftX: number, shiftY: number, maxCost: number): number {
    let cost = 0;
    for (let index = 0; index < pixels.length && cost < maxCost; index++) {
      cost += Math.abs(
        sampleLuma(luma, pixels[index].x + shiftX, pixels[index].y + shiftY) - gain * landmarks[index].value,
      );
    }
    return cost;
  }

  const shift = { x: 0, y: 0 };
  let bestCost = getCost(0, 0, Infinity);
  function descendCost(stepX: number, stepY: number): boolean {
    let stepCount = 0;
    for (; stepCount < MAX_STEP_COUNT; stepCount++) {
      const maxCost = bestCost * MIN_IMPROVEMENT;
      const cost = getCost(shift.x + stepX, shift.y + stepY, maxCost);
      if (cost >= maxCost) break;
      bestCost = cost;
      shift.x += stepX;
      shift.y += stepY;
    }
    return stepCount > 0;
  }
  for (const stepPx of STEP_SIZES_PX) {
    if (!descendCost(0, stepPx)) descendCost(0, -stepPx);
    if (!descendCost(stepPx, 0)) descendCost(-stepPx, 0);
  }
  return shift;
}
