import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';
import type { LibraryRun } from '@/types/library';

import { RefusedAttachmentBanner } from './RefusedAttachmentBanner';
import { selectIsOnline } from './syncSlice';
import { dismissSyncNotice, retryRunUpload } from './syncThunks';
import { UploadProgressCard } from './UploadProgressCard';

function UploadStatus({ run }: { run: LibraryRun }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { runThunk } = useAction();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { id, syncState, syncProblem } = run;

  if (run.ownerId === null) {
    const action = { label: t('status.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner tone="neutral" icon="phone-portrait-outline" message={t('status.localOnly')} action={action} />
    );
  }
  if (syncState === 'uploading') return <UploadProgressCard runId={id} />;
  if (syncState === 'synced' && !run.hasPendingVideo) return null;
  if (run.hasRefusedAttachment) return <RefusedAttachmentBanner run={run} />;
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
        action={{ label: t('status.retry'), onPress: () => runThunk(retryRunUpload(id, false)) }}
      />
    );
  }
  if (syncState === 'local')
    return <Banner tone="neutral" icon="cloud-upload-outline" message={t('status.waiting')} />;
  const action = { label: t('status.uploadVideo'), onPress: () => runThunk(retryRunUpload(id, true)) };
  return <Banner tone="neutral" icon="videocam-outline" message={t('status.videoWaiting')} action={action} />;
}

/** What keeps a run from being fully uploaded, and what to do about it. Empty for a synced run. */
export function RunSyncStatus({ run }: { run: LibraryRun }): ReactElement {
  const { t } = useTranslation('sync');
  const { runThunk } = useAction();
  return (
    <>
      {run.syncNotice && (
        <Banner
          tone="warning"
          title={t(`notices.${run.syncNotice}.title`)}
          message={t(`notices.${run.syncNotice}.message`)}
          action={{
            label: t('notices.dismiss'),
            onPress: () => runThunk(dismissSyncNotice(run.id)),
          }}
        />
      )}
      <UploadStatus run={run} />
    </>
  );
}
