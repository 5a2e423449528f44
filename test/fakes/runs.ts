import type { ReferenceResult } from '@/types/analysis';
import type { Calibration } from '@/types/calibration';
import type { LibraryRun } from '@/types/library';
import type { Run, RunTrack, RunView } from '@/types/run';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { reanalyseRun } from '@/utils/analysis/runUpdates';

import { createConditions, createFallPoints, type FallOptions } from './falls';

export function buildTrack(options: FallOptions = {}): RunTrack {
  return { points: createFallPoints({ pointCount: 40, ...options }), observations: [], cameraPath: [] };
}

/** A solo run, analysed from `track` under the conditions in `overrides` unless they have an analysis. */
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
  const analysedRun: Run = overrides.analysis ? { ...run, state: 'analysed' } : reanalyseRun(run, track).run;
  return { ...analysedRun, ...overrides };
}

export function buildLibraryRun(overrides: Partial<LibraryRun> = {}): LibraryRun {
  return {
    syncState: 'local',
    syncProblem: null,
    syncNotice: null,
    hasPendingVideo: false,
    hasRefusedAttachment: false,
    serverDetails: null,
    ...buildRun(overrides),
  };
}

export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  return {
    id: 'ca110000-0000-4000-8000-000000000001',
    centre: { x: 0, y: 0, z: -0.5 },
    directionUnit: { x: 1, y: 0, z: 0 },
    quality: 0.9,
    referenceView: {
      pose: {
        position: { x: 0, y: -0.5, z: 0.2 },
        orientation: { x: Math.SQRT1_2, y: 0, z: 0, w: Math.SQRT1_2 },
      },
      intrinsics: { fx: 1000, fy: 1000, cx: 360, cy: 640 },
      imageSize: { width: 720, height: 1280 },
    },
    referenceImageKey: null,
    scanMeshKey: null,
    hasDepth: false,
    createdAt: '2026-03-02T08:55:00.000Z',
    ...overrides,
  };
}

export function buildReference(id: string): ReferenceResult {
  const trajectory = [
    { tMs: 0, z: 0.28 },
    { tMs: 1000, z: 0.23 },
  ];
  return {
    id,
    kind: 'imported',
    source: 'solver.csv',
    vTerminal: 0.05,
    viscosityPaS: 1.4,
    reynolds: 0.22,
    trajectory,
  };
}

export function buildView(id: string, recordedBy: string): RunView {
  const handles = { topPixel: { x: 360, y: 200 }, bottomPixel: { x: 360, y: 1000 } };
  return {
    id,
    recordedBy,
    scaleMarks: { ...buildCalibration().referenceView, ...handles },
    observations: [],
    events: [],
  };
}
