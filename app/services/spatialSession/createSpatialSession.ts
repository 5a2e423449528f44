import type { CameraFrame } from '@/types/camera';
import type { Rectangle, Size } from '@/types/geometry';
import type { NativeSpatialSession, SensorFormat } from '@/types/nativeSpatialSession';
import type { FileStore } from '@/types/services';
import type { SpatialCapabilities, SpatialSession, SpatialSessionEvent } from '@/types/spatialSession';
import { getUprightSize } from '@/utils/camera/sensorOrientation';
import { scaleIntrinsics, unprojectPixel } from '@/utils/geometry/projection';

import { BUFFER_FRAME_CAPACITY, FrameReader } from './FrameReader';
import { MeshScanner } from './MeshScanner';
import { decodeCameraState, decodeVector, encodePose, encodeVector } from './nativeEncoding';
import { MAX_VIDEO_DIMENSION_PX, VideoRecorder } from './VideoRecorder';

const JPEG_QUALITY = 0.85;
const NO_CAPABILITIES: SpatialCapabilities = { availability: 'unsupported', hasDepthSensor: false };

interface Dependencies {
  native: NativeSpatialSession;
  CameraPreview: SpatialSession['CameraPreview'];
  fileStore: FileStore;
  /** False in an emulator, where ARCore offers a virtual room that holds no cylinder. */
  isPhysicalDevice: boolean;
}

/** What belongs to one world frame. */
interface RunningSession {
  frameReader: FrameReader;
  meshScanner: MeshScanner;
}

/** The upright size within `maxDimensionPx`. Both sides are even, as H.264 requires. */
function getOutputSize(format: SensorFormat, maxDimensionPx: number): Size {
  const { width, height } = getUprightSize(format);
  const longerSide = Math.max(width, height);
  const scaleLength = (length: number): number =>
    2 * Math.floor((length * Math.min(maxDimensionPx, longerSide)) / longerSide / 2);
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** Adapts modules/spatial-session to `SpatialSession`. It lives as long as the app. */
export function createSpatialSession(dependencies: Dependencies): SpatialSession {
  const { native, CameraPreview, fileStore, isPhysicalDevice } = dependencies;
  const frameListeners = new Set<(frame: CameraFrame) => void>();
  const eventListeners = new Set<(event: SpatialSessionEvent) => void>();
  const videoRecorder = new VideoRecorder(native, fileStore, emitEvent);
  let running: RunningSession | null = null;
  let cropRegion: Rectangle | null = null;
  /** Changes with every `start` and `stop`, so that a superseded `start` can tell. */
  let generation = 0;

  function emitFrame(frame: CameraFrame): void {
    frameListeners.forEach((listener) => listener(frame));
  }

  /** Listeners first receive the frames that preceded the event. */
  function emitEvent(event: SpatialSessionEvent): void {
    running?.frameReader.flush();
    eventListeners.forEach((listener) => listener(event));
  }

  function requireRunning(): RunningSession {
    if (running === null) throw new Error('The spatial session is not running');
    return running;
  }

  function endGeneration(): number {
    running?.frameReader.close();
    running = null;
    return ++generation;
  }

  native.addListener('onInterrupted', () => {
    if (running !== null) running.meshScanner.anchorPose = null;
    emitEvent({ kind: 'interrupted' });
  });
  native.addListener('onResumed', () => emitEvent({ kind: 'resumed' }));
  native.addListener('onRecordingFailed', () => videoRecorder.reportFailure());
  native.addListener('onFailed', ({ message }) => emitEvent({ kind: 'failed', message }));

  return {
    CameraPreview,
    getCapabilities: async () => (isPhysicalDevice ? native.getCapabilities() : NO_CAPABILITIES),
    requestInstall: async () =>
      native.requestInstall?.() ?? (await native.getCapabilities()).availability === 'supported',

    async start() {
      const startGeneration = endGeneration();
      const format = await native.start(BUFFER_FRAME_CAPACITY);
      if (startGeneration !== generation) return;
      running = {
        frameReader: new FrameReader(native, format, emitFrame),
        meshScanner: new MeshScanner(native),
      };
      running.frameReader.setCropRegion(cropRegion);
    },
    async stop() {
      endGeneration();
      cropRegion = null;
      await native.stop();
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
      cropRegion = region;
      running?.frameReader.setCropRegion(region);
    },

    async raycast(pixel) {
      const state = running?.frameReader.latestState;
      if (state?.trackingState !== 'normal') return null;
      const ray = unprojectPixel({ pose: state.cameraPose, intrinsics: state.intrinsics }, pixel);
      // A ray that does not descend could only meet the underside of a plane.
      if (ray.direction.y >= 0) return null;
      const hit = await native.raycast(encodeVector(ray.origin), encodeVector(ray.direction));
      return hit ? decodeVector(hit) : null;
    },
    async setAnchor(anchorPose) {
      const { frameReader, meshScanner } = requireRunning();
      await native.setAnchor(encodePose(anchorPose));
      // No frame with the previous anchor may arrive after this promise resolves.
      frameReader.flush();
      meshScanner.anchorPose = anchorPose;
    },

    async setCameraLocked(isLocked) {
      await native.setCameraLocked?.(isLocked);
    },
    async captureStill(maxDimensionPx) {
      const { format } = requireRunning().frameReader;
      const imageSize = getOutputSize(format, maxDimensionPx);
      const { jpeg, camera } = await native.captureStill(imageSize.width, imageSize.height, JPEG_QUALITY);
      const state = decodeCameraState(format, camera);
      const intrinsics = scaleIntrinsics(state.intrinsics, state.imageSize, imageSize);
      return {
        tMs: state.tMs,
        jpeg,
        imageSize,
        intrinsics,
        pose: state.cameraPose,
        anchorPose: state.anchorPose,
      };
    },
    async decodeLuma(jpeg, { width, height }) {
      const pixels = await native.decodeLuma(jpeg, width, height);
      return { pixels, region: { x: 0, y: 0, width, height }, offset: 0, xStride: 1, yStride: width };
    },
    async startRecording(path) {
      const { format } = requireRunning().frameReader;
      await videoRecorder.start(path, getOutputSize(format, MAX_VIDEO_DIMENSION_PX));
    },
    stopRecording: () => videoRecorder.stop(),

    async setMeshEnabled(isEnabled) {
      await requireRunning().meshScanner.setEnabled(isEnabled);
    },
    async getMesh() {
      if (running === null) return null;
      const { frameReader, meshScanner } = running;
      await meshScanner.updatePatches();
      return frameReader.latestState && meshScanner.getMesh(frameReader.latestState.cameraPose.position);
    },
  };
}
