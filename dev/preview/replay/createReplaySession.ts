import { createClipFrame } from '@/dev/clips/clip';
import type { CameraFrame } from '@/types/camera';
import type { CameraView, Pose, Rectangle } from '@/types/geometry';
import type { FileStore } from '@/types/services';
import type { SpatialSession, SpatialSessionEvent } from '@/types/spatialSession';
import { IDENTITY_POSE, invertPose, transformPoint } from '@/utils/geometry/pose';
import { intersectPlane, scaleIntrinsics, unprojectPixel } from '@/utils/geometry/projection';
import { expandRectangle, intersectRectangles } from '@/utils/geometry/rectangle';

import { getScenario, subscribeToScenario } from '../scenario';
import { createBenchMesh } from './benchMesh';
import { decodeLuma, encodeJpeg, readLuma } from './canvasImages';
import { ClipPlayer, sleep } from './ClipPlayer';
import { createPreviewSurface } from './createPreviewSurface';
import { loadReplayClip } from './replayClips';

const WORLD_UP = { x: 0, y: 1, z: 0 };
const STALL_POLL_INTERVAL_MS = 100;

function getCurrentView({ source: { clip }, frameIndex }: ClipPlayer): CameraView {
  const { position, orientation } = clip.frames[frameIndex];
  return { pose: { position, orientation }, intrinsics: clip.intrinsics };
}

/** Shows a clip's first frame, and plays its drop while the camera is locked for a run. */
export function createReplaySession({ fileStore }: { fileStore: FileStore }): SpatialSession {
  const frameListeners = new Set<(frame: CameraFrame) => void>();
  const eventListeners = new Set<(event: SpatialSessionEvent) => void>();
  const surface = createPreviewSurface();
  let player: ClipPlayer | null = null;
  let anchorPose: Pose | null = null;
  let cropRegion: Rectangle | null = null;
  let recording: { path: string; startMs: number } | null = null;
  let previousScenario = getScenario();
  let isInstalled = false;
  let hasMesh = false;

  function getPlayer(): ClipPlayer {
    if (!player) throw new Error('The replay session is not running.');
    return player;
  }

  function emitEvent(event: SpatialSessionEvent): void {
    eventListeners.forEach((listener) => listener(event));
  }

  function emitFrame(hasImageChanged: boolean): void {
    const { source, context, frameIndex, tMs } = getPlayer();
    const { isInterrupted, trackingState } = getScenario();
    if (hasImageChanged) surface.showImage(context.canvas, frameIndex);
    if (isInterrupted) return;
    const imageBounds = { x: 0, y: 0, ...source.clip.image };
    const luma = readLuma(
      context,
      cropRegion && intersectRectangles(expandRectangle(cropRegion, 0), imageBounds),
    );
    const frame = { ...createClipFrame(source.clip, frameIndex, luma), tMs, anchorPose, trackingState };
    frameListeners.forEach((listener) => listener(frame));
  }

  subscribeToScenario(() => {
    const scenario = getScenario();
    if (player && scenario.isInterrupted !== previousScenario.isInterrupted) {
      anchorPose = null;
      emitEvent({ kind: scenario.isInterrupted ? 'interrupted' : 'resumed' });
    }
    if (scenario.isLightingChanged !== previousScenario.isLightingChanged && !recording) {
      player?.holdFirstFrame();
    }
    previousScenario = scenario;
  });

  return {
    CameraPreview: surface.CameraPreview,
    decodeLuma,

    async getCapabilities() {
      const { arAvailability, hasDepthSensor } = getScenario();
      return { availability: isInstalled ? 'supported' : arAvailability, hasDepthSensor };
    },
    async requestInstall() {
      isInstalled = getScenario().arAvailability !== 'unsupported';
      return isInstalled;
    },

    async start() {
      const source = await loadReplayClip(getScenario().viewpoint);
      player?.stop();
      anchorPose = null;
      hasMesh = false;
      player = new ClipPlayer(source, {
        onFrame: emitFrame,
        onError: (error) => emitEvent({ kind: 'failed', message: String(error) }),
      });
      player.holdFirstFrame();
    },
    async stop() {
      player?.stop();
      player = null;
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
    },

    async raycast(pixel) {
      if (getScenario().trackingState !== 'normal') return null;
      const ray = unprojectPixel(getCurrentView(getPlayer()), pixel);
      return intersectPlane(ray, getPlayer().source.clip.calibration.centre, WORLD_UP);
    },
    async setAnchor(pose) {
      anchorPose = pose;
    },

    async setCameraLocked(isLocked) {
      if (isLocked) player?.playDrop();
      else player?.holdFirstFrame();
    },
    async captureStill(maxDimensionPx) {
      const { source, context, tMs } = getPlayer();
      const { pose, intrinsics } = getCurrentView(getPlayer());
      const { width, height } = source.clip.image;
      const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
      const imageSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return {
        tMs,
        pose,
        anchorPose,
        imageSize,
        intrinsics: scaleIntrinsics(intrinsics, source.clip.image, imageSize),
        jpeg: await encodeJpeg(context.canvas, imageSize),
      };
    },
    async startRecording(path) {
      if (getScenario().isEncoderUnavailable)
        throw new Error(`The video encoder is unavailable: path=${path}`);
      recording = { path, startMs: getPlayer().playDrop() };
    },
    async stopRecording() {
      if (!recording) return null;
      const { path, startMs } = recording;
      const { source, tMs } = getPlayer();
      recording = null;
      if (tMs < startMs) return null;
      while (getScenario().isEncoderStalled) await sleep(STALL_POLL_INTERVAL_MS);
      await fileStore.write(path, source.video);
      const clipDurationMs = source.clip.frames[source.clip.frames.length - 1].tMs;
      return { startMs, durationMs: Math.min(tMs - startMs, clipDurationMs) };
    },

    async setMeshEnabled(isEnabled) {
      hasMesh = isEnabled;
    },
    async getMesh() {
      if (!hasMesh) return null;
      const { vertices, indices } = createBenchMesh(getPlayer().source.clip.calibration.centre);
      const worldToOutput = invertPose(anchorPose ?? IDENTITY_POSE);
      const positions = vertices
        .map((vertex) => transformPoint(worldToOutput, vertex))
        .flatMap(({ x, y, z }) => [x, y, z]);
      return { positions, indices };
    },
  };
}
