import type { ScaleHandles } from '@/types/calibration';
import type { CameraFrame } from '@/types/camera';
import type {
  CaptureStatus,
  CreateDetector,
  Detector,
  DetectorResult,
  DetectorSetup,
} from '@/types/detector';
import type { CameraView, Rectangle, Size, Tube } from '@/types/geometry';
import type { Observation, TrackPoint } from '@/types/run';
import { locateObservation } from '@/utils/geometry/locate';
import { getCameraPoseInAnchor } from '@/utils/geometry/pose';
import { expandRectangle, intersectRectangles } from '@/utils/geometry/rectangle';
import { solveTube } from '@/utils/geometry/tube';

import { ApparatusDetector } from './ApparatusDetector';
import { type BallDetection, BallTracker } from './BallTracker';
import { type ColumnFrame, type ColumnProjection, projectColumnBox } from './column';
import { FallMonitor } from './FallMonitor';
import { HandleTracker } from './HandleTracker';
import { TubeColumn } from './TubeColumn';

/** About 90 mm below the surface for a 5 mm ball in a 40 mm tube. */
const MAX_SEARCH_CELL_COUNT = 900;
/** The crop reaches this far above the surface, as a fraction of the column, to include the rim. */
const CROP_HEADROOM = 0.3;
/** As a fraction of the image's longer side. A crop arrives a few frames after it is requested. */
const CROP_MARGIN = 0.025;
const CROP_ALIGNMENT_PX = 16;

/** Something that sinks a little and then vanishes for this long was not the drop. */
const FALSE_START_TIMEOUT_MS = 500;

interface PosedFrame extends ColumnFrame {
  view: CameraView;
  handles?: ScaleHandles | null;
}

type FallUpdate = Pick<DetectorResult, 'observations' | 'points' | 'events'>;

class VisionDetector implements Detector {
  private readonly column: TubeColumn;
  private readonly apparatus: ApparatusDetector;
  private readonly handleTracker: HandleTracker;
  private tracker: BallTracker<PosedFrame> | null = null;
  private monitor: FallMonitor | null = null;
  /** Held back until the monitor confirms the entry. */
  private observations: Observation[] = [];
  private points: TrackPoint[] = [];

  constructor(
    private readonly tube: Tube,
    private readonly setup: DetectorSetup,
    private readonly maxSearchCellCount: number,
  ) {
    this.column = new TubeColumn(tube, setup.params.ballDiameterMm / 1000);
    this.apparatus = new ApparatusDetector(this.column);
    this.handleTracker = new HandleTracker(tube, setup.scaleMarks.pose.position);
  }

  arm(): void {
    this.tracker ??= new BallTracker(this.column.extent, this.maxSearchCellCount);
  }

  processFrame(cameraFrame: CameraFrame): DetectorResult {
    const frame = this.createPosedFrame(cameraFrame);
    const tracker = this.getStatus() === 'done' ? null : this.tracker;
    const detections =
      tracker && frame ? tracker.processFrame({ ...frame, handles: this.trackHandles(frame) }) : [];
    const update = tracker
      ? this.updateFall(tracker, detections, cameraFrame.tMs)
      : { observations: [], points: [], events: [] };
    const ball = detections.find((detection) => detection.frame.tMs === cameraFrame.tMs);
    return {
      ...update,
      status: this.getStatus(),
      boxes: {
        ball: ball
          ? projectColumnBox(
              ball.frame.projection,
              { u: ball.u - 0.5, v: ball.v - 0.5 },
              { u: ball.u + 0.5, v: ball.v + 0.5 },
            )
          : null,
        ...(frame ? this.apparatus.detect(frame) : { cylinder: null, liquid: null }),
      },
      cropRegion: frame && this.getCropRegion(frame.projection, cameraFrame.imageSize),
    };
  }

  private trackHandles({ tMs, luma, view }: PosedFrame): ScaleHandles | null {
    return this.handleTracker.track(
      tMs,
      luma,
      view,
      this.getStatus() === 'armed' && this.points.length === 0,
    );
  }

  private getStatus(): CaptureStatus {
    return this.monitor?.status ?? (this.tracker ? 'armed' : 'idle');
  }

  private createPosedFrame({
    tMs,
    luma,
    intrinsics,
    cameraPose,
    anchorPose,
  }: CameraFrame): PosedFrame | null {
    if (!anchorPose) return null;
    const view = { pose: getCameraPoseInAnchor(cameraPose, anchorPose), intrinsics };
    const projection = this.column.createProjection(view);
    return projection && { tMs, luma, projection, view };
  }

  private updateFall(
    tracker: BallTracker<PosedFrame>,
    detections: BallDetection<PosedFrame>[],
    tMs: number,
  ): FallUpdate {
    this.monitor ??= new FallMonitor(this.tube, this.setup, tMs);
    const newPoints: TrackPoint[] = [];
    for (const { frame, pixel, confidence } of detections) {
      const observation = { tMs: frame.tMs, ...frame.view, pixel, confidence, handles: frame.handles };
      const point = locateObservation(this.tube, observation);
      this.observations.push(observation);
      newPoints.push(point);
    }
    this.points.push(...newPoints);
    const events = this.monitor.update(newPoints, tracker.hasBacklog() ? -Infinity : tMs);
    if (this.monitor.status !== 'armed')
      return { observations: this.observations.splice(0), points: this.points.splice(0), events };
    if (tracker.isMissingSince(tMs - FALSE_START_TIMEOUT_MS)) this.rearm();
    return { observations: [], points: [], events };
  }

  private rearm(): void {
    this.tracker = null;
    this.monitor = null;
    this.observations = [];
    this.points = [];
    this.arm();
  }

  private getCropRegion(projection: ColumnProjection, imageSize: Size): Rectangle | null {
    const { halfWidth, height } = this.column.extent;
    const image = { x: 0, y: 0, ...imageSize };
    const box = projectColumnBox(
      projection,
      { u: -halfWidth, v: -CROP_HEADROOM * height },
      { u: halfWidth, v: height },
    );
    if (!intersectRectangles(box, image)) return null;
    const marginPx = CROP_MARGIN * Math.max(image.width, image.height);
    return intersectRectangles(expandRectangle(box, marginPx, CROP_ALIGNMENT_PX), image);
  }
}

function createVisionDetector(setup: DetectorSetup, maxSearchCellCount: number): Detector {
  const tube = solveTube(setup.scaleMarks, setup);
  if (!tube) throw new RangeError('scaleMarks.topPixel must lie above scaleMarks.bottomPixel');
  return new VisionDetector(tube, setup, maxSearchCellCount);
}

/** Throws a RangeError when the scale marks do not describe a column; `solveTube` tells beforehand. */
export const createDetector: CreateDetector = (setup) => createVisionDetector(setup, MAX_SEARCH_CELL_COUNT);

/** The same detector for a video file. It has no frame budget, and the ball may first appear anywhere in the column. */
export const createVideoDetector: CreateDetector = (setup) => createVisionDetector(setup, Infinity);
