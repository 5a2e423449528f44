import fc from 'fast-check';

import { intersectRectangles } from '@/utils/geometry/rectangle';

import { LABEL_SIZE, layOutLabels } from './labelLayout';

const BOUNDS = { x: 0, y: 0, width: 320, height: 400 };
const PILLS = { x: 196, y: 12, width: 112, height: 100 };

function createBoxes(x: number, y: number, ballDepth: number) {
  return {
    cylinder: { x, y, width: 40, height: 320 },
    liquid: { x, y: y + 50, width: 40, height: 270 },
    ball: { x: x + 17, y: y + 50 + ballDepth, width: 6, height: 6 },
  };
}

test('each label stands to the right of the tube, level with its box', () => {
  expect(layOutLabels(createBoxes(140, 20, 130), { bounds: BOUNDS, obstacles: [] })).toEqual({
    liquid: { x: 192, y: 70 },
    ball: { x: 192, y: 191 },
    cylinder: { x: 192, y: 316 },
  });
});

test('the liquid label moves below the pills that would cover it', () => {
  const { liquid } = layOutLabels(createBoxes(140, 20, 130), { bounds: BOUNDS, obstacles: [PILLS] });
  expect(liquid?.y).toBe(116);
});

test('wherever the tube and the ball are, no label overlaps a pill, another label or the border', () => {
  const offset = fc.integer({ min: -100, max: 300 });
  const property = fc.property(offset, offset, fc.integer({ min: 0, max: 264 }), (x, y, ballDepth) => {
    const labels = Object.values(
      layOutLabels(createBoxes(x, y, ballDepth), { bounds: BOUNDS, obstacles: [PILLS] }),
    )
      .filter((position) => position !== null)
      .map((position) => ({ ...position, ...LABEL_SIZE }));
    labels.forEach((label, index) => {
      expect(intersectRectangles(label, BOUNDS)).toEqual(label);
      expect([PILLS, ...labels.slice(0, index)].filter((other) => intersectRectangles(label, other))).toEqual(
        [],
      );
    });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
