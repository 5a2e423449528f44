import path from 'node:path';

import { createSpatialSession } from '@/app/services/spatialSession/createSpatialSession';
import { getClipSetup } from '@/dev/clips/clip';
import { readClip, readClipFrames } from '@/dev/commands/readClip';
import { createFakeFileStore } from '@/test/fakes/fileStore';
import { FakeNativeSpatialSession } from '@/test/fakes/nativeSpatialSession';
import { createSensorCameraState, createSensorPlane } from '@/test/fakes/sensor';
import type { CameraFrame } from '@/types/camera';
import type { TrackPoint } from '@/types/run';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { composePoses } from '@/utils/geometry/pose';
import { createRotation } from '@/utils/geometry/quaternion';
import { createDetector } from '@/utils/vision/createDetector';

const clip = readClip(path.join(__dirname, '../../dev/clips/castor-handheld.clip.json'));
const MID_FALL_MS = 3000;
const WORLD_JUMP = {
  position: { x: 0.04, y: -0.03, z: 0.02 },
  orientation: createRotation({ x: 0, y: 1, z: 0 }, 0.1),
};

function createTracker() {
  const detector = createDetector(getClipSetup(clip));
  const points: TrackPoint[] = [];
  detector.arm();
  return {
    processFrame(frame: CameraFrame) {
      const result = detector.processFrame(frame);
      points.push(...result.points);
      return result;
    },
    getVelocity: () => fitTerminalVelocity(points, {})!.vTerminal,
  };
}

/** Tracks behind the real adapter, with the crop following the detector as it does on a phone. */
async function createPhoneTracker() {
  const native = new FakeNativeSpatialSession({
    width: clip.image.height,
    height: clip.image.width,
    rotationDegrees: 90,
  });
  const session = createSpatialSession({
    native,
    fileStore: createFakeFileStore(),
    CameraPreview: () => null,
    isPhysicalDevice: true,
  });
  const { processFrame, getVelocity } = createTracker();
  session.subscribeToFrames((frame) => session.setCropRegion(processFrame(frame).cropRegion));
  await session.start();
  return { native, getVelocity };
}

function applyWorldJump(frame: CameraFrame): CameraFrame {
  if (frame.tMs < MID_FALL_MS) return frame;
  return {
    ...frame,
    cameraPose: composePoses(WORLD_JUMP, frame.cameraPose),
    anchorPose: composePoses(WORLD_JUMP, frame.anchorPose!),
  };
}

const velocities = { upright: NaN, sensor: NaN, worldJump: NaN };

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const upright = createTracker();
  const sensor = await createPhoneTracker();
  const worldJump = await createPhoneTracker();
  for await (const frame of readClipFrames(clip)) {
    const plane = createSensorPlane(frame.luma);
    upright.processFrame(frame);
    sensor.native.captureFrame(createSensorCameraState(frame), plane);
    worldJump.native.captureFrame(createSensorCameraState(applyWorldJump(frame)), plane);
    jest.advanceTimersByTime(1000 / 30);
  }
  velocities.upright = upright.getVelocity();
  velocities.sensor = sensor.getVelocity();
  velocities.worldJump = worldJump.getVelocity();
});

afterAll(() => jest.useRealTimers());

test('landscape, row-padded frames give the velocity of upright frames within 0.1 %', () => {
  expect(Math.abs(velocities.sensor / velocities.upright - 1)).toBeLessThan(0.001);
});

test('a jump of the world origin in mid-fall leaves the velocity unchanged', () => {
  expect(velocities.worldJump / velocities.sensor).toBeCloseTo(1, 6);
});
