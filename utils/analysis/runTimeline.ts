import type { TimeWindow } from '@/types/analysis';
import type { Run, RunTrack } from '@/types/run';

export interface RunTimeline {
  /** The `tMs` that screens show as 0 s: the ball's entry into the liquid. */
  originMs: number;
  /** The fall, or the whole recording of a run without a track. */
  range: TimeWindow;
  frames: readonly { tMs: number }[];
}

export function getRunTimeline(run: Pick<Run, 'events'>, { points, cameraPath }: RunTrack): RunTimeline {
  const frames = cameraPath.length > 0 ? cameraPath : points;
  const samples = points.length > 1 ? points : frames;
  const startMs = samples.at(0)?.tMs ?? 0;
  const endMs = samples.at(-1)?.tMs ?? 0;
  const entryMs = run.events.find(({ kind }) => kind === 'enterLiquid')?.tMs ?? startMs;
  return { originMs: Math.min(entryMs, startMs), range: { startMs, endMs }, frames };
}
