import type { ReactElement } from 'react';

import { type LoadedRun, RunLoader } from '@/app/features/runs/RunLoader';
import { UnavailableScreen } from '@/app/features/runs/UnavailableScreen';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { LibraryRun } from '@/types/library';
import type { AnalysedRun } from '@/types/series';
import { hasAnalysis } from '@/utils/analysis/leadingResult';

export interface LoadedAnalysedRun extends LoadedRun {
  run: LibraryRun & AnalysedRun;
}

interface AnalysedRunLoaderProps {
  title: string;
  children(loadedRun: LoadedAnalysedRun): ReactElement;
}

/** `RunLoader` for screens that need a result. */
export function AnalysedRunLoader({ title, children }: AnalysedRunLoaderProps): ReactElement {
  const { t } = useReportFormat();
  return (
    <RunLoader title={title}>
      {({ run, track, attachments }) =>
        hasAnalysis(run) ? (
          children({ run, track, attachments })
        ) : (
          <UnavailableScreen
            title={title}
            runId={run.id}
            reason={{
              icon: 'analytics-outline',
              title: t('common:results.insufficientData'),
              message: t('noAnalysis'),
            }}
          />
        )
      }
    </RunLoader>
  );
}
