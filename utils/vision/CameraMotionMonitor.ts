import type { TimeWindow } from '@/types/analysis';
import type { ScaleHandles } from '@/types/calibration';
import type { LumaImage } from '@/types/camera';

/** Shifts are searched in steps of this fraction of the column's length, or of one pixel if that is more. */
const STEP_FRACTION = 0.001;
const SEARCH_RADIUS_STEPS = 16;
/** A gradient is the luma difference between the samples this many steps to either side. */
const GRADIENT_RADIUS_STEPS = 2;
const TILE_COLUMN_COUNT = 6;
const TILE_ROW_COUNT = 24;
/** In luma levels. Weaker gradients are mostly noise. */
const MIN_GRADIENT = 8;
/** A shift must lower the cost to this fraction of the unshifted one, so that noise does not slide along a wall. */
const MAX_COST_RATIO = 0.9;
/** Below this mean cost in both orientations the edges are in place, and the search is skipped. */
const MAX_UNSHIFTED_COST = 0.3;
/** Above this mean cost of an edge nothing matches, so the scene has left the search range. */
const MAX_MATCH_COST = 0.75;
const CHECK_INTERVAL_MS = 100;
/** A hand in front of the tube disturbs a few frames, so the largest shifts are ignored. */
const SHIFT_QUANTILE = 0.9;
/** As fractions of the column's length, which is about the relative error that they can add to the speed. */
const MAX_FIXED_SHIFT = 0.003;
const MAX_DRIFT_SHIFT = 0.01;

export interface CameraMotion {
  kind: 'fixed' | 'drifted' | 'moved';
  /** A lower bound when it exceeds the search radius. */
  shiftPx: number;
}

interface Edge {
  x: number;
  y: number;
  isVertical: boolean;
  gradient: number;
}

/** Measures how far the scene shifts in the image of a camera that is meant to be fixed. */
export class CameraMotionMonitor {
  private readonly columnPx: number;
  private readonly stepPx: number;
  private readonly edgesByOrientation: Edge[][];
  private readonly edges: Edge[];
  private readonly shifts: { tMs: number; shiftPx: number }[] = [];

  /** `reference` is the frame that the handles were marked on. Later frames must cover the same region. */
  constructor(reference: LumaImage, { topPixel, bottomPixel }: ScaleHandles) {
    this.columnPx = Math.hypot(topPixel.x - bottomPixel.x, topPixel.y - bottomPixel.y);
    this.stepPx = Math.max(1, Math.round(STEP_FRACTION * this.columnPx));
    this.edgesByOrientation = [true, false].map((isVertical) => this.findEdges(reference, isVertical));
    this.edges = this.edgesByOrientation.flat();
  }

  addFrame(tMs: number, luma: LumaImage): void {
    if (tMs - (this.shifts.at(-1)?.tMs ?? -Infinity) < CHECK_INTERVAL_MS) return;
    this.shifts.push({ tMs, shiftPx: this.measureShiftPx(luma) });
  }

  assessMotion({ startMs, endMs }: TimeWindow): CameraMotion {
    const shiftsPx = this.shifts
      .filter(({ tMs }) => tMs >= startMs - CHECK_INTERVAL_MS && tMs <= endMs)
      .map(({ shiftPx }) => shiftPx)
      .sort((first, second) => first - second);
    const shiftPx = shiftsPx[Math.floor(SHIFT_QUANTILE * (shiftsPx.length - 1))] ?? 0;
    // One diagonal step is the resolution of the search.
    if (shiftPx <= Math.max(MAX_FIXED_SHIFT * this.columnPx, 1.5 * this.stepPx))
      return { kind: 'fixed', shiftPx };
    return { kind: shiftPx <= MAX_DRIFT_SHIFT * this.columnPx ? 'drifted' : 'moved', shiftPx };
  }

  /** `x` and `y` are relative to the region. */
  private getGradient(luma: LumaImage, x: number, y: number, isVertical: boolean): number {
    const { pixels, offset, xStride, yStride } = luma;
    const index = offset + x * xStride + y * yStride;
    const indexStep = GRADIENT_RADIUS_STEPS * this.stepPx * (isVertical ? xStride : yStride);
    return pixels[index + indexStep] - pixels[index - indexStep];
  }

  /** The strongest edge of one orientation in each tile. */
  private findEdges(luma: LumaImage, isVertical: boolean): Edge[] {
    const { width, height } = luma.region;
    const marginPx = (SEARCH_RADIUS_STEPS + GRADIENT_RADIUS_STEPS) * this.stepPx;
    const edgesByTile = new Map<number, Edge>();
    for (let y = marginPx; y < height - marginPx; y += this.stepPx) {
      const firstTileIndex = Math.floor((y * TILE_ROW_COUNT) / height) * TILE_COLUMN_COUNT;
      for (let x = marginPx; x < width - marginPx; x += this.stepPx) {
        const tileIndex = firstTileIndex + Math.floor((x * TILE_COLUMN_COUNT) / width);
        const gradient = this.getGradient(luma, x, y, isVertical);
        if (Math.abs(gradient) > Math.abs(edgesByTile.get(tileIndex)?.gradient ?? MIN_GRADIENT))
          edgesByTile.set(tileIndex, { x, y, isVertical, gradient });
      }
    }
    return [...edgesByTile.values()];
  }

  /** Each edge adds at most 1, so that the ball, a hand or a reflection cannot outweigh the rest. */
  private getCost(luma: LumaImage, edges: Edge[], shiftX: number, shiftY: number, maxCost: number): number {
    let cost = 0;
    for (const { x, y, isVertical, gradient } of edges) {
      cost += Math.min(
        1,
        Math.abs(this.getGradient(luma, x + shiftX, y + shiftY, isVertical) / gradient - 1),
      );
      if (cost >= maxCost) break;
    }
    return cost;
  }

  private measureShiftPx(luma: LumaImage): number {
    const isUnshifted = this.edgesByOrientation.every(
      (edges) => this.getCost(luma, edges, 0, 0, Infinity) <= MAX_UNSHIFTED_COST * edges.length,
    );
    if (isUnshifted) return 0;

    const radiusPx = SEARCH_RADIUS_STEPS * this.stepPx;
    let bestCost = MAX_COST_RATIO * this.getCost(luma, this.edges, 0, 0, Infinity);
    let shiftPx = 0;
    for (let shiftY = -radiusPx; shiftY <= radiusPx; shiftY += this.stepPx) {
      for (let shiftX = -radiusPx; shiftX <= radiusPx; shiftX += this.stepPx) {
        const cost = this.getCost(luma, this.edges, shiftX, shiftY, bestCost);
        if (cost >= bestCost) continue;
        bestCost = cost;
        shiftPx = Math.hypot(shiftX, shiftY);
      }
    }
    return bestCost > MAX_MATCH_COST * this.edges.length ? radiusPx : shiftPx;
  }
}
