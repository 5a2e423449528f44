import { useState } from 'react';

import type { Pixel, Size } from '@/types/geometry';
import { clamp } from '@/utils/geometry/scalar';

export const MARK_NAMES = ['topPixel', 'bottomPixel', 'leftWallPixel', 'rightWallPixel'] as const;
export type MarkName = (typeof MARK_NAMES)[number];

export interface Marks {
  /** A mark that the user has not placed has a starting position. */
  pixels: Record<MarkName, Pixel>;
  placedNames: MarkName[];
  selectedName: MarkName;
  selectMark(name: MarkName): void;
  /** Rounds to a whole pixel inside the image, and selects the mark. */
  moveMark(name: MarkName, pixel: Pixel): void;
  /** Keeps the selection when every mark is placed. */
  selectUnplacedMark(): void;
}

export function useMarks({ width, height }: Size): Marks {
  const [placedPixels, setPlacedPixels] = useState<Partial<Marks['pixels']>>({});
  const [selectedName, selectMark] = useState<MarkName>('topPixel');
  const fitPixel = (x: number, y: number): Pixel => ({
    x: clamp(Math.round(x), 0, width - 1),
    y: clamp(Math.round(y), 0, height - 1),
  });

  return {
    pixels: {
      topPixel: fitPixel(0.5 * width, 0.2 * height),
      bottomPixel: fitPixel(0.5 * width, 0.8 * height),
      leftWallPixel: fitPixel(0.35 * width, 0.5 * height),
      rightWallPixel: fitPixel(0.65 * width, 0.5 * height),
      ...placedPixels,
    },
    placedNames: MARK_NAMES.filter((name) => name in placedPixels),
    selectedName,
    selectMark,
    moveMark(name, { x, y }) {
      setPlacedPixels((current) => ({ ...current, [name]: fitPixel(x, y) }));
      selectMark(name);
    },
    selectUnplacedMark: () => selectMark(MARK_NAMES.find((name) => !(name in placedPixels)) ?? selectedName),
  };
}
