import { deliverCrops } from '@/dev/clips/phoneFrames';
import { type Recording, runDetector } from '@/dev/commands/runDetector';
import {
  createSceneFrame,
  createSceneSetup,
  createSceneView,
  createUniformLuma,
  getFallingBall,
  projectSceneWall,
  renderBalls,
  renderTube,
  SCENE_IMAGE_SIZE,
  SCENE_TUBE,
  type SceneBall,
} from '@/test/fakes/tubeScene';
import type { CameraFrame } from '@/types/camera';
import type { CameraView, Vector3 } from '@/types/geometry';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { locateObservations } from '@/utils/geometry/locate';
import { composePoses, createAnchorPose } from '@/utils/geometry/pose';
import { addVectors } from '@/utils/geometry/vector';

import { createDetector, createVideoDetector } from './createDetector';

const SPEED = 0.06;
const ENTRY_MS = 500;
const FRAME_INTERVAL_MS = 1000 / 30;
const VIEW = createSceneView();
const SETUP = createSceneSetup(VIEW);

function createFrames({
  view = VIEW,
  durationMs = 2800,
  getBalls = (tMs: number): SceneBall[] => [getFallingBall(tMs, ENTRY_MS, SPEED)],
} = {}): CameraFrame[] {
  const background = renderTube(view);
  return Array.from({ length: durationMs / FRAME_INTERVAL_MS }, (_, index) => {
    const tMs = index * FRAME_INTERVAL_MS;
    return createSceneFrame(tMs, renderBalls(background, view, getBalls(tMs)), view);
  });
}

function addPoseError(frame: CameraFrame, error: Vector3): CameraFrame {
  return {
    ...frame,
    cameraPose: { ...frame.cameraPose, position: addVectors(frame.cameraPose.position, error) },
  };
}

function coverColumn(frames: CameraFrame[], startMs: number, endMs: number): CameraFrame[] {
  for (const { tMs, luma } of frames) {
    if (tMs >= startMs && tMs < endMs) luma.pixels.fill(110, 120 * luma.yStride, 360 * luma.yStride);
  }
  return frames;
}

function getVelocityError({ points, events }: Pick<Recording, 'points' | 'events'>, expectedSpeed = SPEED) {
  return Math.abs(fitTerminalVelocity(points, { events })!.vTerminal / expectedSpeed - 1);
}

function getEventKinds({ events }: Recording) {
  return events.map(({ kind }) => kind);
}

function recordFrames(frames: CameraFrame[]) {
  return runDetector(createDetector(SETUP), frames);
}

