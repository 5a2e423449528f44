import { containsPixel } from '@/utils/geometry/rectangle';
import { clamp, getMedian } from '@/utils/geometry/scalar';

import { type ColumnExtent, type ColumnFrame, projectColumnPoint, type TimedColumnPoint } from './column';
import { SummedAreaTable } from './SummedAreaTable';

const CELLS_PER_BALL = 3;
const MIN_ROW_COUNT = 7 * CELLS_PER_BALL;
const MAX_TAP_COUNT_PER_AXIS = 3;
const GAIN_SAMPLE_COUNT = 47;
const BACKGROUND_TIME_CONSTANT_MS = 700;
/** A row that was not sampled for this long starts a new background. */
const MAX_ROW_AGE_MS = 500;
/** In luma levels. Keeps the block noise of a compressed, static image from counting as change. */
const MIN_DEVIATION = 0.6;
/** A cell that differs from its background by this many mean deviations counts as half changed. */
const CHANGE_THRESHOLD = 3;
const MIN_CANDIDATE_SCORE = 0.3;
const MAX_CANDIDATE_COUNT = 4;

/**
 * Finds ball-sized changes in a horizontal band of the column. The band is decimated to three cells per
 * ball diameter, so the cost does not depend on the image size. Each cell learns its own mean and
 * deviation, which silences graduation marks that shake with the phone.
 */
export class CandidateSearch {
  private readonly columnCount: number;
  private readonly totalRowCount: number;
  private readonly bandRowCount: number;
  private readonly means: Float32Array;
  private readonly deviations: Float32Array;
  private readonly rowSampleCounts: Uint32Array;
  private readonly rowTimesMs: Float64Array;
  /** These two cover the band only. */
  private readonly values: Float32Array;
  private readonly changes: Float32Array;
  private readonly changeSums = new SummedAreaTable();

  constructor(extent: ColumnExtent, maxCellCount: number) {
    this.columnCount = Math.max(CELLS_PER_BALL, Math.round(2 * extent.halfWidth * CELLS_PER_BALL));
    this.totalRowCount = Math.ceil(extent.height * CELLS_PER_BALL);
    this.bandRowCount = Math.min(
      this.totalRowCount,
      Math.max(MIN_ROW_COUNT, Math.floor(maxCellCount / this.columnCount)),
    );
    this.means = new Float32Array(this.columnCount * this.totalRowCount);
    this.deviations = new Float32Array(this.means.length);
    this.rowSampleCounts = new Uint32Array(this.totalRowCount);
    this.rowTimesMs = new Float64Array(this.totalRowCount).fill(-Infinity);
    this.values = new Float32Array(this.columnCount * this.bandRowCount);
    this.changes = new Float32Array(this.values.length);
  }

  /** Searches the band that is centred at `centreV` as far as the column allows. Best candidate first. */
  findCandidates(frame: ColumnFrame, centreV: number): TimedColumnPoint[] {
    const firstRow = clamp(
      Math.round(centreV * CELLS_PER_BALL - this.bandRowCount / 2),
      0,
      this.totalRowCount - this.bandRowCount,
    );
    this.sampleBand(frame, firstRow);
    const gain = this.estimateGain(firstRow);
    for (let rowIndex = 0; rowIndex < this.bandRowCount; rowIndex++)
      this.updateRow(rowIndex, firstRow + rowIndex, gain, frame.tMs);
    return this.findPeaks().map(({ columnIndex, rowIndex }) => ({
      tMs: frame.tMs,
      u: this.getU(columnIndex),
      v: this.getV(firstRow + rowIndex),
    }));
  }

  private getU(columnIndex: number): number {
    return (columnIndex + 0.5 - this.columnCount / 2) / CELLS_PER_BALL;
  }

  private getV(rowIndex: number): number {
    return (rowIndex + 0.5) / CELLS_PER_BALL;
  }

  /** Averages a few pixels for each cell. A cell outside the crop becomes -1. */
  private sampleBand({ luma, projection }: ColumnFrame, firstRow: number): void {
    const { columnCount, values } = this;
    const { pixels, region, xStride, yStride } = luma;
    const origin = projectColumnPoint(projection, 0, this.getV(firstRow));
    const below = projectColumnPoint(projection, 0, this.getV(firstRow + 1));
    const cellSizePx = Math.hypot(below.x - origin.x, below.y - origin.y);
    const tapCount = clamp(Math.round(cellSizePx), 1, MAX_TAP_COUNT_PER_AXIS);
    const tapPositions = Array.from({ length: tapCount }, (_, index) =>
      Math.round(((index + 0.5) / tapCount - 0.5) * cellSizePx),
    );
    const tapOffsets = tapPositions.flatMap((y) => tapPositions.map((x) => x * xStride + y * yStride));
    const totalTapCount = tapOffsets.length;
    const margin = Math.ceil(cellSizePx / 2);
    const interior = {
      x: region.x + margin,
      y: region.y + margin,
      width: region.width - 2 * margin,
      height: region.height - 2 * margin,
    };
    const offset = luma.offset - region.x * xStride - region.y * yStride;

    for (let rowIndex = 0, cellIndex = 0; rowIndex < this.bandRowCount; rowIndex++) {
      const v = this.getV(firstRow + rowIndex);
      const start = projectColumnPoint(projection, this.getU(0), v);
      const end = projectColumnPoint(projection, this.getU(columnCount - 1), v);
      const isRowInside = containsPixel(interior, start) && containsPixel(interior, end);
      const xStep = (end.x - start.x) / (columnCount - 1);
      const yStep = (end.y - start.y) / (columnCount - 1);
      let { x, y } = start;
      for (const rowEnd = cellIndex + columnCount; cellIndex < rowEnd; cellIndex++, x += xStep, y += yStep) {
        if (!isRowInside && !containsPixel(interior, { x, y })) {
          values[cellIndex] = -1;
          continue;
        }
        const index = offset + ((x + 0.5) | 0) * xStride + ((y + 0.5) | 0) * yStride;
        let sum = 0;
        for (let tapIndex = 0; tapIndex < totalTapCount; tapIndex++)
          sum += pixels[index + tapOffsets[tapIndex]];
        values[cellIndex] = sum / totalTapCount;
      }
    }
  }

