import type { CaptureStatus } from '@/types/detector';
import type { Tube } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { KeyEvent, TrackPoint } from '@/types/run';
import { clamp } from '@/utils/geometry/scalar';
import { GRAVITY_M_S2 } from '@/utils/physics/stokes';

const MAX_GAP_MS = 300;
/** A speed is the mean over this much travel, in ball diameters. */
const SPEED_BASELINE = 2;
/** Bounds the extrapolation to the surface when the ball is first seen far below it. */
const MAX_ENTRY_LEAD_MS = 1000;
/** A ball that is released just above the surface reaches it at about this speed, in m/s. */
const IMPACT_SPEED = 0.4;
/** The floor slows the ball within about this distance, and hides it from a high camera. */
const MIN_FLOOR_ZONE_M = 0.015;
const FLOOR_ZONE_DIAMETERS = 2.5;

/** Derives the status and the key events of a drop from its located points. */
export class FallMonitor {
  status: CaptureStatus = 'armed';
  /** The points of the latest `SPEED_BASELINE`. */
  private readonly points: TrackPoint[] = [];
  private hasEntered = false;
  private arrivalMs = Infinity;
  private readonly ballDiameterM: number;
  /** How far the impact puts the ball ahead of a fall at its terminal velocity. */
  private readonly impactLeadMs: number;
  private readonly restingZ: number;
  private readonly floorZoneZ: number;

  constructor(
    private readonly tube: Tube,
    { params, liquid }: Conditions,
    private readonly armedMs: number,
  ) {
    const ballDiameterM = params.ballDiameterMm / 1000;
    this.ballDiameterM = ballDiameterM;
    const buoyancyFactor =
      (params.ballDensityKgM3 - liquid.densityKgM3) / (params.ballDensityKgM3 + liquid.densityKgM3 / 2);
    this.impactLeadMs = (1000 * IMPACT_SPEED) / (GRAVITY_M_S2 * buoyancyFactor);
    this.restingZ = tube.floorZ + ballDiameterM / 2;
    const zoneM = Math.max(MIN_FLOOR_ZONE_M, FLOOR_ZONE_DIAMETERS * ballDiameterM);
    this.floorZoneZ = this.restingZ + Math.min(zoneM, (tube.surfaceZ - tube.floorZ) / 4);
  }

  /** `newPoints` are all that the tracker will find up to `tMs`. Returns the new events. */
  update(newPoints: TrackPoint[], tMs: number): KeyEvent[] {
    const events = newPoints.flatMap((point) => this.addPoint(point));
    const last = this.points.at(-1);
    if (!last || !this.hasEntered) return events;
    if (last.z < this.floorZoneZ && tMs >= this.arrivalMs) {
      this.status = 'done';
      events.push({ tMs: Math.max(this.arrivalMs, last.tMs), kind: 'bottom' });
    } else if (last.z >= this.floorZoneZ) {
      events.push(...this.checkGap(last, tMs));
    }
    return events;
  }

  private checkGap(last: TrackPoint, tMs: number): KeyEvent[] {
    if (this.status !== 'tracking' || tMs - last.tMs <= MAX_GAP_MS) return [];
    this.status = 'lost';
    return [{ tMs: last.tMs, kind: 'trackingLost' }];
  }

  private addPoint(point: TrackPoint): KeyEvent[] {
    const { points } = this;
    const previous = points.at(-1);
    const events = previous ? this.checkGap(previous, point.tMs) : [];
    if (this.status === 'lost') events.push({ tMs: point.tMs, kind: 'trackingRegained' });
    if (this.hasEntered) this.status = 'tracking';

    points.push(point);
    const baselineM = SPEED_BASELINE * this.ballDiameterM;
    while (this.hasEntered && points.length > 2 && points[1].z - point.z >= baselineM) points.shift();
    const first = points[0];
    const travelM = first.z - point.z;
    if (travelM < (this.hasEntered ? this.ballDiameterM : baselineM)) return events;

    if (!this.hasEntered) {
      this.hasEntered = true;
      this.status = 'tracking';
      events.push({ tMs: this.estimateEntryMs(), kind: 'enterLiquid' });
    }
    // The estimate only moves while the ball is still clear of the floor, or of earlier balls that lie on it.
    if (!previous || previous.z >= this.floorZoneZ || this.arrivalMs === Infinity) {
      this.arrivalMs = point.tMs + (Math.max(0, point.z - this.restingZ) * (point.tMs - first.tMs)) / travelM;
    }
    return events;
  }

  /** Extrapolates to the surface. The speed comes from the later points, since the meniscus hides part of the first ones. */
  private estimateEntryMs(): number {
    const { points } = this;
    const last = points[points.length - 1];
    const start = points.findLast(({ z }) => z - last.z >= this.ballDiameterM) ?? points[0];
    const msPerM = (last.tMs - start.tMs) / (start.z - last.z);
    const entryMs = Math.max(
      ...[points[0], start].map(({ tMs, z }) => tMs - (this.tube.surfaceZ - z) * msPerM),
    );
    return clamp(
      entryMs + this.impactLeadMs,
      Math.max(this.armedMs, points[0].tMs - MAX_ENTRY_LEAD_MS),
      points[0].tMs,
    );
  }
}
