import { clamp, getMedian } from '@/utils/geometry/scalar';

import { estimateShift, selectLandmarks } from './alignment';
import type { ColumnFrame, ColumnGrid, ColumnPoint } from './column';
import { NO_SHIFT, sampleGrid } from './luma';
import type { Prediction } from './MotionModel';
import { SummedAreaTable } from './SummedAreaTable';

const CELLS_PER_BALL = 8;
/** Radii in cells. */
const BALL_RADIUS = CELLS_PER_BALL / 2;
const CENTROID_RADIUS = 5.5;
const RING_RADIUS = 7.5;
const BALL_AREA = Math.PI * BALL_RADIUS ** 2;
const CENTROID_ITERATION_COUNT = 3;
const GAIN_SAMPLE_COUNT = 37;
/** A cell counts as half changed at the largest of these: luma levels, median differences, ball contrasts. */
const MIN_THRESHOLD = 2.5;
const NOISE_THRESHOLD_FACTOR = 4;
const CONTRAST_THRESHOLD_FACTOR = 0.22;
/** The score of a ball that is fully visible. */
const FULL_SCORE = 0.64;

export interface BallMeasurement extends ColumnPoint {
  /** From 0 to 1. */
  confidence: number;
}

function createWindow({ u, v, uTolerance, vTolerance }: Prediction): ColumnGrid {
  const step = 1 / CELLS_PER_BALL;
  const halfColumnCount = Math.round(uTolerance * CELLS_PER_BALL + CENTROID_RADIUS);
  const halfRowCount = Math.round(vTolerance * CELLS_PER_BALL + CENTROID_RADIUS);
  return {
    u: u - halfColumnCount * step,
    v: v - halfRowCount * step,
    uStep: step,
    vStep: step,
    columnCount: 2 * halfColumnCount + 1,
    rowCount: 2 * halfRowCount + 1,
  };
}

/**
 * Measures the ball's centre in a window around a prediction, as the centroid of what differs from frames
 * in which the ball was elsewhere. The difference saturates, so the centroid follows the ball's outline
 * whatever its shading and whether it is darker or lighter than the background.
 */
export class BallLocator {
  private values = new Float32Array(0);
  private referenceValues = new Float32Array(0);
  private changes = new Float32Array(0);
  private readonly histogram = new Uint16Array(256);
  private readonly changeSums = new SummedAreaTable();

  /** A cell has changed only if it differs from every one of `references`, so one of them may show a hand or a bubble. */
  measure(frame: ColumnFrame, references: ColumnFrame[], prediction: Prediction): BallMeasurement {
    const grid = createWindow(prediction);
    const cellCount = grid.columnCount * grid.rowCount;
    if (this.values.length < cellCount) {
      this.values = new Float32Array(cellCount);
      this.referenceValues = new Float32Array(cellCount);
      this.changes = new Float32Array(cellCount);
    }
    sampleGrid(frame, grid, NO_SHIFT, this.values);
    const landmarks = selectLandmarks(this.values, grid, prediction, 0.7);
    this.changes.fill(255, 0, cellCount);
    for (const reference of references) {
      sampleGrid(reference, grid, estimateShift(reference, landmarks), this.referenceValues);
      this.keepSmallerDifferences(cellCount);
    }
    this.saturateDifferences(cellCount);

    let centre = this.findPeak(grid);
    for (let iteration = 0; iteration < CENTROID_ITERATION_COUNT; iteration++)
      centre = this.getCentroid(grid, centre);
    const u = grid.u + centre.column * grid.uStep;
    const v = grid.v + centre.row * grid.vStep;
    const isPlausible =
      Math.abs(u - prediction.u) <= prediction.uTolerance &&
      Math.abs(v - prediction.v) <= prediction.vTolerance;
    return { u, v, confidence: isPlausible ? clamp(this.getScore(grid, centre) / FULL_SCORE, 0, 1) : 0 };
  }