describe('a drop', () => {
  test.each([
    ['dark', 40],
    ['light', 240],
    ['faint', 138],
  ])('measures the speed of a %s ball', async (_name, luma) => {
    const frames = createFrames({ getBalls: (tMs) => [{ ...getFallingBall(tMs, ENTRY_MS, SPEED), luma }] });
    expect(getVelocityError(await recordFrames(frames))).toBeLessThan(0.003);
  });

  test('reports the entry and the bottom at their times', async () => {
    const { events } = await recordFrames(createFrames());
    expect(events.map(({ kind }) => kind)).toEqual(['enterLiquid', 'bottom']);
    expect(Math.abs(events[0].tMs - ENTRY_MS)).toBeLessThan(70);
    expect(Math.abs(events[1].tMs - (ENTRY_MS + 117.5 / SPEED))).toBeLessThan(70);
  });

  test('passes from armed through tracking to done', () => {
    const detector = createDetector(SETUP);
    detector.arm();
    expect([...new Set(createFrames().map((frame) => detector.processFrame(frame).status))]).toEqual([
      'armed',
      'tracking',
      'done',
    ]);
  });

  test('follows a ball that moves two diameters in each frame', async () => {
    const { points } = await recordFrames(
      createFrames({ durationMs: 1200, getBalls: (tMs) => [getFallingBall(tMs, 490, 0.3)] }),
    );
    expect(getVelocityError({ points, events: [] }, 0.3)).toBeLessThan(0.005);
  });

  test('follows a ball that needs two seconds for its own diameter', async () => {
    const frames = createFrames({
      durationMs: 11_000,
      getBalls: (tMs) => [getFallingBall(tMs, ENTRY_MS, 0.0025)],
    });
    expect(getVelocityError(await recordFrames(frames), 0.0025)).toBeLessThan(0.01);
  });

  test('ends on top of earlier balls', async () => {
    const earlierBalls = [0.0125, 0.0175].map((z) => ({ x: 0, y: 0, z }));
    const getBalls = (tMs: number) => [
      ...earlierBalls,
      { x: 0, y: 0, z: Math.max(0.0225, getFallingBall(tMs, ENTRY_MS, SPEED).z) },
    ];
    const recording = await recordFrames(createFrames({ getBalls }));
    expect(getEventKinds(recording)).toEqual(['enterLiquid', 'bottom']);
    expect(getVelocityError(recording)).toBeLessThan(0.003);
  });

  test('does not start on a rising bubble or a passing hand', async () => {
    const frames = createFrames({ getBalls: (tMs) => [{ x: 0, y: 0.004, z: 0.06 + tMs / 40_000 }] });
    expect(await recordFrames(coverColumn(frames, 900, 1500))).toEqual({
      observations: [],
      points: [],
      events: [],
    });
  });

  test('waits for the drop after something dips into the liquid and vanishes', async () => {
    const getBalls = (tMs: number) =>
      tMs < 420 ? [getFallingBall(tMs, 225, SPEED)] : [getFallingBall(tMs, 2000, SPEED)];
    const { events } = await recordFrames(createFrames({ durationMs: 4300, getBalls }));
    expect(events.map(({ kind }) => kind)).toEqual(['enterLiquid', 'bottom']);
    expect(Math.abs(events[0].tMs - 2000)).toBeLessThan(70);
  });

  test('logs an occlusion and has no point within it', async () => {
    const recording = await recordFrames(coverColumn(createFrames(), 1200, 1700));
    expect(getEventKinds(recording)).toEqual(['enterLiquid', 'trackingLost', 'trackingRegained', 'bottom']);
    expect(recording.points.filter(({ tMs }) => tMs > 1210 && tMs < 1690)).toEqual([]);
  });

  test('does not log a gap shorter than 300 ms', async () => {
    expect(getEventKinds(await recordFrames(coverColumn(createFrames(), 1200, 1400)))).toEqual([
      'enterLiquid',
      'bottom',
    ]);
  });

  test('reports a loss while the anchor is not tracked', async () => {
    const frames = createFrames().map((frame) =>
      frame.tMs > 1200 && frame.tMs < 1800 ? { ...frame, anchorPose: null } : frame,
    );
    expect(getEventKinds(await recordFrames(frames))).toEqual([
      'enterLiquid',
      'trackingLost',
      'trackingRegained',
      'bottom',
    ]);
  });

  test('gives the right speed once a mistyped liquid height is corrected', async () => {
    const mistypedSetup = { ...SETUP, params: { ...SETUP.params, liquidHeightMm: 100 } };
    const { observations, events } = await runDetector(createDetector(mistypedSetup), createFrames());
    expect(
      getVelocityError({ points: locateObservations(observations, SETUP.scaleMarks, SETUP), events }),
    ).toBeLessThan(0.003);
  });

  test('finds a ball that is already deep in the first frame of a video', async () => {
    const frames = createFrames({ durationMs: 1200, getBalls: (tMs) => [getFallingBall(tMs, -1000, SPEED)] });
    expect(getVelocityError(await runDetector(createVideoDetector(SETUP), frames))).toBeLessThan(0.005);
  });
});

