import { cropToLandscape } from '@/dev/clips/phoneFrames';
import type { LumaImage } from '@/types/camera';

import { copyLuma, sampleLuma } from './luma';

const REGION = { x: 0, y: 0, width: 9, height: 14 };
/** The luma at (x, y) is 2x + 10y. */
const UPRIGHT: LumaImage = {
  pixels: Uint8Array.from({ length: 9 * 14 }, (_, index) => 2 * (index % 9) + 10 * Math.floor(index / 9)),
  region: REGION,
  offset: 0,
  xStride: 1,
  yStride: 9,
};
const LAYOUTS: [string, LumaImage][] = [
  ['upright', UPRIGHT],
  ['landscape', cropToLandscape(UPRIGHT, { x: 1, y: 2, width: 8, height: 11 })],
  [
    'upside-down',
    {
      pixels: UPRIGHT.pixels.slice().reverse(),
      region: REGION,
      offset: 9 * 14 - 1,
      xStride: -1,
      yStride: -9,
    },
  ],
];

test.each(LAYOUTS)('interpolates in the %s layout', (_name, luma) => {
  expect(sampleLuma(luma, 3.5, 6.25)).toBeCloseTo(69.5);
});

test.each(LAYOUTS)('copies a region of the %s layout', (_name, luma) => {
  const copy = copyLuma(luma, { x: 2, y: 4, width: 4, height: 6 });
  expect([sampleLuma(copy, 2, 4), sampleLuma(copy, 4.5, 8.5)]).toEqual([44, 94]);
});

test('takes the border value outside the region', () => {
  expect(sampleLuma(UPRIGHT, -5, 99)).toBeCloseTo(130, 1);
});

test('reuses a buffer that is large enough', () => {
  const buffer = new Uint8Array(200);
  expect(copyLuma(UPRIGHT, REGION, buffer).pixels).toBe(buffer);
});