  private keepSmallerDifferences(cellCount: number): void {
    const { values, referenceValues, changes } = this;
    const ratios: number[] = [];
    for (let sampleIndex = 0; sampleIndex < GAIN_SAMPLE_COUNT; sampleIndex++) {
      const cellIndex = Math.floor(((sampleIndex + 0.5) * cellCount) / GAIN_SAMPLE_COUNT);
      ratios.push((values[cellIndex] + 1) / (referenceValues[cellIndex] + 1));
    }
    const gain = clamp(getMedian(ratios), 0.5, 2);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const difference = values[cellIndex] - gain * referenceValues[cellIndex];
      const magnitude = difference < 0 ? -difference : difference;
      if (magnitude < changes[cellIndex]) changes[cellIndex] = magnitude;
    }
  }

  /** Maps differences in luma levels to changes from 0 to 1. */
  private saturateDifferences(cellCount: number): void {
    const { changes } = this;
    const histogram = this.histogram.fill(0);
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) histogram[changes[cellIndex] | 0]++;
    const noise = this.getLevelAtRank(cellCount / 2);
    const contrast = this.getLevelAtRank(cellCount - BALL_AREA / 3);
    const threshold = Math.max(
      MIN_THRESHOLD,
      NOISE_THRESHOLD_FACTOR * noise,
      CONTRAST_THRESHOLD_FACTOR * contrast,
    );
    const cubedThreshold = threshold ** 3;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const difference = changes[cellIndex];
      const cubedDifference = difference * difference * difference;
      changes[cellIndex] = cubedDifference / (cubedDifference + cubedThreshold);
    }
  }

  private getLevelAtRank(rank: number): number {
    const { histogram } = this;
    let level = 0;
    let remainingCount = rank;
    while (remainingCount > histogram[level]) remainingCount -= histogram[level++];
    return level + remainingCount / histogram[level];
  }

  private findPeak({ columnCount, rowCount }: ColumnGrid): Cell {
    const { changeSums } = this;
    changeSums.build(this.changes, columnCount, rowCount);
    const margin = Math.floor(CENTROID_RADIUS);
    let peak = { column: margin, row: margin };
    let peakScore = -Infinity;
    for (let row = margin; row < rowCount - margin; row += 2) {
      for (let column = margin; column < columnCount - margin; column += 2) {
        const score =
          changeSums.getSquareSum(column, row, 3) - 0.25 * changeSums.getSquareSum(column, row, 6);
        if (score <= peakScore) continue;
        peakScore = score;
        peak = { column, row };
      }
    }
    return peak;
  }

  /** One mean-shift step with a disc whose edge fades over about a cell. */
  private getCentroid({ columnCount, rowCount }: ColumnGrid, centre: Cell): Cell {
    const { changes } = this;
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

  /** High when the ball's disc has changed and the ring around it has not. */
  private getScore(
    { columnCount, rowCount }: ColumnGrid,
    { column: centreColumn, row: centreRow }: Cell,
  ): number {
    const { changes } = this;
    const firstColumn = Math.max(0, Math.ceil(centreColumn - RING_RADIUS));
    const lastColumn = Math.min(columnCount - 1, centreColumn + RING_RADIUS);
    const lastRow = Math.min(rowCount - 1, centreRow + RING_RADIUS);
    let discSum = 0;
    let ringSum = 0;
    let ringCount = 0;
    for (let row = Math.max(0, Math.ceil(centreRow - RING_RADIUS)); row <= lastRow; row++) {
      const rowOffset = row - centreRow;
      for (let column = firstColumn; column <= lastColumn; column++) {
        const columnOffset = column - centreColumn;
        const squaredRadius = rowOffset * rowOffset + columnOffset * columnOffset;
        if (squaredRadius <= BALL_RADIUS * BALL_RADIUS) {
          discSum += changes[row * columnCount + column];
        } else if (
          squaredRadius > CENTROID_RADIUS * CENTROID_RADIUS &&
          squaredRadius <= RING_RADIUS * RING_RADIUS
        ) {
          ringSum += changes[row * columnCount + column];
          ringCount++;
        }
      }
    }
    return discSum / BALL_AREA - (2 * ringSum) / ringCount;
  }
}

/** A position in the window, in cells. */
interface Cell {
  column: number;
  row: number;
}
