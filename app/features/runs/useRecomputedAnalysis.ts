import { useDeferredValue, useMemo } from 'react';

import type { Analysis } from '@/types/analysis';
import { analyseRun } from '@/utils/analysis/analyseRun';

import type { LoadedRun } from './RunLoader';

/**
 * What this device gets from the raw observations; undefined while that is pending. It follows the first
 * paint, and is not repeated when only the run's notes, state or upload progress change.
 */
export function useRecomputedAnalysis({ run, track, attachments }: LoadedRun): Analysis | null | undefined {
  const { params, liquid, source, scaleMarks, events, manualTiming, window, instrumentUncertainties } = run;
  const { views } = attachments;
  const inputs = useMemo(
    () => ({
      run: { params, liquid, source, scaleMarks, events, manualTiming, window, instrumentUncertainties },
      track,
      views,
    }),
    [params, liquid, source, scaleMarks, events, manualTiming, window, instrumentUncertainties, track, views],
  );
  const isPending = useDeferredValue<typeof inputs | null>(inputs, null) !== inputs;
  return useMemo(
    () => (isPending ? undefined : analyseRun(inputs.run, inputs.track, inputs.views).analysis),
    [isPending, inputs],
  );
}
