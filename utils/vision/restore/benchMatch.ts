import { range } from 'd3-array';

import { getCellPositionM, type BenchMap } from './benchMap';

/** Maps the saved anchor's plane to the live one. An error in AR's plane height only changes `scale`. */
export interface Similarity {
  headingRad: number;
  scale: number;
  xM: number;
  yM: number;
}

export interface Match {
  transform: Similarity;
  /** Normalised cross-correlation over the cells that both maps show. */
  correlation: number;
  overlapM2: number;
}

/** The visible cells of a map, at their positions in metres. */
export interface CellList {
  xs: Float32Array;
  ys: Float32Array;
  values: Float32Array;
  /** The area that each listed cell stands for. */
  cellAreaM2: number;
}

const HEADING_STEP_RAD = (2 * Math.PI) / 180;
const SEARCH_SCALES = [0.92, 1, 1.08];
const MAX_SHIFT_CELLS = 3;
/** Distance from the base at which steps of heading and scale move a cell as far as a step of shift. */
const LEVER_ARM_M = 0.12;
const MAX_SCALE_ERROR = 0.2;
const MAX_REFINEMENT_COUNT = 12;

export function listVisibleCells(map: BenchMap, stride = 1): CellList {
  const indexes = range(0, map.mask.length, stride).filter((index) => map.mask[index]);
  return {
    xs: Float32Array.from(indexes, (index) => getCellPositionM(map, index % map.size)),
    ys: Float32Array.from(indexes, (index) => getCellPositionM(map, Math.floor(index / map.size))),
    values: Float32Array.from(indexes, (index) => map.values[index]),
    cellAreaM2: stride * map.cellM ** 2,
  };
}

export function applySimilarity(
  { headingRad, scale, xM, yM }: Similarity,
  x: number,
  y: number,
): { x: number; y: number } {
  const [cosine, sine] = [scale * Math.cos(headingRad), scale * Math.sin(headingRad)];
  return { x: xM + cosine * x - sine * y, y: yM + sine * x + cosine * y };
}

/** Calls `visit` for each cell that `live` shows too, with the bilinear value there. */
export function visitOverlap(
  cells: CellList,
  live: BenchMap,
  transform: Similarity,
  visit: (cellIndex: number, liveValue: number) => void,
): void {
  const { values, mask, size, cellM } = live;
  const cosine = (transform.scale * Math.cos(transform.headingRad)) / cellM;
  const sine = (transform.scale * Math.sin(transform.headingRad)) / cellM;
  const originColumn = transform.xM / cellM + (size - 1) / 2;
  const originRow = transform.yM / cellM + (size - 1) / 2;
  const { xs, ys } = cells;
  for (let cellIndex = 0; cellIndex < xs.length; cellIndex++) {
    const column = originColumn + cosine * xs[cellIndex] - sine * ys[cellIndex];
    const row = originRow + sine * xs[cellIndex] + cosine * ys[cellIndex];
    if (column < 0 || row < 0 || column >= size - 1 || row >= size - 1) continue;
    const index = (row | 0) * size + (column | 0);
    if (!(mask[index] && mask[index + 1] && mask[index + size] && mask[index + size + 1])) continue;
    const columnFraction = column - (column | 0);
    const upper = values[index] + (values[index + 1] - values[index]) * columnFraction;
    const lower = values[index + size] + (values[index + size + 1] - values[index + size]) * columnFraction;
    visit(cellIndex, upper + (lower - upper) * (row - (row | 0)));
  }
}

function evaluateMatch(cells: CellList, live: BenchMap, transform: Similarity): Match {
  let [product, savedEnergy, liveEnergy, count] = [0, 0, 0, 0];
  visitOverlap(cells, live, transform, (cellIndex, liveValue) => {
    const savedValue = cells.values[cellIndex];
    product += savedValue * liveValue;
    savedEnergy += savedValue * savedValue;
    liveEnergy += liveValue * liveValue;
    count++;
  });
  return {
    transform,
    correlation: product / Math.sqrt(savedEnergy * liveEnergy) || 0,
    overlapM2: count * cells.cellAreaM2,
  };
}

/** Chance correlations shrink with the square root of the overlap, so this compares matches fairly. */
export function getSignificance({ correlation, overlapM2 }: Match): number {
  return correlation * Math.sqrt(overlapM2);
}

/** Neighbouring headings take turns at the scales, which covers all three for the cost of fewer. */
export const SEARCH_STARTS = range(0, 2 * Math.PI, HEADING_STEP_RAD).map((headingRad, index) => ({
  headingRad,
  scale: SEARCH_SCALES[index % SEARCH_SCALES.length],
}));

/** The best whole-cell shift at one heading and scale. Cells that `live` does not show are 0 and add nothing. */
export function searchShifts(
  cells: CellList,
  live: BenchMap,
  { headingRad, scale }: Pick<Similarity, 'headingRad' | 'scale'>,
): Match {
  const { values, size, cellM } = live;
  const cosine = (scale * Math.cos(headingRad)) / cellM;
  const sine = (scale * Math.sin(headingRad)) / cellM;
  const width = 2 * MAX_SHIFT_CELLS + 1;
  const products = new Float32Array(width * width);
  cells.values.forEach((value, cellIndex) => {
    const [x, y] = [cells.xs[cellIndex], cells.ys[cellIndex]];
    const left = Math.round((size - 1) / 2 + cosine * x - sine * y) - MAX_SHIFT_CELLS;
    const top = Math.round((size - 1) / 2 + sine * x + cosine * y) - MAX_SHIFT_CELLS;
    if (left < 0 || top < 0 || left + width > size || top + width > size) return;
    for (let rowIndex = 0, shiftIndex = 0; rowIndex < width; rowIndex++) {
      for (let index = (top + rowIndex) * size + left, end = index + width; index < end; index++) {
        products[shiftIndex++] += value * values[index];
      }
    }
  });
  const bestIndex = products.indexOf(Math.max(...products));
  return evaluateMatch(cells, live, {
    headingRad,
    scale,
    xM: ((bestIndex % width) - MAX_SHIFT_CELLS) * cellM,
    yM: (Math.floor(bestIndex / width) - MAX_SHIFT_CELLS) * cellM,
  });
}

/** Coordinate ascent from `start`, in steps that move the bench by about `stepM`. */
export function refineMatch(cells: CellList, live: BenchMap, start: Similarity, stepM: number): Match {
  const steps: Similarity = {
    xM: stepM,
    yM: stepM,
    headingRad: stepM / LEVER_ARM_M,
    scale: stepM / LEVER_ARM_M,
  };
  let best = evaluateMatch(cells, live, start);
  for (let passIndex = 0; passIndex < MAX_REFINEMENT_COUNT; passIndex++) {
    const previous = best;
    for (const parameter of ['xM', 'yM', 'headingRad', 'scale'] as const) {
      for (const sign of [1, -1]) {
        const transform = {
          ...best.transform,
          [parameter]: best.transform[parameter] + sign * steps[parameter],
        };
        const match = evaluateMatch(cells, live, transform);
        if (match.correlation > best.correlation && Math.abs(transform.scale - 1) <= MAX_SCALE_ERROR) {
          best = match;
          break;
        }
      }
    }
    if (best === previous) break;
  }
  return best;
}

/** How far apart two transforms put a typical cell. */
export function getSeparationM(first: Similarity, second: Similarity): number {
  const headingChord = 2 * Math.abs(Math.sin((first.headingRad - second.headingRad) / 2));
  return Math.hypot(first.xM - second.xM, first.yM - second.yM, LEVER_ARM_M * headingChord);
}
