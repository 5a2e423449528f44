import { useMemo, useState } from 'react';

import type { ListedRun, SeriesKind } from '@/types/series';
import { isPoolable, suggestSeriesKind } from '@/utils/analysis/pooling';
import { analyseSeries, type SeriesOutcome } from '@/utils/analysis/series';

export interface SeriesSelection {
  runs: ListedRun[];
  includedRunIds: string[];
  kind: SeriesKind;
  outcome: SeriesOutcome;
  setKind(kind: SeriesKind): void;
  toggleRun(runId: string): void;
}

/** The series that `runs` form. Its kind follows the runs until the user chooses one. */
export function useSeriesSelection(runs: ListedRun[]): SeriesSelection {
  const [chosenKind, setKind] = useState<SeriesKind | null>(null);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const analysed = useMemo(() => {
    const included = runs.filter(isPoolable).filter(({ id }) => !excludedIds.includes(id));
    const kind = chosenKind ?? suggestSeriesKind(included);
    return { kind, includedRunIds: included.map(({ id }) => id), outcome: analyseSeries(kind, included) };
  }, [runs, excludedIds, chosenKind]);

  function toggleRun(runId: string): void {
    setExcludedIds((ids) => (ids.includes(runId) ? ids.filter((id) => id !== runId) : [...ids, runId]));
  }
  return { ...analysed, runs, setKind, toggleRun };
}
