/** Writes the simulated runs that the development server seeds, analysed by the app's own code. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Conditions } from '@/types/parameters';
import type { TrackPoint } from '@/types/run';
import { analysePoints } from '@/utils/analysis/analysePoints';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';
import { simulateFall } from '@/utils/physics/simulation';

import { rootDirectory } from './python';

const OUTPUT_PATH = path.join(rootDirectory, 'dev/server/fixtures/sampleRuns.json');
const POINT_COUNT = 50;
const START_HEIGHT_M = 0.24;
const FALL_DISTANCE_M = 0.22;
const NOISE_AMPLITUDE_M = 5e-5;

const DROPS = [
  { tempC: 20, ballDiameterMm: 2 },
  { tempC: 20, ballDiameterMm: 3 },
  { tempC: 20, ballDiameterMm: 5 },
  { tempC: 25, ballDiameterMm: 3 },
  { tempC: 30, ballDiameterMm: 3 },
  { tempC: 35, ballDiameterMm: 3 },
];

function createPoints(velocity: number): TrackPoint[] {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const distanceM = (FALL_DISTANCE_M * index) / (POINT_COUNT - 1);
    const z = START_HEIGHT_M - distanceM + NOISE_AMPLITUDE_M * Math.sin(index ** 2);
    const tMs = (1000 * distanceM) / velocity;
    return { tMs: Number(tMs.toFixed(2)), x: 0, y: 0, z: Number(z.toFixed(6)), confidence: 1 };
  });
}

const runs = DROPS.map((drop) => {
  const conditions: Conditions = {
    liquid: BUILT_IN_LIQUIDS.castor_oil,
    params: {
      ...drop,
      liquidId: 'castor_oil',
      ballDensityKgM3: 7800,
      cylinderInnerDiameterMm: 40,
      liquidHeightMm: 260,
    },
  };
  const simulation = simulateFall(conditions);
  if (simulation === null) throw new Error(`No fall at ${JSON.stringify(drop)}`);
  const points = createPoints(simulation.realisticVelocity);
  const analysis = analysePoints(points, { conditions });
  return { ...conditions, instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES, analysis, points };
});

writeFileSync(OUTPUT_PATH, `[\n${runs.map((run) => JSON.stringify(run)).join(',\n')}\n]\n`);
