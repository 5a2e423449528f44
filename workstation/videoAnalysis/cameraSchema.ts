import { z } from 'zod';

export const CAMERA_RANGES = {
  cameraDistanceMm: { min: 20, max: 20_000 },
  cameraHeightMm: { min: 0, max: 3000 },
  captureRateHz: { min: 1, max: 20_000 },
};

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().min(min).max(max);
}

const positionShape = {
  cameraDistanceMm: createRangeSchema(CAMERA_RANGES.cameraDistanceMm),
  cameraHeightMm: createRangeSchema(CAMERA_RANGES.cameraHeightMm),
};

export const cameraSchema = z.discriminatedUnion('speed', [
  z.object({ ...positionShape, speed: z.literal('realTime') }),
  z.object({
    ...positionShape,
    speed: z.literal('slowedDown'),
    captureRateHz: createRangeSchema(CAMERA_RANGES.captureRateHz),
  }),
]);

export type CameraValues = z.infer<typeof cameraSchema>;
