import type { CameraFrame, TrackingState } from '@/types/camera';
import type { Pose, Size } from '@/types/geometry';
import type { CrashReporter } from '@/types/services';
import type { SpatialSession, SpatialSessionEvent, Unsubscribe } from '@/types/spatialSession';
import { composePoses } from '@/utils/geometry/pose';

/** How long tracking continues without a camera screen, so that the anchor survives a look at the result. */
export const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface CameraState {
  /** `running` begins with the first frame. */
  status: 'stopped' | 'starting' | 'running' | 'interrupted' | 'failed';
  /** Names the anchor that the session holds; null whenever its position cannot be trusted. */
  anchorId: string | null;
  /** Whether the latest frame carried the anchor's pose. */
  isAnchorTracked: boolean;
  trackingState: TrackingState;
  imageSize: Size | null;
}

const STOPPED_STATE: CameraState = {
  status: 'stopped',
  anchorId: null,
  isAnchorTracked: false,
  trackingState: 'initializing',
  imageSize: null,
};

/** Owns the lifetime of the AR session, which is longer than that of any screen. */
export class CameraController {
  private state = STOPPED_STATE;
  private readonly listeners = new Set<() => void>();
  private subscriptions: Unsubscribe[] = [];
  private anchorPose: Pose | null = null;
  private referenceCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: SpatialSession,
    private readonly crashReporter: CrashReporter,
  ) {}

  getState = (): CameraState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Keeps the session running until the returned function is called. */
  retain(): Unsubscribe {
    this.referenceCount++;
    clearTimeout(this.idleTimer);
    if (this.state.status === 'stopped' || this.state.status === 'failed') this.restart();
    return () => {
      if (--this.referenceCount > 0 || this.state.status === 'stopped') return;
      this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
    };
  }

  /** Starts tracking in a new world frame. */
  restart(): void {
    this.reset('starting');
    this.subscriptions = [
      this.session.subscribeToFrames((frame) => this.handleFrame(frame)),
      this.session.subscribeToEvents((event) => this.handleEvent(event)),
    ];
    this.session.start().catch((error: unknown) => this.fail(error));
  }

  /** Releases the camera at once, for the QR scanner for example. */
  async stop(): Promise<void> {
    if (this.state.status === 'stopped') return;
    this.reset('stopped');
    await this.session.stop().catch((error: unknown) => this.crashReporter.reportError(error));
  }

  /** `anchorPose` maps anchor to world. */
  async setAnchor(anchorId: string, anchorPose: Pose): Promise<void> {
    const { subscriptions } = this;
    if (anchorId !== this.state.anchorId) this.update({ anchorId: null });
    await this.session.setAnchor(anchorPose);
    this.anchorPose = anchorPose;
    if (subscriptions === this.subscriptions && this.state.status === 'running') this.update({ anchorId });
  }

  /** `offset` maps the new anchor to the current one, so the move holds however the world frame has drifted. */
  async moveAnchor(offset: Pose): Promise<void> {
    const { anchorId } = this.state;
    if (anchorId === null || this.anchorPose === null) throw new Error('moveAnchor needs a tracked anchor.');
    await this.setAnchor(anchorId, composePoses(this.anchorPose, offset));
  }

  /** Stops treating the current anchor as located. */
  discardAnchor(): void {
    this.update({ anchorId: null });
  }

  private handleFrame({ trackingState, anchorPose, imageSize }: CameraFrame): void {
    const { state } = this;
    const isAnchorTracked = anchorPose !== null;
    this.anchorPose = anchorPose;
    if (state.status === 'starting') {
      this.update({ status: 'running', imageSize, trackingState, isAnchorTracked });
    } else if (trackingState !== state.trackingState || isAnchorTracked !== state.isAnchorTracked) {
      this.update({ trackingState, isAnchorTracked });
    }
  }

  private handleEvent(event: SpatialSessionEvent): void {
    if (event.kind === 'failed') this.fail(new Error(event.message));
    if (event.kind === 'resumed') this.update({ status: this.state.imageSize ? 'running' : 'starting' });
    if (event.kind === 'interrupted') {
      if (this.referenceCount === 0) void this.stop();
      else this.update({ status: 'interrupted', anchorId: null, isAnchorTracked: false });
    }
  }

  private fail(error: unknown): void {
    this.crashReporter.reportError(error);
    this.reset('failed');
  }

  private reset(status: CameraState['status']): void {
    clearTimeout(this.idleTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.update({ ...STOPPED_STATE, status });
  }

  private update(changes: Partial<CameraState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
