import { savePreset, saveSimulation } from '@/app/features/library/presetThunks';
import type { RunDraft } from '@/app/features/library/runEdits';
import { createRun } from '@/app/features/library/runThunks';
import type { AppThunk } from '@/app/store/types';
import type { Conditions } from '@/types/parameters';
import type { RunState } from '@/types/run';
import { analysePoints } from '@/utils/analysis/analysePoints';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { estimateRealisticVelocity } from '@/utils/physics/dragBalance';
import { BUILT_IN_LIQUIDS, type BuiltInLiquidId } from '@/utils/physics/liquids';
import { simulateFall } from '@/utils/physics/simulation';
import { getTabulatedViscosity } from '@/utils/physics/viscosityTable';

interface SampleDrop {
  liquidId: BuiltInLiquidId;
  tempC: number;
  ballDiameterMm: number;
  state?: RunState;
  pointCount?: number;
  notes?: string;
}

const POINT_COUNT = 90;
const START_HEIGHT_M = 0.23;
const FALL_DISTANCE_M = 0.2;
const DROP_INTERVAL_MS = 5 * 3_600_000;

/** Newest first: repeats, a series of diameters, a series of temperatures, and one failed drop. */
const SAMPLE_DROPS: SampleDrop[] = [
  { liquidId: 'castor_oil', tempC: 20, ballDiameterMm: 4.5 },
  { liquidId: 'castor_oil', tempC: 20, ballDiameterMm: 3, state: 'accepted' },
  { liquidId: 'glycerol_100', tempC: 25, ballDiameterMm: 5, state: 'accepted' },
  { liquidId: 'glycerol_100', tempC: 25, ballDiameterMm: 8, pointCount: 6 },
  {
    liquidId: 'castor_oil',
    tempC: 20,
    ballDiameterMm: 4.5,
    state: 'rejected',
    notes: 'A bubble clung to the ball.',
  },
  { liquidId: 'castor_oil', tempC: 20, ballDiameterMm: 4.5 },
  { liquidId: 'castor_oil', tempC: 20, ballDiameterMm: 2 },
  { liquidId: 'glycerol_100', tempC: 15, ballDiameterMm: 3 },
  { liquidId: 'glycerol_100', tempC: 20, ballDiameterMm: 3 },
  { liquidId: 'glycerol_100', tempC: 30, ballDiameterMm: 3 },
  { liquidId: 'glycerol_100', tempC: 35, ballDiameterMm: 3 },
  { liquidId: 'silicone_1000', tempC: 25, ballDiameterMm: 4 },
];

function createConditions({ liquidId, tempC, ballDiameterMm }: SampleDrop): Conditions {
  const apparatus = {
    ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel,
    cylinderInnerDiameterMm: 40,
    liquidHeightMm: 250,
  };
  return { params: { liquidId, tempC, ballDiameterMm, ...apparatus }, liquid: BUILT_IN_LIQUIDS[liquidId] };
}

/** A computed fall with a small, repeatable scatter. It is marked as imported, because no camera saw it. */
export function createSampleRun(index: number, startedAt: Date): RunDraft {
  const drop = SAMPLE_DROPS[index % SAMPLE_DROPS.length];
  const conditions = createConditions(drop);
  const viscosityPaS = (getTabulatedViscosity(conditions) ?? 1) * (1 + 0.006 * Math.sin(index * 2.4));
  const intervalMs =
    (1000 * FALL_DISTANCE_M) / estimateRealisticVelocity(conditions, viscosityPaS) / POINT_COUNT;
  const points = Array.from({ length: drop.pointCount ?? POINT_COUNT }, (_, pointIndex) => ({
    tMs: pointIndex * intervalMs,
    x: 0,
    y: 0,
    z:
      START_HEIGHT_M -
      (FALL_DISTANCE_M * pointIndex) / POINT_COUNT +
      4e-5 * Math.sin(pointIndex ** 2 + index),
    confidence: 1,
  }));
  const analysis = analysePoints(points, { conditions });
  return {
    run: {
      ...conditions,
      source: 'importedTable',
      state: analysis ? (drop.state ?? 'analysed') : 'recorded',
      instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
      startedAt: startedAt.toISOString(),
      notes: drop.notes ?? '',
      analysis,
    },
    track: { points, observations: [], cameraPath: [] },
  };
}

/** Adds sample runs, a simulation and a preset to the active profile. */
export function addSampleRuns(runCount = SAMPLE_DROPS.length): AppThunk {
  return async (dispatch) => {
    for (let index = 0; index < runCount; index++) {
      await dispatch(createRun(createSampleRun(index, new Date(Date.now() - index * DROP_INTERVAL_MS))));
    }
    const conditions = createConditions(SAMPLE_DROPS[2]);
    const fall = simulateFall(conditions);
    if (fall)
      await dispatch(
        saveSimulation({ ...conditions, resultSummary: { vTerminal: fall.vTerminal, re: fall.reynolds } }),
      );
    await dispatch(savePreset({ name: 'Bench glycerol', ...conditions }));
  };
}
