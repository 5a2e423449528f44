import type { LumaImage } from '@/types/camera';
import type { Pixel, Rectangle } from '@/types/geometry';
import { containsPixel } from '@/utils/geometry/rectangle';

import { type ColumnFrame, type ColumnGrid, projectColumnPoint } from './column';

export const NO_SHIFT: Pixel = { x: 0, y: 0 };

/** Bilinear sample. A position outside the region takes the value at its border. */
export function sampleLuma(
  { pixels, region, offset, xStride, yStride }: LumaImage,
  x: number,
  y: number,
): number {
  const regionX = Math.max(0, Math.min(region.width - 1.001, x - region.x));
  const regionY = Math.max(0, Math.min(region.height - 1.001, y - region.y));
  const left = regionX | 0;
  const top = regionY | 0;
  const index = offset + left * xStride + top * yStride;
  const xFraction = regionX - left;
  const upper = pixels[index] + (pixels[index + xStride] - pixels[index]) * xFraction;
  const lower =
    pixels[index + yStride] + (pixels[index + yStride + xStride] - pixels[index + yStride]) * xFraction;
  return upper + (lower - upper) * (regionY - top);
}

/** Writes a bilinear sample of each cell of `grid`, displaced by `shift` pixels, to `output` in row order. */
export function sampleGrid(
  { luma, projection }: ColumnFrame,
  grid: ColumnGrid,
  shift: Pixel,
  output: Float32Array,
): void {
  const { pixels, region, offset, xStride, yStride } = luma;
  const { columnCount, rowCount } = grid;
  const interior = { x: 0, y: 0, width: region.width - 1, height: region.height - 1 };
  let cellIndex = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const v = grid.v + rowIndex * grid.vStep;
    const start = projectColumnPoint(projection, grid.u, v);
    const end = projectColumnPoint(projection, grid.u + columnCount * grid.uStep, v);
    const xStep = (end.x - start.x) / columnCount;
    const yStep = (end.y - start.y) / columnCount;
    let x = start.x + shift.x - region.x;
    let y = start.y + shift.y - region.y;
    const isInside =
      containsPixel(interior, { x, y }) &&
      containsPixel(interior, { x: x + end.x - start.x, y: y + end.y - start.y });
    for (const rowEnd = cellIndex + columnCount; cellIndex < rowEnd; cellIndex++, x += xStep, y += yStep) {
      if (!isInside) {
        output[cellIndex] = sampleLuma(luma, x + region.x, y + region.y);
        continue;
      }
      // sampleLuma without its clamps, inlined: in an interpreter the call costs more than the sample.
      const left = x | 0;
      const top = y | 0;
      const index = offset + left * xStride + top * yStride;
      const upperLeft = pixels[index];
      const lowerLeft = pixels[index + yStride];
      const upper = upperLeft + (pixels[index + xStride] - upperLeft) * (x - left);
      const lower = lowerLeft + (pixels[index + yStride + xStride] - lowerLeft) * (x - left);
      output[cellIndex] = upper + (lower - upper) * (y - top);
    }
  }
}

/** Copies `region`, which `source` must contain, in the layout of `source`. Reuses `buffer` when it is large enough. */
export function copyLuma(source: LumaImage, region: Rectangle, buffer?: Uint8Array): LumaImage {
  const isRowMajor = Math.abs(source.xStride) <= Math.abs(source.yStride);
  const [sampleStride, lineStride] = isRowMajor
    ? [source.xStride, source.yStride]
    : [source.yStride, source.xStride];
  const [sampleCount, lineCount] = isRowMajor ? [region.width, region.height] : [region.height, region.width];
  const lineLength = (sampleCount - 1) * Math.abs(sampleStride) + 1;
  const offset = sampleStride < 0 ? lineLength - 1 : 0;
  const byteCount = lineLength * lineCount;
  // The spare quarter lets a hand-held crop vary in size without a new allocation.
  const pixels = buffer && buffer.length >= byteCount ? buffer : new Uint8Array(Math.ceil(byteCount * 1.25));

  let start =
    source.offset +
    (region.x - source.region.x) * source.xStride +
    (region.y - source.region.y) * source.yStride -
    offset;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++, start += lineStride) {
    pixels.set(source.pixels.subarray(start, start + lineLength), lineIndex * lineLength);
  }
  const [xStride, yStride] = isRowMajor ? [sampleStride, lineLength] : [lineLength, sampleStride];
  return { pixels, region, offset, xStride, yStride };
}
