import type { Pixel, Rectangle } from '@/types/geometry';
import { containsPixel, expandRectangle, intersectRectangles } from '@/utils/geometry/rectangle';

import { adaptBallScale, BallLocator, type BallMeasurement } from './BallLocator';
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
import { selectReferences } from './referenceFrames';

const RECENT_FRAME_COUNT = 24;
const KEYFRAME_COUNT = 5;
const IDLE_KEYFRAME_INTERVAL_MS = 800;
/** Distances are in ball diameters. */
const KEYFRAME_SPACING = 1.5;
const COLUMN_MARGIN = 1.5;

/** Spreads the frames that precede a confirmation over several calls. */
const MAX_MEASUREMENTS_PER_FRAME = 3;
/** After this many frames without the ball, the coarse search resumes, or the rewind ends. */
const MAX_MISS_COUNT = 3;
/** Nearer to the surface, part of the ball is still in the air. */
const MIN_DEPTH = 0.3;
/** A ball near the far wall is magnified more, and a parameter may be mistyped. Another scale must gain this score. */
const BALL_SCALES = [1, 1.35];
const MIN_SCALE_GAIN = 0.03;
/** The confidence is 1 from this score, and a detection needs half of it. */
const FULL_SCORE = 0.64;

export interface BallDetection<Frame> extends BallMeasurement {
  /** Its pixels are valid until the next call of `processFrame`. */
  frame: Frame;
  pixel: Pixel;
  /** From 0.5 to 1. */
  confidence: number;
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
  /** The earliest measured frame while a new tracklet is being extended backwards. */
  private rewindMs: number | null = null;
  /** Measured and not yet returned. */
  private readonly detections: BallDetection<Frame>[] = [];
  private lastDetection: TimedColumnPoint = { tMs: -Infinity, u: 0, v: -Infinity };
  private keyframeV = -Infinity;
  private missCount = 0;
  private ballScale = 1;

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

  /** Whether a ball was confirmed and has not been seen since `tMs`. */
  isMissingSince(tMs: number): boolean {
    return this.motion !== null && !this.hasBacklog() && this.lastDetection.tMs < tMs;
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
      const isLost = this.missCount >= MAX_MISS_COUNT && this.measuredUntilMs >= previousMs;
      if (!this.motion || isLost) this.searchFrame(copy);
    }
    return this.measureBacklog();
  }

  /** Measures some of the frames that await it. Without a frame budget, call it while `hasBacklog`. */
  measureBacklog(): BallDetection<Frame>[] {
    const { motion } = this;
    if (!motion) return [];
    for (let count = 0; count < MAX_MEASUREMENTS_PER_FRAME && this.hasBacklog(); count++) {
      if (this.rewindMs === null) this.measureNextFrame(motion);
      else this.measurePreviousFrame(motion, this.rewindMs);
    }
    return this.rewindMs === null ? this.detections.splice(0) : [];
  }

  /** Extends a new tracklet back in time, as far as the ball is visible. */
  private measurePreviousFrame(motion: MotionModel, rewindMs: number): void {
    const frame = this.recentFrames.frames.findLast(
      ({ tMs }) => tMs < rewindMs && tMs > this.lastDetection.tMs,
    );
    if (!frame || this.missCount >= MAX_MISS_COUNT) {
      this.rewindMs = null;
      this.missCount = 0;
      return;
    }
    const detection = this.detectBall(frame, motion, this.ballScale);
    this.rewindMs = frame.tMs;
    this.missCount = detection ? 0 : this.missCount + 1;
    if (!detection) return;
    motion.addPoint({ tMs: frame.tMs, u: detection.u, v: detection.v });
    this.detections.unshift(detection);
  }

  private measureNextFrame(motion: MotionModel): void {
    const frame = this.recentFrames.frames.find(({ tMs }) => tMs > this.measuredUntilMs);
    if (!frame) return;
    const detection = this.detectBall(frame, motion, this.ballScale);
    this.measuredUntilMs = frame.tMs;
    this.missCount = detection ? 0 : this.missCount + 1;
    if (!detection) return;
    this.lastDetection = { tMs: frame.tMs, u: detection.u, v: detection.v };
    motion.addPoint(this.lastDetection);
    this.detections.push(detection);
    this.ballScale = adaptBallScale(this.ballScale, detection);
    if (detection.v - this.keyframeV < KEYFRAME_SPACING) return;
    this.keyframes.push(frame, frame.luma.region);
    this.keyframeV = detection.v;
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
    if (!tracklet || !motion) return;
    this.motion = motion;
    this.rewindMs = tracklet[0].tMs;
    this.measuredUntilMs =
      this.recentFrames.frames.findLast(({ tMs }) => tMs < tracklet[0].tMs)?.tMs ?? -Infinity;
    this.missCount = 0;
    this.linker.clear();
  }

  /** The tracklet's motion, if the locator finds a ball at its end and, higher up, at its middle. */
  private verifyTracklet(points: TimedColumnPoint[]): MotionModel | null {
    const motion = new MotionModel(points);
    const detectAtPoint = ({ tMs }: TimedColumnPoint, ballScale: number): BallDetection<Frame> | null => {
      const frame = this.recentFrames.frames.find((recentFrame) => recentFrame.tMs >= tMs);
      return frame ? this.detectBall(frame, motion, ballScale) : null;
    };
    let last: BallDetection<Frame> | null = null;
    for (const ballScale of this.motion ? [this.ballScale] : BALL_SCALES) {
      const detection = detectAtPoint(points[points.length - 1], ballScale);
      if (!detection || (last && detection.score < last.score + MIN_SCALE_GAIN)) continue;
      last = detection;
      this.ballScale = ballScale;
    }
    const middle = last && detectAtPoint(points[(points.length - 1) >> 1], this.ballScale);
    return last && middle && last.v > middle.v ? motion : null;
  }

  private detectBall(frame: Frame, motion: MotionModel, ballScale: number): BallDetection<Frame> | null {
    const prediction = motion.predict(frame.tMs, this.frameIntervalMs);
    const isInCrop = ({ luma, projection }: ColumnFrame): boolean =>
      containsPixel(luma.region, projectColumnPoint(projection, prediction.u, prediction.v - 0.5)) &&
      containsPixel(luma.region, projectColumnPoint(projection, prediction.u, prediction.v + 0.5));
    const isInColumn = prediction.v >= -MIN_DEPTH && prediction.v <= this.extent.height + COLUMN_MARGIN;
    if (!isInColumn || !isInCrop(frame)) return null;
    const references = selectReferences(
      frame.tMs,
      motion,
      { recentFrames: this.recentFrames.frames, keyframes: this.keyframes.frames },
      isInCrop,
    );
    if (references.length === 0) return null;
    const measurement = this.locator.measure(frame, references, prediction, ballScale);
    if (measurement.score < FULL_SCORE / 2 || measurement.v < MIN_DEPTH) return null;
    return {
      ...measurement,
      frame,
      confidence: Math.min(1, measurement.score / FULL_SCORE),
      pixel: projectColumnPoint(frame.projection, measurement.u, measurement.v),
    };
  }
}
