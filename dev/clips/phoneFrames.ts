import type { CameraFrame, LumaImage } from '@/types/camera';
import type { Detector } from '@/types/detector';
import type { Rectangle } from '@/types/geometry';
import { intersectRectangles } from '@/utils/geometry/rectangle';

const ROW_ALIGNMENT_BYTES = 64;
/** A crop takes effect this many frames after the detector asks for it. */
const CROP_DELAY_FRAME_COUNT = 3;
const EMPTY_REGION: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

/** `region` of an upright image, laid out as a phone's sensor delivers it: landscape, with padded rows. */
export function cropToLandscape(luma: LumaImage, requestedRegion: Rectangle | null): LumaImage {
  const region = (requestedRegion && intersectRectangles(requestedRegion, luma.region)) ?? EMPTY_REGION;
  const rowStride = Math.ceil(region.height / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;
  const pixels = new Uint8Array(rowStride * region.width);
  const offset = (region.width - 1) * rowStride;
  const { pixels: sourcePixels, xStride, yStride } = luma;
  const sourceOffset =
    luma.offset + (region.x - luma.region.x) * xStride + (region.y - luma.region.y) * yStride;
  for (let x = 0; x < region.width; x++) {
    for (let y = 0; y < region.height; y++)
      pixels[offset - x * rowStride + y] = sourcePixels[sourceOffset + x * xStride + y * yStride];
  }
  return { pixels, region, offset, xStride: -rowStride, yStride: 1 };
}

/** Wraps `detector` so that it gets only the crops that it asks for, late, as on a phone. `onFrame` sees each one. */
export function deliverCrops(detector: Detector, onFrame?: (frame: CameraFrame) => void): Detector {
  const pendingRegions = new Array<Rectangle | null>(CROP_DELAY_FRAME_COUNT).fill(null);
  return {
    arm: () => detector.arm(),
    processFrame(frame) {
      const croppedFrame = { ...frame, luma: cropToLandscape(frame.luma, pendingRegions.shift() ?? null) };
      onFrame?.(croppedFrame);
      const result = detector.processFrame(croppedFrame);
      pendingRegions.push(result.cropRegion);
      return result;
    },
  };
}
