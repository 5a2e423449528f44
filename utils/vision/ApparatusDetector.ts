import type { DetectionBoxes } from '@/types/detector';
import { getMedian } from '@/utils/geometry/scalar';

import { type ColumnFrame, type ColumnGrid, projectColumnBox } from './column';
import { NO_SHIFT, sampleGrid } from './luma';
import type { TubeColumn } from './TubeColumn';

/** Between two detections the boxes follow the pose. */
const DETECTION_INTERVAL_MS = 250;
/** Lateral distances are in tube radii, and vertical ones in column heights. */
const WALL_SEARCH_RANGE = 0.4;
const WALL_GRID = { columnCount: 25, rowCount: 15 };
const MAX_WIDTH_ERROR = 0.25;
const SURFACE_SEARCH_RANGE = 0.06;
const SURFACE_GRID = { columnCount: 7, rowCount: 49 };
const MAX_HEADROOM = 0.3;
const RIM_GRID = { columnCount: 7, rowCount: 24 };
/** An edge must step by this many luma levels, and by this multiple of the typical step beside it. */
const MIN_EDGE_STRENGTH = 1.5;
const MIN_EDGE_PROMINENCE = 1.8;

/** In column coordinates. */
interface Outline {
  leftU: number;
  rightU: number;
  rimV: number;
  surfaceV: number | null;
}

/** Of the clear edges, the one nearest to the middle, where the calibration expects it. */
function findEdgeIndex(strengths: number[]): number | null {
  const minStrength = Math.max(
    MIN_EDGE_STRENGTH,
    MIN_EDGE_PROMINENCE * getMedian(strengths),
    Math.max(...strengths) / 2,
  );
  const getOffset = (index: number): number => Math.abs(index - (strengths.length - 1) / 2);
  const indexes = [...strengths.keys()].filter((index) => strengths[index] >= minStrength);
  return indexes.sort((a, b) => getOffset(a) - getOffset(b))[0] ?? null;
}

/** Finds the tube's walls, its rim and the liquid's surface as edges near where the calibration expects them. */
export class ApparatusDetector {
  private readonly values = new Float32Array(
    Math.max(...[WALL_GRID, SURFACE_GRID, RIM_GRID].map((grid) => grid.columnCount * grid.rowCount)),
  );
  private outline: Outline | null = null;
  private detectedMs = -Infinity;

  constructor(private readonly column: TubeColumn) {}

  detect(frame: ColumnFrame): Pick<DetectionBoxes, 'cylinder' | 'liquid'> {
    const { width, height } = frame.luma.region;
    if (Math.min(width, height) < 2) return { cylinder: null, liquid: null };
    if (Math.abs(frame.tMs - this.detectedMs) >= DETECTION_INTERVAL_MS) {
      this.outline = this.findOutline(frame);
      this.detectedMs = frame.tMs;
    }
    if (!this.outline) return { cylinder: null, liquid: null };
    const { leftU, rightU, rimV, surfaceV } = this.outline;
    const corner = { u: rightU, v: this.column.extent.height };
    return {
      cylinder: projectColumnBox(frame.projection, { u: leftU, v: rimV }, corner),
      liquid:
        surfaceV === null ? null : projectColumnBox(frame.projection, { u: leftU, v: surfaceV }, corner),
    };
  }

  private findOutline(frame: ColumnFrame): Outline | null {
    const { extent, tube } = this.column;
    // The silhouette is at the depth of the axis, behind the plane of the column coordinates.
    const radius = extent.halfWidth * (1 - tube.outerRadiusM / tube.distanceM);
    const leftU = this.findWall(frame, -radius);
    const rightU = this.findWall(frame, radius);
    if (leftU === null || rightU === null || Math.abs((rightU - leftU) / (2 * radius) - 1) > MAX_WIDTH_ERROR)
      return null;
    const surfaceV = this.findSurface(frame, (leftU + rightU) / 2, radius);
    const rimV = Math.min(surfaceV ?? 0, this.findRim(frame, leftU), this.findRim(frame, rightU));
    return { leftU, rightU, rimV, surfaceV };
  }

  private findWall(frame: ColumnFrame, expectedU: number): number | null {
    const { columnCount, rowCount } = WALL_GRID;
    const range = WALL_SEARCH_RANGE * Math.abs(expectedU);
    const vStep = this.column.extent.height / (rowCount + 1);
    const grid = {
      ...WALL_GRID,
      u: expectedU - range,
      uStep: (2 * range) / (columnCount - 1),
      v: vStep,
      vStep,
    };
    sampleGrid(frame, grid, NO_SHIFT, this.values);
    const strengths = Array.from({ length: columnCount - 2 }, (_, index) =>
      this.getMedianStep(index, 2, columnCount, rowCount),
    );
    const edgeIndex = findEdgeIndex(strengths);
    return edgeIndex === null ? null : grid.u + (edgeIndex + 1) * grid.uStep;
  }

  /** The surface spans the tube, which a graduation mark does not. */
  private findSurface(frame: ColumnFrame, centreU: number, radius: number): number | null {
    const { columnCount, rowCount } = SURFACE_GRID;
    const range = SURFACE_SEARCH_RANGE * this.column.extent.height;
    const grid = {
      ...SURFACE_GRID,
      u: centreU - radius / 2,
      uStep: radius / (columnCount - 1),
      v: -range,
      vStep: (2 * range) / (rowCount - 1),
    };
    sampleGrid(frame, grid, NO_SHIFT, this.values);
    const strengths = Array.from({ length: rowCount - 2 }, (_, index) =>
      this.getMedianStep(index * columnCount, 2 * columnCount, 1, columnCount),
    );
    const edgeIndex = findEdgeIndex(strengths);
    return edgeIndex === null ? null : grid.v + (edgeIndex + 1) * grid.vStep;
  }

  /** Follows the wall at `wallU` upwards from the surface until it fades. */
  private findRim(frame: ColumnFrame, wallU: number): number {
    const { columnCount, rowCount } = RIM_GRID;
    const { halfWidth, height } = this.column.extent;
    const uStep = 0.05 * halfWidth;
    const grid: ColumnGrid = {
      ...RIM_GRID,
      u: wallU - (uStep * (columnCount - 1)) / 2,
      uStep,
      v: 0,
      vStep: (-MAX_HEADROOM * height) / rowCount,
    };
    sampleGrid(frame, grid, NO_SHIFT, this.values);
    const contrasts = Array.from({ length: rowCount }, (_, rowIndex) => {
      const row = this.values.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
      return Math.max(...row) - Math.min(...row);
    });
    const minContrast = Math.max(2 * MIN_EDGE_STRENGTH, 0.35 * getMedian(contrasts.slice(1, 6)));
    const endIndex = contrasts.findIndex((contrast) => contrast < minContrast);
    return (endIndex < 0 ? rowCount : endIndex) * grid.vStep;
  }

  /** The median of |values[i + stepStride] − values[i]| along a line of `count` cells from `firstIndex`. */
  private getMedianStep(firstIndex: number, stepStride: number, lineStride: number, count: number): number {
    const steps: number[] = [];
    for (let index = firstIndex; steps.length < count; index += lineStride) {
      steps.push(Math.abs(this.values[index + stepStride] - this.values[index]));
    }
    return getMedian(steps);
  }
}
