import type { Pixel, Rectangle } from '@/types/geometry';
import { containsPixel, expandRectangle, intersectRectangles } from '@/utils/geometry/rectangle';

import { BallLocator, type BallMeasurement } from './BallLocator';
import { CandidateLinker } from './CandidateLinker';
import { CandidateSearch } from './CandidateSearch';
import {
  type ColumnExtent,
  type ColumnFrame,
  projectColumnBox,
  projectColumnPoint,
  type TimedColumnPoint,
} from './column';
import { FrameQueue } from './FrameQueue';
import { MotionModel } from './MotionModel';

const RECENT_FRAME_COUNT = 24;
const KEYFRAME_COUNT = 5;
const IDLE_KEYFRAME_INTERVAL_MS = 800;
/** Distances are in ball diameters. */
const KEYFRAME_SPACING = 1.5;
const COLUMN_MARGIN = 1.5;
const MIN_REFERENCE_DISTANCE = 1.3;
const PREFERRED_REFERENCE_DISTANCE = 2;
/** Spreads the frames that precede a confirmation over several calls. */
const MAX_MEASUREMENTS_PER_FRAME = 3;
/** The coarse search resumes after this many frames without the ball. */
const MAX_MISS_COUNT = 3;
export const MIN_CONFIDENCE = 0.5;

export interface BallDetection<Frame> extends BallMeasurement {
  /** Its pixels are valid until the next call of `processFrame`. */
  frame: Frame;
  pixel: Pixel;
}

/**
 * Finds and follows one descending ball in pixels; it knows nothing of poses or metres. A coarse search
 * proposes a tracklet, the locator verifies it, and tracking then starts from the frames kept before it.
 */
export class BallTracker<Frame extends ColumnFrame> {
  private readonly recentFrames = new FrameQueue<Frame>(RECENT_FRAME_COUNT);
  private readonly keyframes = new FrameQueue<Frame>(KEYFRAME_COUNT);
  private readonly search: CandidateSearch;
  private readonly linker = new CandidateLinker();
  private readonly locator = new BallLocator();
  private motion: MotionModel | null = null;
  private frameIntervalMs = 0;
  private measuredUntilMs = -Infinity;
  private lastDetection = { tMs: -Infinity, v: -Infinity };
  private keyframeV = -Infinity;
  private missCount = 0;

  /** `maxSearchCellCount` limits the height of the band that the coarse search covers in one frame. */
  constructor(
    private readonly extent: ColumnExtent,
    maxSearchCellCount: number,
  ) {
    this.search = new CandidateSearch(extent, maxSearchCellCount);
  }

  /** Whether frames that were kept still await their measurement. */
  hasBacklog(): boolean {
    return this.motion !== null && this.recentFrames.frames.some(({ tMs }) => tMs > this.measuredUntilMs);
  }

  /** Returns the new detections in order of time. They may belong to earlier frames. */
  processFrame(frame: Frame): BallDetection<Frame>[] {
    const region = intersectRectangles(this.getColumnRegion(frame), frame.luma.region);
    const previousMs = this.recentFrames.frames.at(-1)?.tMs ?? -Infinity;
    if (region && Math.min(region.width, region.height) > 2 && frame.tMs > previousMs) {
      const intervalMs = Number.isFinite(previousMs) ? frame.tMs - previousMs : 0;
      this.frameIntervalMs += (intervalMs - this.frameIntervalMs) * (this.frameIntervalMs > 0 ? 0.2 : 1);
      const copy = this.recentFrames.push(frame, region);
      const keyframeMs = this.keyframes.frames.at(-1)?.tMs ?? -Infinity;
      if (!this.motion && frame.tMs - keyframeMs >= IDLE_KEYFRAME_INTERVAL_MS)
        this.keyframes.push(copy, region);
      if (!this.motion || (this.missCount >= MAX_MISS_COUNT && this.measuredUntilMs >= previousMs))
        this.searchFrame(copy);
    }
    return this.measureBacklog();
  }

  /** Measures some of the frames that await it. At the end of a video, call it while `hasBacklog`. */
  measureBacklog(): BallDetection<Frame>[] {
    const { motion } = this;
    if (!motion) return [];
    const detections: BallDetection<Frame>[] = [];
    let measurementCount = 0;
    for (const frame of this.recentFrames.frames) {
      if (frame.tMs <= this.measuredUntilMs) continue;
      if (measurementCount === MAX_MEASUREMENTS_PER_FRAME) break;
      this.measuredUntilMs = frame.tMs;
      this.missCount++;
      const v = motion.predictV(frame.tMs);
      if (v < -0.5 || v > this.extent.height + COLUMN_MARGIN) continue;
      measurementCount++;
      const detection = this.detectBall(frame, motion);
      if (!detection) continue;
      this.acceptDetection(detection, motion);
      detections.push(detection);
    }
    return detections;
  }

