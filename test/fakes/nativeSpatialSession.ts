import type { Rectangle } from '@/types/geometry';
import type {
  NativeCameraState,
  NativeCrop,
  NativeEvents,
  NativeFrame,
  NativeFunctions,
  NativePose,
  NativeSpatialSession,
  NativeVector,
  NativeVideoSettings,
  SensorFormat,
} from '@/types/nativeSpatialSession';

import { createBlankPlane, type SensorPlane } from './sensor';

const DEFAULT_CAMERA_STATE: NativeCameraState = {
  timestampMs: 0,
  intrinsics: [1000, 1000, 639.5, 359.5],
  // A phone held upright: the sensor's +x points down.
  cameraPose: [0, 0.3, 0.5, 0, 0, -Math.SQRT1_2, Math.SQRT1_2],
  trackingState: 'normal',
};

function clampCrop([x, y, width, height]: NativeCrop, format: SensorFormat): Rectangle {
  const right = Math.min(x + width, format.width);
  const bottom = Math.min(y + height, format.height);
  const [left, top] = [Math.max(x, 0), Math.max(y, 0)];
  return right > left && bottom > top
    ? { x: left, y: top, width: right - left, height: bottom - top }
    : { x: 0, y: 0, width: 0, height: 0 };
}

/** Behaves as modules/spatial-session does. A test adds the functions that only one platform has. */
export class FakeNativeSpatialSession implements NativeSpatialSession {
  requestInstall: NativeFunctions['requestInstall'];
  setCameraLocked: NativeFunctions['setCameraLocked'];
  getMeshAnchors: NativeFunctions['getMeshAnchors'];
  getDepthMap: NativeFunctions['getDepthMap'];

  anchorPose: NativePose | undefined;
  videoSettings: NativeVideoSettings | null = null;

  private readonly listeners: [string, (failure: { message: string }) => void][] = [];
  private readonly blankPlane: SensorPlane;
  private bufferedFrames: { frame: NativeFrame; pixels: Uint8Array }[] = [];
  private bufferFrameCapacity = 0;
  private sequenceNumber = 0;
  private crop: NativeCrop = [0, 0, 0, 0];
  private camera = DEFAULT_CAMERA_STATE;
  private videoStartMs: number | null = null;

  constructor(readonly format: SensorFormat = { width: 1280, height: 720, rotationDegrees: 90 }) {
    this.blankPlane = createBlankPlane(format);
  }

  /** Buffers a frame, as the camera's thread does. */
  captureFrame(fields: Partial<NativeCameraState> = {}, { bytes, rowStride } = this.blankPlane) {
    this.camera = { ...DEFAULT_CAMERA_STATE, anchorPose: this.anchorPose, ...fields };
    const { x, y, width, height } = clampCrop(this.crop, this.format);
    const start = y * rowStride + x;
    const crop: NativeCrop = [x, y, width, height];
    this.bufferedFrames.push({
      frame: { sequenceNumber: this.sequenceNumber++, crop, rowStride, camera: this.camera },
      pixels: bytes.slice(start, height === 0 ? start : start + (height - 1) * rowStride + width),
    });
    if (this.bufferedFrames.length > this.bufferFrameCapacity) this.bufferedFrames.shift();
    if (this.videoSettings !== null) this.videoStartMs ??= this.camera.timestampMs;
  }

  emit(name: keyof NativeEvents, message = '') {
    if (name === 'onInterrupted') this.anchorPose = undefined;
    if (name === 'onRecordingFailed') this.videoStartMs = null;
    this.listeners.forEach(([eventName, listener]) => eventName === name && listener({ message }));
  }

  addListener<Name extends keyof NativeEvents>(name: Name, listener: NativeEvents[Name]) {
    const entry: (typeof this.listeners)[number] = [name, listener];
    this.listeners.push(entry);
    return { remove: () => void this.listeners.splice(this.listeners.indexOf(entry), 1) };
  }

  async getCapabilities() {
    return { availability: 'supported', hasDepthSensor: false } as const;
  }

  async start(bufferFrameCapacity: number) {
    void this.stop();
    this.bufferFrameCapacity = bufferFrameCapacity;
    return this.format;
  }

  async stop() {
    this.bufferedFrames = [];
    this.sequenceNumber = 0;
    this.crop = [0, 0, 0, 0];
    this.anchorPose = undefined;
  }

  setCrop(...crop: NativeCrop) {
    if (!crop.every(Number.isInteger)) throw new Error(`crop ${crop} has a fractional value`);
    this.crop = crop;
  }

  readFrame(pixels: Uint8Array) {
    const oldest = this.bufferedFrames.shift();
    if (oldest) pixels.set(oldest.pixels);
    return oldest?.frame;
  }

  /** The only plane is y = 0, and it is hit from either side. */
  async raycast([x, y, z]: NativeVector, [dx, dy, dz]: NativeVector): Promise<NativeVector | null> {
    const distance = -y / dy;
    return distance > 0 ? [x + distance * dx, 0, z + distance * dz] : null;
  }

  async setAnchor(pose: NativePose) {
    this.anchorPose = pose;
  }

  async captureStill() {
    return { jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), camera: this.camera };
  }

  async decodeLuma(_jpeg: Uint8Array, width: number, height: number) {
    return Uint8Array.from({ length: width * height }, (_, index) => index);
  }

  async startRecording(settings: NativeVideoSettings) {
    this.videoSettings = settings;
    this.videoStartMs = null;
  }

  async stopRecording() {
    this.videoSettings = null;
    const startMs = this.videoStartMs;
    return startMs === null ? null : { startMs, durationMs: this.camera.timestampMs - startMs };
  }

  async setMeshEnabled() {}
}
