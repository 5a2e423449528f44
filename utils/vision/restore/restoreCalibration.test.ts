import { createAnchorPose, composePoses } from '@/utils/geometry/pose';
import { intersectPlane, unprojectPixel } from '@/utils/geometry/projection';
import { createRotation, multiplyQuaternions } from '@/utils/geometry/quaternion';
import { getAngleRad, getDistance } from '@/utils/geometry/vector';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { createBaseSheetSvg } from './baseSheet';
import { MIN_EXACT_CONFIDENCE, restoreCalibration } from './restoreCalibration';

const SIZE = { width: 240, height: 400 };
const INTRINSICS = { fx: 320, fy: 320, cx: 119.5, cy: 199.5 };
const UP = { x: 0, y: 0, z: 1 };
const CONDITIONS = {
  liquid: BUILT_IN_LIQUIDS.castor_oil,
  params: {
    liquidId: 'castor_oil',
    tempC: 20,
    ballDiameterMm: 4,
    ballDensityKgM3: 7800,
    cylinderInnerDiameterMm: 40,
    liquidHeightMm: 250,
  },
};
const TUBE = { axis: { x: 0, y: 0 }, isFloorVisible: true };
const LIVE_PLACEMENT = { centre: { x: 0.3, y: -0.2, z: 0.1 }, directionUnit: { x: 0.6, y: 0, z: -0.8 } };

/** Irregular grain: a sum of plane waves with wavelengths from 10 to 50 mm. */
function createGrain(seed) {
  const { sin, cos } = Math;
  const waves = Array.from({ length: 24 }, (_, index) => {
    const [angle, wavenumber] = [seed + index * index * 0.77, 120 + 21 * index];
    return { kx: wavenumber * cos(angle), ky: wavenumber * sin(angle), phase: seed * index };
  });
  return (x, y) => waves.reduce((luma, { kx, ky, phase }) => luma + 5 * sin(kx * x + ky * y + phase), 128);
}

/** The printed sheet on a plain bench. */
function createSheet(seed) {
  const discs = [...createBaseSheetSvg(seed).matchAll(/cx="(.+?)" cy="(.+?)" r="(.+?)" fill="#(.)/g)].map(
    ([, x, y, radius, grey]) => ({
      x: (x - 95) / 1000,
      y: (y - 125) / 1000,
      radius: radius / 1000,
      luma: parseInt(grey, 16) * 15,
    }),
  );
  return (x, y) =>
    Math.abs(x) > 0.095 || Math.abs(y) > 0.125
      ? 200
      : (discs.findLast((disc) => (x - disc.x) ** 2 + (y - disc.y) ** 2 < disc.radius ** 2)?.luma ?? 225);
}

/** Whether `ray` meets the near wall of the liquid column, whose axis passes through `axis`. */
function intersectsColumn({ origin, direction }, axis, minZ) {
  const [x, y] = [origin.x - axis.x, origin.y - axis.y];
  const a = direction.x ** 2 + direction.y ** 2;
  const b = x * direction.x + y * direction.y;
  const z = origin.z + (direction.z * (-b - Math.sqrt(b * b - a * (x * x + y * y - 0.022 ** 2)))) / a;
  return z > minZ && z < 0.26;
}

/** The bench from 0.4 m away at `azimuthRad`; the pose maps camera to the saved anchor. */
function renderBench(getLuma, azimuthRad, { axis, isFloorVisible }) {
  const orientation = multiplyQuaternions(
    createRotation(UP, azimuthRad + Math.PI / 2),
    createRotation({ x: 1, y: 0, z: 0 }, 1.2),
  );
  const position = { x: 0.4 * Math.cos(azimuthRad), y: 0.4 * Math.sin(azimuthRad), z: 0.26 };
  const view = { pose: { position, orientation }, intrinsics: INTRINSICS };
  const pixels = Uint8Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
    const ray = unprojectPixel(view, { x: index % SIZE.width, y: Math.floor(index / SIZE.width) });
    if (intersectsColumn(ray, axis, isFloorVisible ? 0.01 : 0.04)) return 20;
    const footPoint = intersectPlane(ray, { x: 0, y: 0, z: 0.01 }, UP);
    if (isFloorVisible && footPoint && Math.hypot(footPoint.x - axis.x, footPoint.y - axis.y) < 0.04)
      return 90;
    const point = intersectPlane(ray, { x: 0, y: 0, z: 0 }, UP);
    return point ? getLuma(point.x, point.y) : 128;
  });
  return {
    view,
    luma: { pixels, region: { x: 0, y: 0, ...SIZE }, offset: 0, xStride: 1, yStride: SIZE.width },
  };
}

