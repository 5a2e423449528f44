import type { Pixel, Rectangle, Size } from '@/types/geometry';

/** Places a centred image in a view: view = offset + (pixel + 0.5) · scale. */
export interface ViewMapping {
  scale: number;
  offsetX: number;
  offsetY: number;
}

function createCentredMapping(imageSize: Size, viewSize: Size, scale: number): ViewMapping {
  return {
    scale,
    offsetX: (viewSize.width - imageSize.width * scale) / 2,
    offsetY: (viewSize.height - imageSize.height * scale) / 2,
  };
}

/** For an image that covers the view, as the camera preview does. */
export function createAspectFillMapping(imageSize: Size, viewSize: Size): ViewMapping {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return createCentredMapping(imageSize, viewSize, scale);
}

/** For an image that is letterboxed in the view. */
export function createAspectFitMapping(imageSize: Size, viewSize: Size): ViewMapping {
  const scale = Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return createCentredMapping(imageSize, viewSize, scale);
}

export function mapImageToView({ scale, offsetX, offsetY }: ViewMapping, pixel: Pixel): Pixel {
  'worklet';
  return { x: offsetX + (pixel.x + 0.5) * scale, y: offsetY + (pixel.y + 0.5) * scale };
}

export function mapViewToImage({ scale, offsetX, offsetY }: ViewMapping, point: Pixel): Pixel {
  'worklet';
  return { x: (point.x - offsetX) / scale - 0.5, y: (point.y - offsetY) / scale - 0.5 };
}

export function mapRectangleToView(mapping: ViewMapping, rectangle: Rectangle): Rectangle {
  'worklet';
  return {
    ...mapImageToView(mapping, rectangle),
    width: rectangle.width * mapping.scale,
    height: rectangle.height * mapping.scale,
  };
}
