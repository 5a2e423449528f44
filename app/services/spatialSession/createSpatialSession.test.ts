import { createFakeFileStore } from '@/test/fakes/fileStore';
import { FakeNativeSpatialSession } from '@/test/fakes/nativeSpatialSession';
import { createSensorPlane } from '@/test/fakes/sensor';
import { createUniformLuma } from '@/test/fakes/spatialSession';
import type { CameraFrame } from '@/types/camera';
import type { SensorFormat } from '@/types/nativeSpatialSession';
import type { SpatialSessionEvent } from '@/types/spatialSession';
import { createAnchorPose, IDENTITY_POSE } from '@/utils/geometry/pose';
import { createAspectFillMapping, mapViewToImage } from '@/utils/geometry/viewMapping';

import { createSpatialSession } from './createSpatialSession';
import { BUFFER_FRAME_CAPACITY } from './FrameReader';

const IPHONE_FORMAT: SensorFormat = { width: 1920, height: 1440, rotationDegrees: 90 };
const VIDEO_PATH = 'runs/1/video.mp4';

async function startSession(format?: SensorFormat, isPhysicalDevice = true) {
  const native = new FakeNativeSpatialSession(format);
  const fileStore = createFakeFileStore();
  const session = createSpatialSession({ native, fileStore, CameraPreview: () => null, isPhysicalDevice });
  const frames: CameraFrame[] = [];
  const events: SpatialSessionEvent[] = [];
  session.subscribeToFrames((frame) => frames.push(frame));
  session.subscribeToEvents((event) => events.push(event));
  await session.start();
  return { native, fileStore, session, frames, events };
}

function captureFrames(native: FakeNativeSpatialSession, frameCount: number) {
  for (let index = 0; index < frameCount; index++) native.captureFrame({ timestampMs: (index * 1000) / 60 });
}

