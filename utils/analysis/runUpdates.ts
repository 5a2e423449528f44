import type { InstrumentUncertainties, TimeWindow } from '@/types/analysis';
import type { Conditions } from '@/types/parameters';
import type { ManualTiming, ParameterEdit, Run, RunTrack, RunView } from '@/types/run';

import { analyseRun } from './analyseRun';

export interface RunUpdate {
  run: Run;
  track: RunTrack;
}

/** Renews the points, the analysis and the state. A rejected run returns to review. */
export function reanalyseRun(run: Run, track: RunTrack, views: RunView[] = []): RunUpdate {
  if (run.state === 'accepted') throw new Error(`Run ${run.id} is accepted, so its analysis cannot change.`);
  const { points, analysis } = analyseRun(run, track, views);
  return {
    run: { ...run, analysis, state: analysis ? 'analysed' : 'recorded', reviewComment: null },
    track: { ...track, points },
  };
}

function listEdits(previous: Conditions, next: Conditions, editedAt: string): ParameterEdit[] {
  return (['params', 'liquid'] as const).flatMap((group) => {
    const previousValues: Record<string, ParameterEdit['value']> = { ...previous[group] };
    return Object.entries(next[group])
      .filter(([field, value]) => value !== previousValues[field])
      .map(([field, value]) => ({
        editedAt,
        field: `${group}.${field}`,
        previousValue: previousValues[field],
        value,
      }));
  });
}

/** Corrects the conditions and logs each changed field at `editedAt`, an ISO 8601 instant. */
export function applyConditions(
  run: Run,
  track: RunTrack,
  views: RunView[],
  conditions: Conditions,
  editedAt: string,
): RunUpdate {
  const parameterEdits = [...run.parameterEdits, ...listEdits(run, conditions, editedAt)];
  return reanalyseRun(
    { ...run, params: conditions.params, liquid: conditions.liquid, parameterEdits },
    track,
    views,
  );
}

/** A null `window` returns to the automatic choice. */
export function applyWindow(
  run: Run,
  track: RunTrack,
  views: RunView[],
  window: TimeWindow | null,
): RunUpdate {
  return reanalyseRun({ ...run, window }, track, views);
}

export function applyManualTiming(
  run: Run,
  track: RunTrack,
  views: RunView[],
  manualTiming: ManualTiming,
): RunUpdate {
  return reanalyseRun({ ...run, manualTiming, source: 'manual', window: null }, track, views);
}

/** Returns to the tracked points. Of the runs with a video, only an imported one has no calibration. */
export function removeManualTiming(run: Run, track: RunTrack, views: RunView[]): RunUpdate {
  const source = run.calibrationId === null ? 'importedVideo' : 'tracked';
  return reanalyseRun({ ...run, manualTiming: null, source }, track, views);
}

export function applyInstrumentUncertainties(
  run: Run,
  track: RunTrack,
  views: RunView[],
  instrumentUncertainties: InstrumentUncertainties,
): RunUpdate {
  return reanalyseRun({ ...run, instrumentUncertainties }, track, views);
}

/** Adds the uncertainty and drag factor to an analysis that was stored without them. */
export function completeAnalysis<Item extends Run>(run: Item, track: RunTrack, views: RunView[] = []): Item {
  const stored = run.analysis;
  if (stored === null || stored.uncertainty !== null) return run;
  const window = { startMs: stored.windowStartMs, endMs: stored.windowEndMs };
  const { analysis } = analyseRun({ ...run, window }, track, views);
  if (analysis === null) return run;
  const { uncertainty, dragFactor, dragCorrectedViscosityPaS } = analysis;
  return { ...run, analysis: { ...stored, uncertainty, dragFactor, dragCorrectedViscosityPaS } };
}
