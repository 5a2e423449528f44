import { blur2 } from 'd3-array';

import type { CameraView, Vector3 } from '@/types/geometry';
import type { BenchView } from '@/types/restore';
import { invertPose, transformPoint } from '@/utils/geometry/pose';

import { sampleLuma } from '../luma';

/** The bench seen from above: a square grid in the anchor frame, centred on the base, in row order. */
export interface BenchMap {
  /** 0 in cells that are not visible. */
  values: Float32Array;
  /** 1 where the bench is visible, else 0. */
  mask: Float32Array;
  /** Cells along each side. */
  size: number;
  cellM: number;
}

const SIZE = 192;
const CELL_M = 0.002;

/** The foot of a laboratory cylinder is about twice as wide as its tube, and hides the bench behind it. */
const FOOT_RADIUS_RATIO = 2.3;
const FOOT_HEIGHT_M = 0.015;
const TUBE_MARGIN_M = 0.01;

/** Keeps sensor noise in dark cells from dominating the logarithm. */
const LUMA_OFFSET = 12;

const DETAIL_RADIUS_CELLS = 2;
const CONTRAST_RADIUS_CELLS = 3;
/** Contrast in log luma below which a cell is treated as blank, not amplified. */
const CONTRAST_FLOOR = 0.004;

export function getCellPositionM({ size, cellM }: BenchMap, index: number): number {
  return (index - (size - 1) / 2) * cellM;
}

/** Returns a test for the bench points that the cylinder covers or hides from `camera`. */
function createOcclusionTest(camera: Vector3, tubeRadiusM: number): (x: number, y: number) => boolean {
  const distanceM = Math.hypot(camera.x, camera.y);
  const footRadiusM = FOOT_RADIUS_RATIO * tubeRadiusM;
  const footShadowM = (FOOT_HEIGHT_M * distanceM) / camera.z;
  return (x, y) => {
    const depthM = -(x * camera.x + y * camera.y) / distanceM;
    const lateralM = (x * camera.y - y * camera.x) / distanceM;
    const footDepthM = depthM < 0 ? depthM : Math.max(depthM - footShadowM, 0);
    const isBehindTube =
      depthM > 0 && Math.abs(lateralM) < (tubeRadiusM + TUBE_MARGIN_M) * (1 + depthM / distanceM);
    return isBehindTube || footDepthM ** 2 + lateralM ** 2 < footRadiusM ** 2;
  };
}

/** The camera-frame position of the bench's origin, and its change for each metre along x and y. */
function getBenchAxes({ pose }: CameraView): Record<'origin' | 'xAxis' | 'yAxis', Vector3> {
  const anchorToCamera = invertPose(pose);
  const rotation = { ...anchorToCamera, position: { x: 0, y: 0, z: 0 } };
  return {
    origin: anchorToCamera.position,
    xAxis: transformPoint(rotation, { x: 1, y: 0, z: 0 }),
    yAxis: transformPoint(rotation, { x: 0, y: 1, z: 0 }),
  };
}

/** Log luma of the bench, so that a change of lighting adds to it. `view.pose` maps camera to anchor. */
export function rectifyBench({ luma, view }: BenchView, tubeRadiusM: number): BenchMap {
  const map = {
    values: new Float32Array(SIZE * SIZE),
    mask: new Float32Array(SIZE * SIZE),
    size: SIZE,
    cellM: CELL_M,
  };
  const { origin, xAxis, yAxis } = getBenchAxes(view);
  const { fx, fy, cx, cy } = view.intrinsics;
  const { width, height } = luma.region;
  const isOccluded = createOcclusionTest(view.pose.position, tubeRadiusM);

  for (let cellIndex = 0; cellIndex < SIZE * SIZE; cellIndex++) {
    const x = getCellPositionM(map, cellIndex % SIZE);
    const y = getCellPositionM(map, Math.floor(cellIndex / SIZE));
    const depthM = -(origin.z + x * xAxis.z + y * yAxis.z);
    const u = cx + (fx * (origin.x + x * xAxis.x + y * yAxis.x)) / depthM;
    const v = cy - (fy * (origin.y + x * xAxis.y + y * yAxis.y)) / depthM;
    if (depthM > 0 && u >= 0 && u < width && v >= 0 && v < height && !isOccluded(x, y)) {
      // A cell spans several pixels across the view, and few along it.
      const spreadPx = (fx * CELL_M) / depthM / 4;
      const meanLuma = (sampleLuma(luma, u - spreadPx, v) + sampleLuma(luma, u + spreadPx, v)) / 2;
      map.values[cellIndex] = Math.log(meanLuma + LUMA_OFFSET);
      map.mask[cellIndex] = 1;
    }
  }
  return map;
}

/** The same area in cells twice as wide; a cell is visible when all four of its parts are. */
export function halveResolution({ values, mask, size, cellM }: BenchMap): BenchMap {
  const halfSize = size / 2;
  const map = {
    values: new Float32Array(halfSize ** 2),
    mask: new Float32Array(halfSize ** 2),
    size: halfSize,
    cellM: 2 * cellM,
  };
  for (let cellIndex = 0; cellIndex < halfSize ** 2; cellIndex++) {
    const upper = 2 * Math.floor(cellIndex / halfSize) * size + 2 * (cellIndex % halfSize);
    const lower = upper + size;
    if (mask[upper] && mask[upper + 1] && mask[lower] && mask[lower + 1]) {
      map.values[cellIndex] = (values[upper] + values[upper + 1] + values[lower] + values[lower + 1]) / 4;
      map.mask[cellIndex] = 1;
    }
  }
  return map;
}

/** The local mean over visible cells. */
export function blurVisible(values: Float32Array, { mask, size }: BenchMap, radius: number): Float32Array {
  const [sums, weights] = [values.slice(), mask.slice()];
  blur2({ data: sums, width: size }, radius);
  blur2({ data: weights, width: size }, radius);
  return sums.map((sum, index) => (mask[index] ? sum / weights[index] : 0));
}

/**
 * Detail divided by its local contrast. Faint grain then counts as much as a sheet of paper,
 * which could lie in the same position on another bench.
 */
export function extractTexture(map: BenchMap): BenchMap {
  const means = blurVisible(map.values, map, DETAIL_RADIUS_CELLS);
  const details = map.values.map((value, index) => value - means[index]);
  const variances = blurVisible(
    details.map((detail) => detail * detail),
    map,
    CONTRAST_RADIUS_CELLS,
  );
  return {
    ...map,
    values: details.map((detail, index) => detail / Math.sqrt(variances[index] + CONTRAST_FLOOR ** 2)),
  };
}