const pollFrames = () => jest.advanceTimersByTimeAsync(200);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('frames', () => {
  test('a crop is addressed in upright coordinates', async () => {
    const { native, session, frames } = await startSession();
    const upright = createUniformLuma({ width: 720, height: 1280 });
    upright.pixels[700 * 720 + 310] = 7;
    session.setCropRegion({ x: 300, y: 100, width: 200, height: 900 });
    native.captureFrame({}, createSensorPlane(upright));
    await pollFrames();
    const { pixels, offset, xStride, yStride } = frames[0].luma;
    expect(pixels[offset + 10 * xStride + 600 * yStride]).toBe(7);
  });

  test.each([
    [
      { x: -10.5, y: 1200.2, width: 60, height: 500 },
      { x: 0, y: 1200, width: 50, height: 80 },
    ],
    [
      { x: 800, y: 0, width: 10, height: 10 },
      { x: 0, y: 0, width: 0, height: 0 },
    ],
    [null, { x: 0, y: 0, width: 0, height: 0 }],
  ])('the region %j is clamped to whole pixels of the image', async (region, expectedRegion) => {
    const { native, session, frames } = await startSession();
    session.setCropRegion(region);
    native.captureFrame();
    await pollFrames();
    expect(frames[0].luma.region).toEqual(expectedRegion);
  });

  test('a 500 ms stall at 60 fps loses no frame', async () => {
    const { native, frames } = await startSession();
    captureFrames(native, 31);
    await pollFrames();
    expect(frames.map((frame) => frame.droppedFrameCount)).toEqual(Array(31).fill(0));
  });

  test('an overflow is reported as a gap before the oldest remaining frame', async () => {
    const { native, frames } = await startSession();
    captureFrames(native, BUFFER_FRAME_CAPACITY + 6);
    await pollFrames();
    expect(frames.slice(0, 2)).toMatchObject([{ tMs: 100, droppedFrameCount: 6 }, { droppedFrameCount: 0 }]);
  });

  test('a listener that stops the session receives no further frame', async () => {
    const { native, session, frames } = await startSession();
    session.subscribeToFrames(() => session.stop());
    captureFrames(native, 3);
    await pollFrames();
    expect(frames).toHaveLength(1);
  });

  test('a stop during a pending start leaves nothing polling', async () => {
    const { session } = await startSession();
    await Promise.all([session.start(), session.stop()]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('frames with the previous anchor are delivered before setAnchor resolves', async () => {
    const { native, session, frames } = await startSession();
    native.captureFrame();
    await session.setAnchor(IDENTITY_POSE);
    expect(frames).toMatchObject([{ anchorPose: null }]);
  });

  test('an interruption follows the frames that preceded it', async () => {
    const { native, session, frames } = await startSession();
    const frameCounts: [string, number][] = [];
    session.subscribeToEvents((event) => frameCounts.push([event.kind, frames.length]));
    captureFrames(native, 10);
    native.emit('onInterrupted');
    expect(frameCounts).toEqual([['interrupted', 10]]);
  });
});

describe('raycast', () => {
  test('a tap on the aspect-filled preview reaches the bench point under it', async () => {
    const { native, session, frames } = await startSession(IPHONE_FORMAT);
    native.captureFrame({ intrinsics: [1500, 1500, 959.5, 719.5] });
    await pollFrames();
    // A 1440 × 1920 image fills a 360 × 960 view at half scale, so the tap is 300 px right of and
    // 900 px below the centre. From 0.3 m above the bench, that is 0.1 m right and 0.5 m ahead.
    const mapping = createAspectFillMapping(frames[0].imageSize, { width: 360, height: 960 });
    expect(await session.raycast(mapViewToImage(mapping, { x: 330, y: 930 }))).toEqual({
      x: expect.closeTo(0.1, 8),
      y: 0,
      z: expect.closeTo(0, 8),
    });
  });

  test('the underside of a plane is not hit', async () => {
    const { native, session } = await startSession();
    native.captureFrame({ cameraPose: [0, -0.3, 0, 0, 0, -Math.SQRT1_2, Math.SQRT1_2] });
    await pollFrames();
    expect(await session.raycast({ x: 360, y: 0 })).toBeNull();
  });

  test('nothing is hit while tracking is limited', async () => {
    const { native, session } = await startSession();
    native.captureFrame({ trackingState: 'excessiveMotion' });
    await pollFrames();
    expect(await session.raycast({ x: 360, y: 1200 })).toBeNull();
  });
});

describe('stills', () => {
  test('the intrinsics match the reduced upright image', async () => {
    const { session } = await startSession();
    expect(await session.captureStill(640)).toMatchObject({
      imageSize: { width: 360, height: 640 },
      intrinsics: { fx: 500, fy: 500, cx: 179.5, cy: 319.5 },
    });
  });

  test('the image is never enlarged', async () => {
    const { session } = await startSession();
    expect((await session.captureStill(4000)).imageSize).toEqual({ width: 720, height: 1280 });
  });
});

describe('video', () => {
  test('10 s take 5 MB, in the aspect ratio of the luma image', async () => {
    const { native, session } = await startSession(IPHONE_FORMAT);
    await session.startRecording(VIDEO_PATH);
    expect(native.videoSettings).toMatchObject({ width: 960, height: 1280, bitsPerSecond: (5e6 * 8) / 10 });
  });

  test('a recording that was interrupted is still returned, on the clock of the frames', async () => {
    const { native, session } = await startSession();
    await session.startRecording(VIDEO_PATH);
    [1500, 1600].forEach((timestampMs) => native.captureFrame({ timestampMs }));
    native.emit('onInterrupted');
    expect(await session.stopRecording()).toEqual({ startMs: 1500, durationMs: 100 });
  });

  test.each([
    ['storageFull', 1e6],
    ['encoder', 1e9],
  ])('a failure has the cause %s with %d bytes free', async (cause, freeBytes) => {
    const { native, fileStore, session, events } = await startSession();
    await session.startRecording(VIDEO_PATH);
    fileStore.freeBytes = freeBytes;
    native.emit('onRecordingFailed');
    await pollFrames();
    expect(events).toEqual([{ kind: 'recordingFailed', cause }]);
  });

  test('a file that cannot be finished is reported and removed', async () => {
    const { native, fileStore, session, events } = await startSession();
    await session.startRecording(VIDEO_PATH);
    await fileStore.write(VIDEO_PATH, 'truncated');
    jest.spyOn(native, 'stopRecording').mockRejectedValue(new Error('Failed to stop the muxer'));
    expect(await session.stopRecording()).toBeNull();
    expect(events).toMatchObject([{ kind: 'recordingFailed' }]);
    expect(fileStore.files.size).toBe(0);
  });
});

describe('mesh', () => {
  test("ARKit's mesh is returned in the anchor frame", async () => {
    const { native, session } = await startSession();
    const vertices = new Uint8Array(Float32Array.of(1, 0, 0, 0, 1, 0, 0, 0, -1).buffer);
    const indices = new Uint8Array(Uint32Array.of(0, 1, 2).buffer);
    native.getMeshAnchors = async () => [{ pose: [2, 0, 0, 0, 0, 0, 1], vertices, indices }];
    native.captureFrame();
    await session.setMeshEnabled(true);
    await session.setAnchor(
      createAnchorPose({ centre: { x: 2, y: 0, z: 0 }, directionUnit: { x: 1, y: 0, z: 0 } }),
    );
    expect((await session.getMesh())?.positions).toEqual(
      [1, 0, 0, 0, 0, 1, 0, 1, 0].map((value) => expect.closeTo(value)),
    );
  });

  test("ARCore's depth map is triangulated into the world frame", async () => {
    const { native, session } = await startSession();
    native.getDepthMap = async () => ({
      depths: new Uint8Array(Uint16Array.of(1000, 1000, 1000, 1000).buffer),
      width: 2,
      height: 2,
      rowStride: 4,
      intrinsics: [10, 10, 0, 0],
      cameraPose: [1, 1, 3, 0, 0, 0, 1],
    });
    native.captureFrame();
    await pollFrames();
    await session.setMeshEnabled(true);
    expect((await session.getMesh())?.positions).toEqual([1, 1, 2, 1, 0.9, 2, 1.1, 1, 2, 1.1, 0.9, 2]);
  });
});

test('a platform without an install flow reports whether AR is supported', async () => {
  const { session } = await startSession();
  expect(await session.requestInstall()).toBe(true);
});

test('an emulator has no AR, whatever the native module reports', async () => {
  const { session } = await startSession(undefined, false);
  expect((await session.getCapabilities()).availability).toBe('unsupported');
});
