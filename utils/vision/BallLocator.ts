import { clamp, getMedian } from '@/utils/geometry/scalar';

import { estimateShift, selectLandmarks } from './alignment';
import {
  BALL_AREA,
  type Cell,
  CELLS_PER_BALL,
  CENTROID_RADIUS,
  type Coverage,
  getCentroid,
  measureCoverage,
} from './ballDisc';
import type { ColumnFrame, ColumnGrid, ColumnPoint } from './column';
import { NO_SHIFT, sampleGrid } from './luma';
import type { Prediction } from './MotionModel';
import { SummedAreaTable } from './SummedAreaTable';

const CENTROID_ITERATION_COUNT = 3;
const GAIN_SAMPLE_COUNT = 37;
/** A cell counts as half changed at the largest of these: luma levels, median differences, ball contrasts. */
const MIN_THRESHOLD = 2.5;
const NOISE_THRESHOLD_FACTOR = 4;
const CONTRAST_THRESHOLD_FACTOR = 0.22;

/** A ball stands out from its own surroundings by about as much as it changed them; a ghost in a reference does not. */
const MIN_LOCAL_CONTRAST_RATIO = 0.4;
const MAX_BALL_SCALE = 1.8;
const BALL_SCALE_STEP = 1.04;

export interface BallMeasurement extends ColumnPoint, Coverage {
  /** Near 1 for a clear ball of the assumed size, and at most 0 for no ball. */
  score: number;
}

/** Grows the assumed size while the ball spills into the ring, as when it leaves the focus, and shrinks it back. */
export function adaptBallScale(ballScale: number, { disc, ring }: Coverage): number {
  if (disc > 0.85 && ring > 0.04) return Math.min(MAX_BALL_SCALE, ballScale * BALL_SCALE_STEP);
  return disc < 0.75 ? Math.max(1, ballScale / BALL_SCALE_STEP) : ballScale;
}

function createWindow({ u, v, uTolerance, vTolerance }: Prediction, ballScale: number): ColumnGrid {
  const step = ballScale / CELLS_PER_BALL;
  const halfColumnCount = Math.round(uTolerance / step + CENTROID_RADIUS);
  const halfRowCount = Math.round(vTolerance / step + CENTROID_RADIUS);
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

  /**
   * A cell has changed only if it differs from every one of `references`, so one of them may show a hand or
   * a bubble. `ballScale` is the ball's apparent diameter in column units.
   */
  measure(
    frame: ColumnFrame,
    references: ColumnFrame[],
    prediction: Prediction,
    ballScale: number,
  ): BallMeasurement {
    const grid = createWindow(prediction, ballScale);
    const cellCount = grid.columnCount * grid.rowCount;
    if (this.values.length < cellCount) {
      this.values = new Float32Array(cellCount);
      this.referenceValues = new Float32Array(cellCount);
      this.changes = new Float32Array(cellCount);
    }
    sampleGrid(frame, grid, NO_SHIFT, this.values);
    const landmarks = selectLandmarks(this.values, grid, prediction, 0.7 * ballScale);
    this.changes.fill(255, 0, cellCount);
    for (const reference of references) {
      sampleGrid(reference, grid, estimateShift(reference, landmarks), this.referenceValues);
      this.keepSmallerDifferences(cellCount);
    }
    const contrast = this.saturateDifferences(cellCount);

    let centre = this.findPeak(grid);
    for (let iteration = 0; iteration < CENTROID_ITERATION_COUNT; iteration++)
      centre = getCentroid(this.changes, grid, centre);
    const u = grid.u + centre.column * grid.uStep;
    const v = grid.v + centre.row * grid.vStep;
    const isPlausible =
      Math.abs(u - prediction.u) <= prediction.uTolerance &&
      Math.abs(v - prediction.v) <= prediction.vTolerance;
    const coverage = measureCoverage(this.changes, this.values, grid, centre);
    const isBall = isPlausible && coverage.localContrast >= MIN_LOCAL_CONTRAST_RATIO * contrast;
    return { u, v, ...coverage, score: isBall ? coverage.disc - 2 * coverage.ring : 0 };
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

  /** Maps differences in luma levels to changes from 0 to 1, and returns the ball's contrast in luma levels. */
  private saturateDifferences(cellCount: number): number {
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
    return contrast;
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
}
