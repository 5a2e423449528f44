import type { Analysis } from '@/types/analysis';
import type { Run, RunTrack, RunView } from '@/types/run';

import { type AnalysableRun, analyseRun } from './analyseRun';
import { sampleEvenly } from './sampleEvenly';

/** Far above the rounding differences between JavaScript engines, and far below any uncertainty. */
const RELATIVE_TOLERANCE = 1e-4;
const COMPARED_FIELDS = ['vTerminal', 'viscosityPaS', 'reynolds', 'wallCorrection'] as const;

const SAMPLE_COUNT = 600;
/** Allows for the noise of a sample, and is about a tenth of a typical 95 % half-width. */
const SAMPLE_RELATIVE_TOLERANCE = 1e-3;

export interface AnalysisMismatch {
  /** Null means "Insufficient steady data". */
  recomputed: Analysis | null;
}

export function hasAnalysisChanged(
  stored: Analysis | null,
  recomputed: Analysis | null,
  relativeTolerance = RELATIVE_TOLERANCE,
): boolean {
  if (stored === null || recomputed === null) return stored !== recomputed;
  return COMPARED_FIELDS.some((field) => Math.abs(recomputed[field] / stored[field] - 1) > relativeTolerance);
}

/**
 * Null when the track reproduces the stored analysis. A long track is analysed whole only when an even
 * sample of it does not confirm the stored result.
 */
export function findAnalysisMismatch(
  run: AnalysableRun & Pick<Run, 'analysis'>,
  track: RunTrack,
  views: RunView[],
): AnalysisMismatch | null {
  if (run.analysis !== null && track.points.length > 2 * SAMPLE_COUNT) {
    const sample = {
      observations: sampleEvenly(track.observations, SAMPLE_COUNT),
      points: sampleEvenly(track.points, SAMPLE_COUNT),
    };
    const { analysis } = analyseRun(run, sample, views);
    if (!hasAnalysisChanged(run.analysis, analysis, SAMPLE_RELATIVE_TOLERANCE)) return null;
  }
  const recomputed = analyseRun(run, track, views).analysis;
  return hasAnalysisChanged(run.analysis, recomputed) ? { recomputed } : null;
}
