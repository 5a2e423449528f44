import { createViewport } from './CameraViewport';

const IMAGE_SIZE = { width: 720, height: 1280 };

test('an area that is slightly too wide is filled', () => {
  expect(createViewport(IMAGE_SIZE, { width: 380, height: 640 }).viewSize.width).toBe(380);
});

test('a much wider area gets bars, so that the whole tube stays in view', () => {
  expect(createViewport(IMAGE_SIZE, { width: 320, height: 400 }).viewSize.width).toBe(225);
});
