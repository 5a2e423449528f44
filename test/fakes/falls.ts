import type { Conditions } from '@/types/parameters';
import type { TrackPoint } from '@/types/run';

/** The specification's glycerol-like example: 5 mm steel in a 40 mm tube. */
export function createConditions(
  params: Partial<Conditions['params']> = {},
  liquid: Partial<Conditions['liquid']> = {},
): Conditions {
  return {
    params: {
      liquidId: null,
      tempC: 20,
      ballDiameterMm: 5,
      ballDensityKgM3: 7800,
      cylinderInnerDiameterMm: 40,
      liquidHeightMm: 300,
      ...params,
    },
    liquid: {
      name: 'Glycerol sample',
      densityKgM3: 1260,
      viscosityPaS: 1.4,
      tempCoeff: 7603,
      refTempC: 20,
      thermalExpansionPerK: 0,
      refractiveIndex: 1.47,
      ...liquid,
    },
  };
}

/** Standard normal numbers, the same for each seed. */
function createNormalGenerator(seed: number): () => number {
  let state = seed * 7919 + 1;
  const drawUniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

export interface FallOptions {
  pointCount?: number;
  frameRate?: number;
  velocity?: number;
  relaxationTimeS?: number;
  noiseM?: number;
  seed?: number;
  /** Replaces the exponential approach to `velocity`. */
  getDistanceM?: (timeS: number) => number;
}

/** A fall from a height of 0.28 m along the axis. */
export function createFallPoints({
  pointCount = 120,
  frameRate = 30,
  velocity = 0.05,
  relaxationTimeS = 1e-9,
  noiseM = 0,
  seed = 1,
  getDistanceM,
}: FallOptions = {}): TrackPoint[] {
  const drawNormal = createNormalGenerator(seed);
  return Array.from({ length: pointCount }, (_, index) => {
    const timeS = index / frameRate;
    const distanceM =
      getDistanceM?.(timeS) ?? velocity * (timeS + relaxationTimeS * Math.expm1(-timeS / relaxationTimeS));
    return { tMs: timeS * 1000, x: 0, y: 0, z: 0.28 - distanceM + noiseM * drawNormal(), confidence: 0.9 };
  });
}
