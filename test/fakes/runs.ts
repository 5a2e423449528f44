import type { LibraryRun } from '@/types/library';
import type { Run, RunTrack } from '@/types/run';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { reanalyseRun } from '@/utils/analysis/runUpdates';

import { createConditions, createFallPoints, type FallOptions } from './falls';

export function buildTrack(options: FallOptions = {}): RunTrack {
  return { points: createFallPoints({ pointCount: 40, ...options }), observations: [], cameraPath: [] };
}

/** A solo run, analysed from `track` under the conditions in `overrides`. */
export function buildRun(overrides: Partial<Run> = {}, track = buildTrack()): Run {
  const run: Run = {
    ...createConditions(),
    id: '4f2a0000-0000-4000-8000-000000000001',
    displayCode: '4F2A',
    ownerId: null,
    roomId: null,
    calibrationId: null,
    source: 'importedTable',
    startedAt: '2026-03-02T09:00:00.000Z',
    endedAt: null,
    notes: '',
    scaleMarks: null,
    events: [],
    manualTiming: null,
    window: null,
    instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
    leadingResult: 'ladenburg',
    analysis: null,
    video: null,
    parameterEdits: [],
    reviewComment: null,
    revision: 0,
    ...overrides,
    state: 'recorded',
  };
  return { ...reanalyseRun(run, track).run, ...overrides };
}

export function buildLibraryRun(overrides: Partial<LibraryRun> = {}): LibraryRun {
  return {
    syncState: 'local',
    syncProblem: null,
    syncNotice: null,
    hasPendingVideo: false,
    serverDetails: null,
    ...buildRun(overrides),
  };
}
