import type { LiveRun } from '@/types/realtime';

export type LeadingRun = LiveRun & { runId: string };

function isLeading(run: LiveRun): run is LeadingRun {
  return run.runId !== null && run.followedRunId === null;
}

/** The drop that another phone is recording, as opposed to following; one under way comes first. */
export function findLeadingRun(runs: LiveRun[]): LeadingRun | null {
  const leadingRuns = runs.filter(isLeading);
  return leadingRuns.find(({ status }) => status !== 'done') ?? leadingRuns[0] ?? null;
}
