import { useDeferredValue, useMemo } from 'react';

import { type AnalysisMismatch, findAnalysisMismatch } from '@/utils/analysis/analysisMismatch';

import type { LoadedRun } from './RunLoader';

/**
 * Null while the check is pending, and when this device reproduces the stored analysis. The check follows
 * the first paint, and is not repeated when only the run's notes, state or upload progress change.
 */
export function useAnalysisMismatch({
  run,
  track,
  attachments: { views },
}: LoadedRun): AnalysisMismatch | null {
  const {
    params,
    liquid,
    source,
    scaleMarks,
    events,
    manualTiming,
    window,
    instrumentUncertainties,
    analysis,
  } = run;
  const fields = useMemo(
    () => ({
      params,
      liquid,
      source,
      scaleMarks,
      events,
      manualTiming,
      window,
      instrumentUncertainties,
      analysis,
    }),
    [params, liquid, source, scaleMarks, events, manualTiming, window, instrumentUncertainties, analysis],
  );
  const inputs = useMemo(() => ({ fields, track, views }), [fields, track, views]);
  const isPending = useDeferredValue<typeof inputs | null>(inputs, null) !== inputs;
  return useMemo(
    () => (isPending ? null : findAnalysisMismatch(inputs.fields, inputs.track, inputs.views)),
    [isPending, inputs],
  );
}