  private getColumnRegion({ projection }: Frame): Rectangle {
    const u = this.extent.halfWidth + COLUMN_MARGIN;
    const start = { u: -u, v: -COLUMN_MARGIN };
    return expandRectangle(
      projectColumnBox(projection, start, { u, v: this.extent.height + COLUMN_MARGIN }),
      4,
    );
  }

  private searchFrame(frame: Frame): void {
    const candidates = this.search.findCandidates(frame, this.motion?.predictV(frame.tMs) ?? 0);
    const tracklet = this.linker.addCandidates(candidates.filter(({ v }) => v > this.lastDetection.v - 1));
    const motion = tracklet && this.verifyTracklet(tracklet);
    if (!motion) return;
    this.motion = motion;
    this.measuredUntilMs = this.lastDetection.tMs;
    this.missCount = 0;
    this.linker.clear();
  }

  /** The tracklet's motion, if the locator finds a ball at its end and, higher up, at its middle. */
  private verifyTracklet(points: TimedColumnPoint[]): MotionModel | null {
    const motion = new MotionModel(points);
    const detectAt = ({ tMs }: TimedColumnPoint): BallMeasurement | null => {
      const frame = this.recentFrames.frames.find((recentFrame) => recentFrame.tMs >= tMs);
      return frame ? this.detectBall(frame, motion) : null;
    };
    const last = detectAt(points[points.length - 1]);
    const middle = last && detectAt(points[(points.length - 1) >> 1]);
    return last && middle && last.v > middle.v ? motion : null;
  }

  private detectBall(frame: Frame, motion: MotionModel): BallDetection<Frame> | null {
    const prediction = motion.predict(frame.tMs, this.frameIntervalMs);
    const isInCrop = ({ luma, projection }: Frame): boolean =>
      containsPixel(luma.region, projectColumnPoint(projection, prediction.u, prediction.v - 0.5)) &&
      containsPixel(luma.region, projectColumnPoint(projection, prediction.u, prediction.v + 0.5));
    if (!isInCrop(frame)) return null;
    const references = this.selectReferences(frame, motion, isInCrop);
    if (references.length === 0) return null;
    const measurement = this.locator.measure(frame, references, prediction);
    if (measurement.confidence < MIN_CONFIDENCE) return null;
    return {
      ...measurement,
      frame,
      pixel: projectColumnPoint(frame.projection, measurement.u, measurement.v),
    };
  }

  /**
   * Up to two frames in which the ball is clear of its position in `frame`: the nearest in time, which has
   * the least drift, and a keyframe, which predates any occlusion. They may be later than `frame`.
   */
  private selectReferences(frame: Frame, motion: MotionModel, isInCrop: (frame: Frame) => boolean): Frame[] {
    const v = motion.predictV(frame.tMs);
    const findNearest = (frames: Frame[], minDistance: number, otherV = v): Frame | undefined =>
      [...frames]
        .sort((a, b) => Math.abs(a.tMs - frame.tMs) - Math.abs(b.tMs - frame.tMs))
        .find((reference) => {
          const referenceV = motion.predictV(reference.tMs);
          return (
            Math.abs(referenceV - v) >= minDistance &&
            Math.abs(referenceV - otherV) >= 1 &&
            isInCrop(reference)
          );
        });
    const allFrames = [...this.recentFrames.frames, ...this.keyframes.frames];
    const first =
      findNearest(allFrames, PREFERRED_REFERENCE_DISTANCE) ?? findNearest(allFrames, MIN_REFERENCE_DISTANCE);
    if (!first) return [];
    const firstV = motion.predictV(first.tMs);
    const second =
      findNearest(this.keyframes.frames, PREFERRED_REFERENCE_DISTANCE, firstV) ??
      findNearest(allFrames, PREFERRED_REFERENCE_DISTANCE, firstV);
    return second ? [first, second] : [first];
  }

  private acceptDetection({ frame, u, v }: BallDetection<Frame>, motion: MotionModel): void {
    motion.addPoint({ tMs: frame.tMs, u, v });
    this.lastDetection = { tMs: frame.tMs, v };
    this.missCount = 0;
    if (v - this.keyframeV < KEYFRAME_SPACING) return;
    this.keyframes.push(frame, frame.luma.region);
    this.keyframeV = v;
  }
}
