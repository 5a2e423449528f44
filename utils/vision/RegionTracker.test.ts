import { createUniformLuma, drawEllipse } from '@/test/fakes/tubeScene';

import { RegionTracker } from './RegionTracker';

const BALL_X = 61.3;

/** The largest error of a detection, in pixels; Infinity when a frame has none. */
function getMaxErrorPx(ys: number[], getRadiusPx: (frameIndex: number) => number = () => 6): number {
  const tracker = new RegionTracker({ x: 20, y: 10, width: 90, height: 380 }, 12);
  const detections = ys.flatMap((y, frameIndex) => {
    const luma = createUniformLuma({ width: 130, height: 400 });
    drawEllipse(luma, { x: BALL_X, y }, { x: 1.2 * getRadiusPx(frameIndex), y: getRadiusPx(frameIndex) }, 60);
    return tracker.processFrame(frameIndex * 40, luma);
  });
  if (detections.length !== ys.length) return Infinity;
  return Math.max(...detections.map(({ x, y }, index) => Math.hypot(x - BALL_X, y - ys[index])));
}

const STEADY_YS = Array.from({ length: 40 }, (_, index) => 40 + 7.7 * index);

test('locates a ball that is in view from the first frame to a quarter of a pixel', () => {
  expect(getMaxErrorPx(STEADY_YS)).toBeLessThan(0.25);
});

test('follows a camera whose frames are unevenly spaced', () => {
  expect(getMaxErrorPx([40, 64, 88, 100, 124, 148, 160, 172, 196, 208, 232, 256])).toBeLessThan(0.25);
});

test('follows a ball whose image grows by 60 %', () => {
  expect(getMaxErrorPx(STEADY_YS, (frameIndex) => 6 + 0.09 * frameIndex)).toBeLessThan(1);
});
