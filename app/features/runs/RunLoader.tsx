import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { SkeletonCards } from '@/app/components/Skeleton';
import { useRun, useRunAttachments, useRunTrack } from '@/app/features/library/hooks';
import { RefusedAttachmentBanner } from '@/app/features/sync/RefusedAttachmentBanner';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { LibraryRun } from '@/types/library';
import type { RunAttachments, RunTrack } from '@/types/run';
import { completeAnalysis } from '@/utils/analysis/runUpdates';

export interface LoadedRun {
  run: LibraryRun;
  track: RunTrack;
  attachments: RunAttachments;
}

interface RunLoaderProps {
  /** Of the loading and error screens. */
  title: string;
  children(loadedRun: LoadedRun): ReactElement;
}

/** Loads the run that the route's `runId` names. An analysis stored without an uncertainty gets one. */
export function RunLoader({ title, children }: RunLoaderProps): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { t } = useTranslation('runs');
  const getErrorMessage = useErrorMessage();
  const run = useRun(runId);
  const track = useRunTrack(runId);
  const attachments = useRunAttachments(runId);
  const queries = [run, track, attachments];
  const error = queries.find((query) => query.error)?.error;
  const isRemoved = run.error?.kind === 'gone' || run.error?.kind === 'notFound';

  // The queries change status several times after their data arrive; memoising skips those renders of the screen.
  const content = useMemo(() => {
    if (!run.data || !track.data || !attachments.data) return null;
    return children({
      run: completeAnalysis(run.data, track.data, attachments.data.views),
      track: track.data,
      attachments: attachments.data,
    });
  }, [children, run.data, track.data, attachments.data]);

  if (content && !isRemoved) return content;
  return (
    <Screen title={title}>
      {error && run.data?.hasRefusedAttachment && <RefusedAttachmentBanner run={run.data} />}
      {isRemoved && (
        <EmptyState icon="help-circle-outline" tone="warning" {...getErrorMessage(run.error)}>
          <Button
            variant="secondary"
            label={t('actions.openArchive')}
            onPress={() => router.dismissTo('/archive')}
          />
        </EmptyState>
      )}
      {error && !isRemoved && (
        <ErrorState {...getErrorMessage(error)} onRetry={() => queries.forEach((query) => query.refetch())} />
      )}
      {!error && <SkeletonCards heights={[190, 280, 160]} />}
    </Screen>
  );
}
