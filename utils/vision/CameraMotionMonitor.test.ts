import type { LumaImage } from '@/types/camera';

import { CameraMotionMonitor } from './CameraMotionMonitor';

const [WIDTH, HEIGHT] = [160, 900];
const HANDLES = { topPixel: { x: 80, y: 50 }, bottomPixel: { x: 80, y: 850 } };
const WHOLE_VIDEO = { startMs: 0, endMs: Infinity };

interface SceneChange {
  shiftX?: number;
  shiftY?: number;
  gain?: number;
  /** Rows above this one are covered. */
  coveredRowCount?: number;
}

/** Blocks of 7 × 11 pixels with pseudo-random luma. */
function renderScene({ shiftX = 0, shiftY = 0, gain = 1, coveredRowCount = 0 }: SceneChange = {}): LumaImage {
  const pixels = new Uint8Array(WIDTH * HEIGHT).map((_, index) => {
    const [x, y] = [index % WIDTH, Math.floor(index / WIDTH)];
    const seed = 12.9898 * Math.floor((x - shiftX) / 7) + 78.233 * Math.floor((y - shiftY) / 11);
    return y < coveredRowCount ? 30 : gain * (40 + 160 * Math.abs((43758.5453 * Math.sin(seed)) % 1));
  });
  return {
    pixels,
    region: { x: 0, y: 0, width: WIDTH, height: HEIGHT },
    offset: 0,
    xStride: 1,
    yStride: WIDTH,
  };
}

function monitorScenes(changes: SceneChange[]) {
  const monitor = new CameraMotionMonitor(renderScene(), HANDLES);
  changes.forEach((change, index) => monitor.addFrame(1000 * index, renderScene(change)));
  return monitor;
}

test.each([
  ['flicker', { gain: 0.75 }],
  ['a hand over a third of the tube', { coveredRowCount: 300 }],
  ['a shift of one pixel', { shiftY: 1 }],
])('the camera counts as fixed despite %s', (_name, change) => {
  expect(monitorScenes([change]).assessMotion(WHOLE_VIDEO).kind).toBe('fixed');
});

test.each([
  [{ shiftY: 6 }, 'drifted'],
  [{ shiftX: -12, shiftY: 5 }, 'moved'],
  [{ shiftY: 83 }, 'moved'],
])('a shift of %o counts as %s', (change, kind) => {
  expect(monitorScenes([change]).assessMotion(WHOLE_VIDEO).kind).toBe(kind);
});

test('movement outside the window is ignored', () => {
  const monitor = monitorScenes([{ shiftY: 14 }, { shiftY: 14 }, {}, {}]);
  expect(monitor.assessMotion({ startMs: 2000, endMs: 3000 }).kind).toBe('fixed');
});
