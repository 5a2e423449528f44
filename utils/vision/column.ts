import type { LumaImage } from '@/types/camera';
import type { Pixel, Rectangle } from '@/types/geometry';
import { getBoundingRectangle } from '@/utils/geometry/rectangle';

/**
 * Column coordinates are fixed to the tube and scaled so that the ball appears as a circle of diameter 1:
 * u runs right from the centre line, and v runs down from the surface.
 */
export interface ColumnPoint {
  u: number;
  v: number;
}

export interface TimedColumnPoint extends ColumnPoint {
  tMs: number;
}

/** The ball's centre stays within |u| ≤ halfWidth and 0 ≤ v ≤ height. */
export interface ColumnExtent {
  halfWidth: number;
  height: number;
}

/** Coefficients of u, v and 1. */
type LinearForm = readonly [number, number, number];

/** Homography from column coordinates to the pixel (x / w, y / w). */
export interface ColumnProjection {
  x: LinearForm;
  y: LinearForm;
  w: LinearForm;
}

export interface ColumnFrame {
  tMs: number;
  luma: LumaImage;
  projection: ColumnProjection;
}

export function projectColumnPoint({ x, y, w }: ColumnProjection, u: number, v: number): Pixel {
  const scale = 1 / (w[0] * u + w[1] * v + w[2]);
  return { x: (x[0] * u + x[1] * v + x[2]) * scale, y: (y[0] * u + y[1] * v + y[2]) * scale };
}

/** The pixel bounds of the column rectangle with the opposite corners `start` and `end`. */
export function projectColumnBox(
  projection: ColumnProjection,
  start: ColumnPoint,
  end: ColumnPoint,
): Rectangle {
  return getBoundingRectangle([
    projectColumnPoint(projection, start.u, start.v),
    projectColumnPoint(projection, end.u, start.v),
    projectColumnPoint(projection, start.u, end.v),
    projectColumnPoint(projection, end.u, end.v),
  ]);
}

/** Cell (columnIndex, rowIndex) is centred at (u + columnIndex · uStep, v + rowIndex · vStep). */
export interface ColumnGrid extends ColumnPoint {
  uStep: number;
  vStep: number;
  columnCount: number;
  rowCount: number;
}
