import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { ParameterEditList } from '@/app/components/runs/ParameterEditList';
import { Screen } from '@/app/components/Screen';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useDropAnother } from '@/app/features/capture/useDropAnother';
import { useRunPermissions } from '@/app/features/library/hooks';
import { ExportButton } from '@/app/features/report/export/ExportButton';
import { RunSyncStatus } from '@/app/features/sync/RunSyncStatus';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';

import { canTimeManually } from './manualTiming/canTimeManually';
import { ResultCard } from './ResultCard';
import { ReviewButtons } from './ReviewButtons';
import { RunLinks } from './RunLinks';
import { RunLoader, type LoadedRun } from './RunLoader';
import { RunMenu } from './RunMenu';
import { RunMetadata } from './RunMetadata';
import { RunNotes } from './RunNotes';
import { RunNotices } from './RunNotices';
import { RunViewer } from './RunViewer';
import { ViewsCard } from './ViewsCard';

export function RunDetailScreen(): ReactElement {
  const { t } = useTranslation('runs');
  return <RunLoader title={t('title')}>{(loadedRun) => <RunDetail {...loadedRun} />}</RunLoader>;
}

function RunDetail(loadedRun: LoadedRun): ReactElement {
  const { run, track } = loadedRun;
  const { t } = useTranslation('runs');
  const format = useFormat();
  const dropAnother = useDropAnother();
  const { canEdit, canReview } = useRunPermissions(run);
  const isOwner = useAppSelector(selectUserId) === run.ownerId;
  const hasAr = useArSupport() !== false;
  const canDropAnother = isOwner && run.calibrationId !== null && hasAr;
  const subtitleParts = [
    t('code', { code: run.displayCode }),
    !isOwner && run.serverDetails?.ownerName,
    format.ball(run.params),
  ];

  const isAwaitingReview = run.state === 'analysed';
  const needsManualTiming = run.analysis === null && canEdit && canTimeManually(run, track);

  function renderDropAnother(variant: 'primary' | 'secondary'): ReactElement | null {
    return canDropAnother ? (
      <Button
        variant={variant}
        icon="videocam"
        label={t('actions.dropAnother')}
        onPress={() => dropAnother(run)}
      />
    ) : null;
  }

  /** The step that comes before another drop, if there is one. */
  function renderPendingStep(): ReactElement | null {
    if (needsManualTiming) {
      return (
        <Button
          icon="stopwatch-outline"
          label={t('manual.title')}
          onPress={() => router.push(`/runs/${run.id}/manual-timing`)}
        />
      );
    }
    return isAwaitingReview && canReview ? <ReviewButtons run={run} /> : null;
  }
  const pendingStep = renderPendingStep();

  return (
    <Screen
      title={format.runTitle(run)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      headerActions={
        <>
          <ExportButton runs={[run]} />
          <RunMenu {...loadedRun} />
        </>
      }
      footer={pendingStep ?? renderDropAnother('primary')}
    >
      <ResultCard run={run} />
      <RunNotices {...loadedRun} />
      <RunViewer {...loadedRun} />
      {pendingStep && renderDropAnother('secondary')}
      {isAwaitingReview && !canReview && <Banner tone="neutral" icon="time" message={t('review.waiting')} />}
      {run.ownerId !== null && <RunSyncStatus run={run} />}
      <RunLinks {...loadedRun} />
      {/* Without an account the status is a permanent hint, which should not push the links down. */}
      {run.ownerId === null && <RunSyncStatus run={run} />}
      <ViewsCard {...loadedRun} />
      <RunNotes run={run} />
      <RunMetadata {...loadedRun} />
      <ParameterEditList edits={run.parameterEdits} />
    </Screen>
  );
}
