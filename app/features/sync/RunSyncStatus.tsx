import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { LibraryRun } from '@/types/library';

import { selectIsOnline } from './syncSlice';
import { dismissSyncNotice, retryRunUpload } from './syncThunks';
import { UploadProgressCard } from './UploadProgressCard';

function UploadStatus({ run }: { run: LibraryRun }): ReactElement | null {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { id, syncState, syncProblem } = run;
  const retry = (includesVideo: boolean): void =>
    void dispatch(retryRunUpload(id, includesVideo)).catch(showError);

  if (run.ownerId === null) {
    const action = { label: t('status.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner tone="neutral" icon="phone-portrait-outline" message={t('status.localOnly')} action={action} />
    );
  }
  if (syncState === 'uploading') return <UploadProgressCard runId={id} />;
  if (syncState === 'synced' && !run.hasPendingVideo) return null;
  if (isSessionExpired) return <SessionExpiredBanner />;
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('errors.offline.title')}
        message={t('status.waitingOffline')}
      />
    );
  }
  if (syncProblem) {
    const hasFailed = syncState === 'failed';
    return (
      <Banner
        tone={hasFailed ? 'danger' : 'warning'}
        title={t(`errors.${syncProblem}.title`)}
        message={
          hasFailed
            ? t('status.failed', { advice: t(`errors.${syncProblem}.message`) })
            : t('status.retrying')
        }
        action={{ label: t('status.retry'), onPress: () => retry(false) }}
      />
    );
  }
  if (syncState === 'local')
    return <Banner tone="neutral" icon="cloud-upload-outline" message={t('status.waiting')} />;
  const action = { label: t('status.uploadVideo'), onPress: () => retry(true) };
  return <Banner tone="neutral" icon="videocam-outline" message={t('status.videoWaiting')} action={action} />;
}

/** What keeps a run from being fully uploaded, and what to do about it. Empty for a synced run. */
export function RunSyncStatus({ run }: { run: LibraryRun }): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return (
    <>
      {run.syncNotice && (
        <Banner
          tone="warning"
          title={t(`notices.${run.syncNotice}.title`)}
          message={t(`notices.${run.syncNotice}.message`)}
          action={{
            label: t('notices.dismiss'),
            onPress: () => dispatch(dismissSyncNotice(run.id)).catch(showError),
          }}
        />
      )}
      <UploadStatus run={run} />
    </>
  );
}
