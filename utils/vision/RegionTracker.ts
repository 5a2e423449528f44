import type { LumaImage } from '@/types/camera';
import type { Pixel, Rectangle } from '@/types/geometry';

import { type BallDetection, BallTracker } from './BallTracker';
import type { ColumnFrame, ColumnProjection } from './column';

/** A tube widens the ball by up to the refractive index and a flat wall not at all; this lies between. */
const ASSUMED_ASPECT_RATIO = 1.2;

export interface PixelDetection extends Pixel {
  tMs: number;
  confidence: number;
}

function createPixelDetection({ frame, pixel, confidence }: BallDetection<ColumnFrame>): PixelDetection {
  return { tMs: frame.tMs, ...pixel, confidence };
}

/** The `BallTracker` for a fixed camera without poses. The ball may appear anywhere in `region`. */
export class RegionTracker {
  private readonly tracker: BallTracker<ColumnFrame>;
  private readonly projection: ColumnProjection;

  constructor(region: Rectangle, ballDiameterPx: number) {
    const ballWidthPx = ballDiameterPx * ASSUMED_ASPECT_RATIO;
    this.projection = {
      x: [ballWidthPx, 0, region.x + region.width / 2],
      y: [0, ballDiameterPx, region.y],
      w: [0, 0, 1],
    };
    this.tracker = new BallTracker(
      { halfWidth: region.width / ballWidthPx / 2, height: region.height / ballDiameterPx },
      Infinity,
    );
  }

  /** Returns the new detections, which may belong to earlier frames. */
  processFrame(tMs: number, luma: LumaImage): PixelDetection[] {
    const detections = this.tracker.processFrame({ tMs, luma, projection: this.projection });
    while (this.tracker.hasBacklog()) detections.push(...this.tracker.measureBacklog());
    return detections.map(createPixelDetection);
  }
}
