import { median, quantile } from 'd3-array';

import { blurVisible, halveResolution, type BenchMap } from './benchMap';
import { listVisibleCells, visitOverlap, type Similarity } from './benchMatch';

/** Averages the pattern out, so that a small error of alignment does not read as a shadow. */
const BLUR_RADIUS_CELLS = 1;

/** Both are differences of log luma. */
export interface LightingChange {
  /** Of the whole bench; negative when it is darker now. */
  level: number;
  /** Between its parts: a new shadow or lamp, which the camera's exposure cannot even out. */
  spread: number;
}

function getIllumination(map: BenchMap): BenchMap {
  const coarseMap = halveResolution(halveResolution(map));
  return { ...coarseMap, values: blurVisible(coarseMap.values, coarseMap, BLUR_RADIUS_CELLS) };
}

export function measureLightingChange(
  savedMap: BenchMap,
  liveMap: BenchMap,
  transform: Similarity,
): LightingChange {
  const [saved, live] = [savedMap, liveMap].map(getIllumination);
  const cells = listVisibleCells(saved);
  const differences: number[] = [];
  visitOverlap(cells, live, transform, (cellIndex, liveValue) =>
    differences.push(liveValue - cells.values[cellIndex]),
  );
  return {
    level: median(differences) ?? 0,
    spread: (quantile(differences, 0.9) ?? 0) - (quantile(differences, 0.1) ?? 0),
  };
}
