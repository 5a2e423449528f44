import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { type LoadedRun, RunLoader } from '@/app/features/runs/RunLoader';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { LibraryRun } from '@/types/library';
import type { AnalysedRun } from '@/types/series';
import { hasAnalysis } from '@/utils/analysis/leadingResult';
import { completeAnalysis } from '@/utils/analysis/runUpdates';

export interface LoadedAnalysedRun extends LoadedRun {
  run: LibraryRun & AnalysedRun;
}

interface AnalysedRunLoaderProps {
  title: string;
  children(loadedRun: LoadedAnalysedRun): ReactElement;
}

function AnalysisGate({
  title,
  children,
  run: storedRun,
  track,
  attachments,
}: AnalysedRunLoaderProps & LoadedRun): ReactElement {
  const { t } = useReportFormat();
  const run = useMemo(
    () => ({ ...storedRun, ...completeAnalysis(storedRun, track, attachments.views) }),
    [storedRun, track, attachments],
  );
  if (hasAnalysis(run)) return children({ run, track, attachments });
  return (
    <Screen title={title}>
      <EmptyState
        icon="analytics-outline"
        tone="warning"
        title={t('common:results.insufficientData')}
        message={t('noAnalysis')}
      />
    </Screen>
  );
}

/** `RunLoader` for screens that need a result. An analysis stored without an uncertainty gets one. */
export function AnalysedRunLoader(props: AnalysedRunLoaderProps): ReactElement {
  return (
    <RunLoader title={props.title}>{(loadedRun) => <AnalysisGate {...props} {...loadedRun} />}</RunLoader>
  );
}
