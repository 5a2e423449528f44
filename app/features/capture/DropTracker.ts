import type { CameraFrame, CameraSample } from '@/types/camera';
import type { CaptureStatus, DetectionBoxes, Detector } from '@/types/detector';
import type { Rectangle } from '@/types/geometry';
import type { KeyEvent, RunTrack } from '@/types/run';
import type { SpatialSession, Unsubscribe } from '@/types/spatialSession';
import { getCameraPoseInAnchor } from '@/utils/geometry/pose';

/** About 15 updates a second. */
export const UPDATE_INTERVAL_MS = 66;

/** What is new since the previous update. While armed, times count from the drop's origin. */
export interface DropUpdate extends RunTrack {
  status: CaptureStatus;
  events: KeyEvent[];
  /** The latest camera, in the anchor frame; null while the anchor is not tracked. */
  camera: CameraSample | null;
}

type PendingData = Omit<DropUpdate, 'status' | 'camera'>;

function createPendingData(): PendingData {
  return { observations: [], points: [], events: [], cameraPath: [] };
}

function areRegionsEqual(a: Rectangle | null, b: Rectangle | null): boolean {
  return a?.x === b?.x && a?.y === b?.y && a?.width === b?.width && a?.height === b?.height;
}

/**
 * Feeds camera frames to a `Detector`. Only box listeners run inside the frame callback; everything
 * else is batched, and nothing is kept after it is delivered.
 */
export class DropTracker {
  /** The session's `tMs` of the latest frame. */
  frameTimeMs = 0;

  private detector: Detector;
  private status: CaptureStatus = 'idle';
  private originMs: number | null = null;
  private cropRegion: Rectangle | null = null;
  private camera: CameraSample | null = null;
  private pendingData = createPendingData();
  private updateTimer: ReturnType<typeof setTimeout> | null = null;
  private readonly boxListeners = new Set<(boxes: DetectionBoxes) => void>();
  private readonly updateListeners = new Set<(update: DropUpdate) => void>();

  constructor(
    private readonly session: SpatialSession,
    private readonly createDetector: () => Detector,
  ) {
    this.detector = createDetector();
  }

  /** Processes frames until the returned function is called. */
  connect(): Unsubscribe {
    const unsubscribe = this.session.subscribeToFrames((frame) => this.processFrame(frame));
    return () => {
      unsubscribe();
      this.setCropRegion(null);
    };
  }

  getStatus = (): CaptureStatus => this.status;

  subscribeToBoxes(listener: (boxes: DetectionBoxes) => void): Unsubscribe {
    this.boxListeners.add(listener);
    return () => this.boxListeners.delete(listener);
  }

  subscribeToUpdates = (listener: (update: DropUpdate) => void): Unsubscribe => {
    this.updateListeners.add(listener);
    return () => this.updateListeners.delete(listener);
  };

  /** `originMs` is the session time that becomes 0 in the drop's points and events; by default the next frame's. */
  arm(originMs: number | null = null): void {
    this.originMs = originMs;
    this.detector.arm();
    this.status = 'armed';
    this.emitUpdate();
  }

  /** Ends the drop with a `stop` event, unless it has ended already. */
  stop(): void {
    if (this.status === 'idle' || this.status === 'done') return;
    this.pendingData.events.push(this.shiftTime({ tMs: this.frameTimeMs, kind: 'stop' as const }));
    this.status = 'done';
    this.emitUpdate();
  }

  /** Prepares for the next drop. */
  reset(): void {
    this.detector = this.createDetector();
    this.status = 'idle';
    this.pendingData = createPendingData();
    this.emitUpdate();
  }

  private processFrame(frame: CameraFrame): void {
    this.frameTimeMs = frame.tMs;
    this.originMs ??= frame.tMs;
    if (this.status === 'done') return;

    const result = this.detector.processFrame(frame);
    this.setCropRegion(result.cropRegion);
    this.boxListeners.forEach((listener) => listener(result.boxes));
    this.camera = frame.anchorPose && {
      tMs: frame.tMs - this.originMs,
      pose: getCameraPoseInAnchor(frame.cameraPose, frame.anchorPose),
      intrinsics: frame.intrinsics,
    };

    if (this.status !== 'idle') {
      const { observations, points, events, cameraPath } = this.pendingData;
      observations.push(...result.observations.map(this.shiftTime));
      points.push(...result.points.map(this.shiftTime));
      events.push(...result.events.map(this.shiftTime));
      if (this.camera) cameraPath.push(this.camera);
      this.status = result.status;
    }
    this.updateTimer ??= setTimeout(() => this.emitUpdate(), UPDATE_INTERVAL_MS);
  }

  private shiftTime = <Sample extends { tMs: number }>(sample: Sample): Sample => ({
    ...sample,
    tMs: sample.tMs - (this.originMs ?? sample.tMs),
  });

  private setCropRegion(region: Rectangle | null): void {
    if (areRegionsEqual(region, this.cropRegion)) return;
    this.cropRegion = region;
    this.session.setCropRegion(region);
  }

  private emitUpdate(): void {
    if (this.updateTimer !== null) clearTimeout(this.updateTimer);
    this.updateTimer = null;
    const update = { ...this.pendingData, status: this.status, camera: this.camera };
    this.pendingData = createPendingData();
    this.updateListeners.forEach((listener) => listener(update));
  }
}
