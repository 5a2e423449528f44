import type { Pixel, Size } from '@/types/geometry';

/** Where the base is when the whole tube fills the image. */
export function getCrosshairPixel({ width, height }: Size): Pixel {
  return { x: 0.5 * width, y: 0.815 * height };
}
