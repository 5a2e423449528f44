import type { Analysis } from '@/types/analysis';
import type { Run, RunTrack, RunView, TrackPoint } from '@/types/run';
import { locateObservations } from '@/utils/geometry/locate';

import { analyseFit, analysePoints, type AnalysisOptions } from './analysePoints';
import { fitManualTiming } from './manualFit';
import { triangulateMatchingViews } from './matchViews';

export type AnalysableRun = Pick<
  Run,
  | 'params'
  | 'liquid'
  | 'source'
  | 'scaleMarks'
  | 'events'
  | 'manualTiming'
  | 'window'
  | 'instrumentUncertainties'
>;

export interface RunAnalysis {
  points: TrackPoint[];
  /** Null means "Insufficient steady data". */
  analysis: Analysis | null;
}

/**
 * The points and the analysis of a run, as a pure function of what it stores. Observations are
 * located again, so corrected conditions take effect; a run without them keeps its stored points.
 */
export function analyseRun(
  run: AnalysableRun,
  track: Pick<RunTrack, 'observations' | 'points'>,
  views: RunView[] = [],
): RunAnalysis {
  const { params, liquid, scaleMarks, manualTiming, events, window, instrumentUncertainties } = run;
  const conditions = { params, liquid };
  const axisOffset =
    scaleMarks &&
    triangulateMatchingViews({ scaleMarks, observations: track.observations }, views, conditions);
  const viewing = scaleMarks && {
    scaleMarks,
    hasSecondView: axisOffset !== null,
    isPoseAssumed: run.source === 'importedVideo',
  };
  const options: AnalysisOptions = { conditions, instrumentUncertainties, events, window, viewing };

  if (scaleMarks && manualTiming) {
    const marks = [manualTiming.start, manualTiming.end].sort((first, second) => first.tMs - second.tMs);
    const points = locateObservations(marks, scaleMarks, conditions, axisOffset ?? undefined);
    const [start, end] = points.filter((point) => point.confidence > 0);
    const fit = end ? fitManualTiming(start, end) : null;
    return { points, analysis: fit && analyseFit(points, fit, options) };
  }
  const points =
    scaleMarks && track.observations.length > 0
      ? locateObservations(track.observations, scaleMarks, conditions, axisOffset ?? undefined)
      : track.points;
  return { points, analysis: analysePoints(points, options) };
}
