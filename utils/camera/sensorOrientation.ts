/** Converts between the sensor's orientation and the upright image without moving any pixel. */
import type { LumaImage } from '@/types/camera';
import type { Intrinsics, Pixel, Pose, Rectangle, Size } from '@/types/geometry';
import type { SensorFormat } from '@/types/nativeSpatialSession';
import { createRotation, multiplyQuaternions } from '@/utils/geometry/quaternion';
import { getBoundingRectangle } from '@/utils/geometry/rectangle';

const OPTICAL_AXIS = { x: 0, y: 0, z: 1 };

function isTransposed(rotationDegrees: number): boolean {
  return rotationDegrees % 180 !== 0;
}

export function getUprightSize({ width, height, rotationDegrees }: SensorFormat): Size {
  return isTransposed(rotationDegrees) ? { width: height, height: width } : { width, height };
}

/** The position of a pixel after rotating its image of `size` clockwise. */
function rotatePixel({ x, y }: Pixel, size: Size, rotationDegrees: number): Pixel {
  switch (rotationDegrees) {
    case 90:
      return { x: size.height - 1 - y, y: x };
    case 180:
      return { x: size.width - 1 - x, y: size.height - 1 - y };
    case 270:
      return { x: y, y: size.width - 1 - x };
    default:
      return { x, y };
  }
}

function convertPixelToUpright(format: SensorFormat, pixel: Pixel): Pixel {
  return rotatePixel(pixel, format, format.rotationDegrees);
}

function convertPixelToSensor(format: SensorFormat, pixel: Pixel): Pixel {
  return rotatePixel(pixel, getUprightSize(format), 360 - format.rotationDegrees);
}

/** Maps a non-empty rectangle of whole pixels by its first and last pixel. */
function mapRectangle(rectangle: Rectangle, mapPixel: (pixel: Pixel) => Pixel): Rectangle {
  const lastPixel = { x: rectangle.x + rectangle.width - 1, y: rectangle.y + rectangle.height - 1 };
  const bounds = getBoundingRectangle([mapPixel(rectangle), mapPixel(lastPixel)]);
  return { ...bounds, width: bounds.width + 1, height: bounds.height + 1 };
}

export function convertRegionToSensor(format: SensorFormat, region: Rectangle): Rectangle {
  return mapRectangle(region, (pixel) => convertPixelToSensor(format, pixel));
}

export function convertIntrinsicsToUpright(format: SensorFormat, { fx, fy, cx, cy }: Intrinsics): Intrinsics {
  const centre = convertPixelToUpright(format, { x: cx, y: cy });
  const focalLengths = isTransposed(format.rotationDegrees) ? { fx: fy, fy: fx } : { fx, fy };
  return { ...focalLengths, cx: centre.x, cy: centre.y };
}

export function convertCameraPoseToUpright(format: SensorFormat, { position, orientation }: Pose): Pose {
  const roll = createRotation(OPTICAL_AXIS, (format.rotationDegrees * Math.PI) / 180);
  return { position, orientation: multiplyQuaternions(orientation, roll) };
}

/** `pixels` starts at the first sample of `crop`, which is in sensor coordinates. */
export function createUprightLuma(
  format: SensorFormat,
  pixels: Uint8Array,
  crop: Rectangle,
  rowStride: number,
): LumaImage {
  if (crop.width === 0 || crop.height === 0) {
    return { pixels, region: { x: 0, y: 0, width: 0, height: 0 }, offset: 0, xStride: 1, yStride: 0 };
  }
  const region = mapRectangle(crop, (pixel) => convertPixelToUpright(format, pixel));
  const getIndex = (x: number, y: number): number => {
    const sensorPixel = convertPixelToSensor(format, { x, y });
    return (sensorPixel.y - crop.y) * rowStride + (sensorPixel.x - crop.x);
  };
  const offset = getIndex(region.x, region.y);
  return {
    pixels,
    region,
    offset,
    xStride: getIndex(region.x + 1, region.y) - offset,
    yStride: getIndex(region.x, region.y + 1) - offset,
  };
}
