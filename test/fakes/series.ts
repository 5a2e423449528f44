import type { Conditions } from '@/types/parameters';
import type { Run } from '@/types/run';
import type { AnalysedRun } from '@/types/series';
import type { RunRecord } from '@/utils/formats/jsonFiles';
import { solveBuiltInReference } from '@/utils/analysis/references';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { createConditions } from './falls';
import { buildRun, buildTrack } from './runs';

interface DropOptions extends Partial<Conditions['params']> {
  /** Multiplies the true speed. */
  speedFactor?: number;
  overrides?: Partial<Run>;
}

/** Drops in glycerol, each at the speed that the drag table predicts for it. */
export function buildDrops(drops: DropOptions[]): RunRecord<AnalysedRun>[] {
  return drops.map(({ speedFactor = 1, overrides, ...params }, index) => {
    const conditions = createConditions(
      { liquidId: 'glycerol_100', ballDensityKgM3: 7810, ballDiameterMm: 3, ...params },
      BUILT_IN_LIQUIDS.glycerol_100,
    );
    const reference = solveBuiltInReference(conditions);
    if (typeof reference === 'string') throw new Error(`Drop ${index} has no reference: ${reference}`);
    const velocity = speedFactor * reference.vTerminal;
    const track = buildTrack({
      velocity,
      pointCount: 100,
      frameRate: (100 * velocity) / 0.25,
      noiseM: 1e-4,
      seed: index + 1,
    });
    const displayCode = (0x4f2a + 0x139 * index).toString(16).toUpperCase();
    const run = buildRun(
      { ...conditions, id: `run-${index}`, displayCode, ...overrides },
      track,
    ) as AnalysedRun;
    return { run, track, attachments: { references: [], views: [] } };
  });
}
