import type { ColumnGrid } from './column';

export const CELLS_PER_BALL = 8;
/** Radii in cells. */
const BALL_RADIUS = CELLS_PER_BALL / 2;
export const CENTROID_RADIUS = 5.5;
const RING_RADIUS = 7.5;
export const BALL_AREA = Math.PI * BALL_RADIUS ** 2;

/** A fractional position in a grid. */
export interface Cell {
  column: number;
  row: number;
}

export interface Coverage {
  /** The changed fractions of the ball's disc and of the ring around it. */
  disc: number;
  ring: number;
  /** The root mean square of the disc's luma about the ring's mean luma. */
  localContrast: number;
}

/** One mean-shift step over `changes`, with a disc whose edge fades over about a cell. */
export function getCentroid(
  changes: Float32Array,
  { columnCount, rowCount }: ColumnGrid,
  centre: Cell,
): Cell {
  const { column: centreColumn, row: centreRow } = centre;
  const firstColumn = Math.max(0, Math.ceil(centreColumn - CENTROID_RADIUS));
  const lastColumn = Math.min(columnCount - 1, centreColumn + CENTROID_RADIUS);
  const lastRow = Math.min(rowCount - 1, centreRow + CENTROID_RADIUS);
  let weightSum = 1e-6;
  let columnMoment = 0;
  let rowMoment = 0;
  for (let row = Math.max(0, Math.ceil(centreRow - CENTROID_RADIUS)); row <= lastRow; row++) {
    const rowOffset = row - centreRow;
    const squaredHalfChord = CENTROID_RADIUS * CENTROID_RADIUS - rowOffset * rowOffset;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const columnOffset = column - centreColumn;
      const depth = (squaredHalfChord - columnOffset * columnOffset) / (2 * CENTROID_RADIUS);
      if (depth <= 0) continue;
      const weight = changes[row * columnCount + column] * (depth < 1 ? depth : 1);
      weightSum += weight;
      columnMoment += weight * columnOffset;
      rowMoment += weight * rowOffset;
    }
  }
  return { column: centreColumn + columnMoment / weightSum, row: centreRow + rowMoment / weightSum };
}

export function measureCoverage(
  changes: Float32Array,
  lumas: Float32Array,
  { columnCount, rowCount }: ColumnGrid,
  centre: Cell,
): Coverage {
  const { column: centreColumn, row: centreRow } = centre;
  const firstColumn = Math.max(0, Math.ceil(centreColumn - RING_RADIUS));
  const lastColumn = Math.min(columnCount - 1, centreColumn + RING_RADIUS);
  const lastRow = Math.min(rowCount - 1, centreRow + RING_RADIUS);
  const disc = { count: 0, changeSum: 0, lumaSum: 0, squaredLumaSum: 0 };
  const ring = { count: 0, changeSum: 0, lumaSum: 0 };
  for (let row = Math.max(0, Math.ceil(centreRow - RING_RADIUS)); row <= lastRow; row++) {
    const rowOffset = row - centreRow;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const columnOffset = column - centreColumn;
      const squaredRadius = rowOffset * rowOffset + columnOffset * columnOffset;
      const index = row * columnCount + column;
      if (squaredRadius <= BALL_RADIUS * BALL_RADIUS) {
        disc.count++;
        disc.changeSum += changes[index];
        disc.lumaSum += lumas[index];
        disc.squaredLumaSum += lumas[index] * lumas[index];
      } else if (
        squaredRadius > CENTROID_RADIUS * CENTROID_RADIUS &&
        squaredRadius <= RING_RADIUS * RING_RADIUS
      ) {
        ring.count++;
        ring.changeSum += changes[index];
        ring.lumaSum += lumas[index];
      }
    }
  }
  const ringLuma = ring.lumaSum / ring.count;
  const variance = (disc.squaredLumaSum - 2 * ringLuma * disc.lumaSum) / disc.count + ringLuma * ringLuma;
  return {
    disc: disc.changeSum / BALL_AREA,
    ring: ring.changeSum / ring.count,
    localContrast: Math.sqrt(Math.max(0, variance)),
  };
}