  /** The factor that undoes flicker and exposure changes. */
  private estimateGain(firstRow: number): number {
    const ratios: number[] = [];
    for (let sampleIndex = 0; sampleIndex < GAIN_SAMPLE_COUNT; sampleIndex++) {
      const cellIndex = Math.floor(((sampleIndex + 0.5) * this.values.length) / GAIN_SAMPLE_COUNT);
      const mean = this.means[firstRow * this.columnCount + cellIndex];
      if (mean > 0 && this.values[cellIndex] > 0) ratios.push(mean / this.values[cellIndex]);
    }
    return ratios.length > 0 ? clamp(getMedian(ratios), 0.5, 2) : 1;
  }

  /** Compares one row with its background, then moves the background towards it. */
  private updateRow(bandRow: number, columnRow: number, gain: number, tMs: number): void {
    const { columnCount, values, changes, means, deviations } = this;
    const ageMs = tMs - this.rowTimesMs[columnRow];
    const sampleCount = ageMs > MAX_ROW_AGE_MS ? 1 : this.rowSampleCounts[columnRow] + 1;
    this.rowSampleCounts[columnRow] = sampleCount;
    this.rowTimesMs[columnRow] = tMs;
    const rate = Math.max(1 / sampleCount, Math.min(0.25, ageMs / BACKGROUND_TIME_CONSTANT_MS));

    let modelIndex = columnRow * columnCount;
    for (
      let cellIndex = bandRow * columnCount, rowEnd = cellIndex + columnCount;
      cellIndex < rowEnd;
      cellIndex++, modelIndex++
    ) {
      const value = values[cellIndex] * gain;
      const mean = means[modelIndex];
      if (sampleCount === 1 || value < 0 || mean < 0) {
        means[modelIndex] = value;
        deviations[modelIndex] = MIN_DEVIATION;
        changes[cellIndex] = 0;
        continue;
      }
      const deviation = deviations[modelIndex];
      const threshold = CHANGE_THRESHOLD * (deviation + MIN_DEVIATION);
      const difference = value - mean;
      const magnitude = difference < 0 ? -difference : difference;
      changes[cellIndex] = (magnitude * magnitude) / (magnitude * magnitude + threshold * threshold);
      // Clipping the update keeps a slow ball out of the background while it crosses the cell.
      const clipped = magnitude < threshold ? magnitude : threshold;
      means[modelIndex] = mean + rate * (difference < 0 ? -clipped : clipped);
      deviations[modelIndex] = deviation + rate * (clipped - deviation);
    }
  }

  /** Cells whose 3 × 3 neighbourhood changed while the ring around it did not, which a hand fails. */
  private findPeaks(): { columnIndex: number; rowIndex: number }[] {
    const { columnCount, changes, changeSums } = this;
    changeSums.build(changes, columnCount, this.bandRowCount);
    let peaks: { columnIndex: number; rowIndex: number; score: number }[] = [];
    for (let cellIndex = 0; cellIndex < changes.length; cellIndex++) {
      if (changes[cellIndex] < 0.4) continue;
      const columnIndex = cellIndex % columnCount;
      const rowIndex = (cellIndex - columnIndex) / columnCount;
      const centre = changeSums.getSquareSum(columnIndex, rowIndex, 1) / 9;
      if (centre < MIN_CANDIDATE_SCORE) continue;
      const ring =
        (changeSums.getSquareSum(columnIndex, rowIndex, 4) -
          changeSums.getSquareSum(columnIndex, rowIndex, 2)) /
        (81 - 25);
      const score = centre - 1.5 * ring;
      if (score >= MIN_CANDIDATE_SCORE) peaks.push({ columnIndex, rowIndex, score });
    }

    const strongestPeaks = [];
    while (peaks.length > 0 && strongestPeaks.length < MAX_CANDIDATE_COUNT) {
      const best = peaks.reduce((a, b) => (b.score > a.score ? b : a));
      strongestPeaks.push(best);
      peaks = peaks.filter(
        (peak) =>
          Math.max(Math.abs(peak.columnIndex - best.columnIndex), Math.abs(peak.rowIndex - best.rowIndex)) >
          CELLS_PER_BALL,
      );
    }
    return strongestPeaks;
  }
}
