import type { Analysis } from './analysis';
import type { Run } from './run';

export type SeriesKind = 'repeats' | 'diameters' | 'temperatures';

/** Why a set of runs cannot form a series of some kind. */
export type PoolingErrorCode =
  | 'tooFewRuns'
  | 'differentLiquids'
  | 'differentTemperatures'
  | 'differentBalls'
  | 'tooFewDiameters'
  | 'ballTooLarge'
  | 'reynoldsTooHigh'
  | 'noWallTrend'
  | 'tooFewTemperatures';

/** A run in a list of results; the server's details name who recorded it. */
export type ListedRun = Run & { serverDetails?: { ownerName: string } | null };

export type AnalysedRun = Run & { analysis: Analysis };

export interface Estimate {
  value: number;
  /** From the scatter of the runs alone. */
  standardError: number;
  /** Of the 95 % interval, with the uncertainty that the runs share. */
  halfWidth: number;
}