function restoreBench({
  saved = createGrain(1),
  live = saved,
  tapErrorM = 0.002,
  tube = TUBE,
  liveAxis = tube.axis,
  onProgress = undefined,
}) {
  const { luma, view } = renderBench(live, 0.9, { ...tube, axis: liveAxis });
  const pose = composePoses(createAnchorPose(LIVE_PLACEMENT), view.pose);
  const tappedCentre = { ...LIVE_PLACEMENT.centre, x: LIVE_PLACEMENT.centre.x + tapErrorM };
  return restoreCalibration(
    {
      reference: renderBench(saved, 0.2, tube),
      live: { luma, view: { ...view, pose }, tappedCentre },
      conditions: CONDITIONS,
    },
    onProgress,
  );
}

test('the same bench from another angle restores exactly', async () => {
  const { result, confidence } = await restoreBench({});
  expect(result).toBe('exact');
  expect(confidence).toBeGreaterThanOrEqual(MIN_EXACT_CONFIDENCE);
});

test('the restored base comes from the bench, not from the tap', async () => {
  const { placement } = await restoreBench({ tapErrorM: 0.006 });
  expect(getDistance(placement.centre, LIVE_PLACEMENT.centre)).toBeLessThan(0.001);
  expect(getAngleRad(placement.directionUnit, LIVE_PLACEMENT.directionUnit)).toBeLessThan(0.01);
});

test('another bench needs review', async () => {
  expect((await restoreBench({ live: createGrain(2) })).reasons).toContain('benchDiffers');
});

test('a plain bench needs review', async () => {
  expect((await restoreBench({ saved: () => 200 })).reasons).toEqual(['benchFeatureless']);
});

test('a plain bench with the printed sheet restores exactly', async () => {
  expect((await restoreBench({ saved: createSheet(7) })).result).toBe('exact');
});

test('a tiled bench, which matches at several headings, needs review', async () => {
  const getTileLuma = (x, y) => 128 + 30 * (Math.cos(150 * x) + Math.cos(150 * y));
  expect((await restoreBench({ saved: getTileLuma })).reasons).toContain('matchAmbiguous');
});

test.each([
  ['15 mm across the view', { x: -0.012, y: 0.009 }],
  ['15 mm along the view', { x: 0.009, y: 0.012 }],
  ['40 mm across the view', { x: 0.031, y: -0.025 }],
])(
  'a cylinder that has moved %s needs review although its old position is tapped',
  async (_name, liveAxis) => {
    expect((await restoreBench({ liveAxis })).reasons).toContain('cylinderMoved');
  },
);

test('a bench without its cylinder needs review', async () => {
  expect((await restoreBench({ liveAxis: { x: 5, y: 5 } })).reasons).toEqual(['cylinderNotFound']);
});

test('a tube whose floor merges with the bench pattern restores exactly', async () => {
  expect((await restoreBench({ tube: { ...TUBE, isFloorVisible: false } })).result).toBe('exact');
});

test('a darker bench needs review, with a confidence below that of an exact restore', async () => {
  const getGrainLuma = createGrain(1);
  const { reasons, confidence } = await restoreBench({ live: (x, y) => 0.6 * getGrainLuma(x, y) });
  expect(reasons).toEqual(['lightingChanged']);
  expect(confidence).toBeLessThan(MIN_EXACT_CONFIDENCE);
});

test('a new shadow needs review although the mean brightness is unchanged', async () => {
  const getGrainLuma = createGrain(1);
  expect((await restoreBench({ live: (x, y) => Math.exp(1.5 * y) * getGrainLuma(x, y) })).reasons).toEqual([
    'lightingChanged',
  ]);
});

test('progress rises to at most 1', async () => {
  const fractions = [];
  await restoreBench({ onProgress: async (fraction) => void fractions.push(fraction) });
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.filter((fraction) => fraction <= 1).toSorted());
});