describe("a phone's frames", () => {
  test('gives the same points from late landscape crops as from whole images', async () => {
    const expected = await recordFrames(createFrames());
    const { points } = await runDetector(deliverCrops(createDetector(SETUP)), createFrames());
    expect(points).toHaveLength(expected.points.length);
    points.forEach(({ z }, index) => expect(z).toBeCloseTo(expected.points[index].z, 4));
  });

  test('is unaffected by a jump of the world origin', async () => {
    const anchorPose = createAnchorPose({
      centre: { x: 1, y: -2, z: 0.5 },
      directionUnit: { x: 0.6, y: 0, z: 0.8 },
    });
    const frames = createFrames().map((frame) =>
      frame.tMs < 1400
        ? frame
        : { ...frame, anchorPose, cameraPose: composePoses(anchorPose, frame.cameraPose) },
    );
    const recording = await recordFrames(frames);
    expect(getEventKinds(recording)).toEqual(['enterLiquid', 'bottom']);
    expect(getVelocityError(recording)).toBeLessThan(0.003);
  });

  test('cancels a drift of the pose that would cost 2 %', async () => {
    const frames = createFrames().map((frame) =>
      addPoseError(frame, { x: 0, y: 0, z: (0.02 * SPEED * frame.tMs) / 1000 }),
    );
    expect(getVelocityError(await recordFrames(frames))).toBeLessThan(0.003);
  });

  test('measures from a moved phone whose AR distance is 2.5 % off', async () => {
    const view = createSceneView({ bearingDeg: 90, distanceM: 0.32, heightM: 0.12 });
    const frames = createFrames({ view }).map((frame) =>
      addPoseError(frame, { x: 0.003, y: 0.008, z: 0.002 }),
    );
    expect(getVelocityError(await recordFrames(frames))).toBeLessThan(0.005);
  });

  test('keeps the ball through flicker', async () => {
    const frames = createFrames();
    frames.forEach(({ luma }, index) =>
      luma.pixels.set(luma.pixels.map((value) => value * [1, 0.75, 0.9][index % 3])),
    );
    expect(getVelocityError(await recordFrames(frames))).toBeLessThan(0.003);
  });
});

describe('while idle', () => {
  function detectApparatus(view: CameraView, luma = renderTube(view)) {
    return createDetector(SETUP).processFrame(createSceneFrame(0, luma, view));
  }

  test('boxes the cylinder up to its rim and the liquid up to its surface', () => {
    const { status, boxes } = detectApparatus(VIEW);
    expect(status).toBe('idle');
    expect(Math.abs(boxes.cylinder!.x - projectSceneWall(VIEW, -1.5, 0.07).x)).toBeLessThan(5);
    expect(Math.abs(boxes.cylinder!.y - projectSceneWall(VIEW, 1.5, 0.15).y)).toBeLessThan(10);
    expect(Math.abs(boxes.liquid!.y - projectSceneWall(VIEW, 0, SCENE_TUBE.surfaceZ).y)).toBeLessThan(4);
  });

  test('boxes nothing when the tube has been taken away', () => {
    expect(detectApparatus(VIEW, createUniformLuma(SCENE_IMAGE_SIZE)).boxes).toEqual({
      ball: null,
      cylinder: null,
      liquid: null,
    });
  });

  test('asks for no crop when the camera faces away', () => {
    const view = {
      ...VIEW,
      pose: { ...VIEW.pose, orientation: createSceneView({ bearingDeg: 180 }).pose.orientation },
    };
    expect(detectApparatus(view, createUniformLuma(SCENE_IMAGE_SIZE)).cropRegion).toBeNull();
  });

  test('ignores a drop', () => {
    const detector = createDetector(SETUP);
    expect(createFrames().flatMap((frame) => detector.processFrame(frame).points)).toEqual([]);
  });
});

test('refuses scale marks whose handles are reversed', () => {
  const { topPixel, bottomPixel } = SETUP.scaleMarks;
  const scaleMarks = { ...SETUP.scaleMarks, topPixel: bottomPixel, bottomPixel: topPixel };
  expect(() => createDetector({ ...SETUP, scaleMarks })).toThrow('topPixel must lie above');
});
