import type { Pixel, Rectangle } from '@/types/geometry';

export function getBoundingRectangle(pixels: Pixel[]): Rectangle {
  const xs = pixels.map((pixel) => pixel.x);
  const ys = pixels.map((pixel) => pixel.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Null when the rectangles do not overlap. */
export function intersectRectangles(a: Rectangle, b: Rectangle): Rectangle | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Grows `rectangle` by `margin` on every side, then outwards to multiples of `alignment`. */
export function expandRectangle(rectangle: Rectangle, margin: number, alignment = 1): Rectangle {
  const x = Math.floor((rectangle.x - margin) / alignment) * alignment;
  const y = Math.floor((rectangle.y - margin) / alignment) * alignment;
  return {
    x,
    y,
    width: Math.ceil((rectangle.x + rectangle.width + margin) / alignment) * alignment - x,
    height: Math.ceil((rectangle.y + rectangle.height + margin) / alignment) * alignment - y,
  };
}

export function containsPixel(rectangle: Rectangle, { x, y }: Pixel): boolean {
  return (
    x >= rectangle.x &&
    x <= rectangle.x + rectangle.width - 1 &&
    y >= rectangle.y &&
    y <= rectangle.y + rectangle.height - 1
  );
}
