import type { ColumnPoint, TimedColumnPoint } from './column';

/** Distances are in ball diameters. */
const MIN_POINT_SPACING = 0.25;
const VELOCITY_BASELINE = 8;
const MIN_POINT_COUNT = 4;
const MIN_TOLERANCE = 0.45;
const MAX_TOLERANCE = 3;

/** The ball is expected within the tolerances of (u, v). */
export interface Prediction extends ColumnPoint {
  uTolerance: number;
  vTolerance: number;
}

/** Predicts the ball's position at any time from the nearest known point and the recent velocity. */
export class MotionModel {
  private readonly points: TimedColumnPoint[];

  /** `points` are at least two, in order of time. */
  constructor(points: TimedColumnPoint[]) {
    this.points = [...points];
  }

  /** Ignores a point that lies between known ones. */
  addPoint(point: TimedColumnPoint): void {
    const { points } = this;
    if (point.tMs < points[0].tMs) points.unshift(point);
    if (point.tMs <= points[points.length - 1].tMs) return;
    if (points.length > 2 && points[points.length - 1].v - points[points.length - 2].v < MIN_POINT_SPACING)
      points.pop();
    points.push(point);
    while (points.length > MIN_POINT_COUNT && point.v - points[1].v > VELOCITY_BASELINE) points.shift();
  }

  predictV(tMs: number): number {
    const nearest = this.findNearestPoint(tMs);
    return nearest.v + this.getVelocity() * (tMs - nearest.tMs);
  }

  predict(tMs: number, frameIntervalMs: number): Prediction {
    const nearest = this.findNearestPoint(tMs);
    const travel = this.getVelocity() * (tMs - nearest.tMs);
    // A camera with uneven frames can be off by most of one frame's travel.
    const timingTolerance = 0.7 * Math.min(Math.abs(travel), Math.abs(this.getVelocity()) * frameIntervalMs);
    return {
      u: nearest.u,
      v: nearest.v + travel,
      uTolerance: Math.min(1, MIN_TOLERANCE + 0.02 * Math.abs(travel)),
      vTolerance: Math.min(MAX_TOLERANCE, MIN_TOLERANCE + timingTolerance + 0.05 * Math.abs(travel)),
    };
  }

  private getVelocity(): number {
    const first = this.points[0];
    const last = this.points[this.points.length - 1];
    return (last.v - first.v) / (last.tMs - first.tMs);
  }

  private findNearestPoint(tMs: number): TimedColumnPoint {
    const { points } = this;
    let index = points.length - 1;
    while (index > 0 && tMs - points[index - 1].tMs < points[index].tMs - tMs) index--;
    return points[index];
  }
}
