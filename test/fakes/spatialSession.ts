import type { CameraFrame, LumaImage } from '@/types/camera';
import type { Pose, Rectangle, Size, TriangleMesh, Vector3 } from '@/types/geometry';
import type { FileStore } from '@/types/services';
import type { SpatialCapabilities, SpatialSession, SpatialSessionEvent } from '@/types/spatialSession';

export interface FakeSpatialSession extends SpatialSession {
  /** Fields that a test sets to choose the session's results. */
  capabilities: SpatialCapabilities;
  raycastResult: Vector3 | null;
  mesh: TriangleMesh | null;

  /** Fields that a test reads to see what the app requested. */
  isRunning: boolean;
  isCameraLocked: boolean;
  isMeshEnabled: boolean;
  cropRegion: Rectangle | null;
  anchorPose: Pose | null;
  recordingPath: string | null;

  /** Delivers a frame; fields that are not given default to a tracked frame 1/30 s after the last. */
  emitFrame(fields?: Partial<CameraFrame>): void;
  emitEvent(event: SpatialSessionEvent): void;
}

export function createUniformLuma({ width, height }: Size): LumaImage {
  return {
    pixels: new Uint8Array(width * height).fill(128),
    region: { x: 0, y: 0, width, height },
    offset: 0,
    xStride: 1,
    yStride: width,
  };
}

function createFakeFrame(fields: Partial<CameraFrame> = {}): CameraFrame {
  return {
    tMs: 0,
    luma: createUniformLuma({ width: 0, height: 0 }),
    imageSize: { width: 720, height: 1280 },
    intrinsics: { fx: 1000, fy: 1000, cx: 359.5, cy: 639.5 },
    cameraPose: { position: { x: 0, y: 0.15, z: 0.5 }, orientation: { x: 0, y: 0, z: 0, w: 1 } },
    anchorPose: null,
    trackingState: 'normal',
    lightEstimate: 1,
    droppedFrameCount: 0,
    ...fields,
  };
}

/** Recordings are written to `fileStore` as a few placeholder bytes. */
export function createFakeSpatialSession(fileStore?: FileStore): FakeSpatialSession {
  const frameListeners = new Set<(frame: CameraFrame) => void>();
  const eventListeners = new Set<(event: SpatialSessionEvent) => void>();
  let lastFrame = createFakeFrame();
  let recordingStartMs: number | null = null;

  const session: FakeSpatialSession = {
    capabilities: { availability: 'supported', hasDepthSensor: false },
    raycastResult: { x: 0, y: 0, z: 0 },
    mesh: null,
    isRunning: false,
    isCameraLocked: false,
    isMeshEnabled: false,
    cropRegion: null,
    anchorPose: null,
    recordingPath: null,

    emitFrame(fields) {
      const frame = createFakeFrame({
        tMs: lastFrame.tMs + 1000 / 30,
        anchorPose: session.anchorPose,
        ...fields,
      });
      lastFrame = frame;
      if (session.recordingPath !== null) recordingStartMs ??= frame.tMs;
      frameListeners.forEach((listener) => listener(frame));
    },
    emitEvent: (event) => eventListeners.forEach((listener) => listener(event)),

    CameraPreview: () => null,
    getCapabilities: async () => session.capabilities,
    async requestInstall() {
      if (session.capabilities.availability === 'unsupported') return false;
      session.capabilities = { ...session.capabilities, availability: 'supported' };
      return true;
    },
    async start() {
      session.isRunning = true;
      session.anchorPose = null;
    },
    async stop() {
      session.isRunning = false;
    },
    subscribeToFrames(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
    setCropRegion(region) {
      session.cropRegion = region;
    },
    raycast: async () => session.raycastResult,
    async setAnchor(anchorPose) {
      session.anchorPose = anchorPose;
    },
    async setCameraLocked(isLocked) {
      session.isCameraLocked = isLocked;
    },
    captureStill: async () => ({
      tMs: lastFrame.tMs,
      jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
      imageSize: lastFrame.imageSize,
      intrinsics: lastFrame.intrinsics,
      pose: lastFrame.cameraPose,
      anchorPose: session.anchorPose,
    }),
    decodeLuma: async (_jpeg, size) => createUniformLuma(size),
    async startRecording(path) {
      session.recordingPath = path;
      recordingStartMs = null;
    },
    async stopRecording() {
      const path = session.recordingPath;
      session.recordingPath = null;
      if (path === null || recordingStartMs === null) return null;
      await fileStore?.write(path, new Uint8Array(16));
      return { startMs: recordingStartMs, durationMs: lastFrame.tMs - recordingStartMs };
    },
    async setMeshEnabled(isEnabled) {
      session.isMeshEnabled = isEnabled;
    },
    getMesh: async () => session.mesh,
  };
  return session;
}
