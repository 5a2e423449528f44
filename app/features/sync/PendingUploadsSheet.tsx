import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/app/components/account/RequestErrorBanner';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ListGroup } from '@/app/components/ListGroup';
import { RunRow } from '@/app/components/runs/RunRow';
import { Sheet } from '@/app/components/Sheet';
import { SkeletonList } from '@/app/components/Skeleton';
import { Text } from '@/app/components/Text';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { storageQueries } from '@/app/features/library/storageQueries';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';

import { selectIsMetered, selectIsOnline, selectUploadProgress } from './syncSlice';
import { retryAllUploads } from './syncThunks';
import { UploadProgressCard } from './UploadProgressCard';

const MAX_LISTED_RUN_COUNT = 20;

export function PendingUploadsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sync');
  const { runThunk } = useAction();
  const isOnline = useAppSelector(selectIsOnline);
  const isMetered = useAppSelector(selectIsMetered);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const progress = useAppSelector(selectUploadProgress);
  const { currentData: count = 0 } = storageQueries.useCountPendingRunsQuery();
  const { currentData: runs, error } = storageQueries.useReadPendingRunsQuery(MAX_LISTED_RUN_COUNT);

  function closeAndOpen(href: Href): void {
    onClose();
    router.push(href);
  }

  const action = isSessionExpired ? (
    <Button label={t('status.signIn')} onPress={() => closeAndOpen('/sign-in')} />
  ) : (
    <Button
      icon="cloud-upload-outline"
      label={t(isMetered && isOnline ? 'uploads.uploadMetered' : 'uploads.uploadAll')}
      disabled={!isOnline}
      onPress={() => runThunk(retryAllUploads())}
    />
  );
  return (
    <Sheet isVisible title={t('uploads.title')} onClose={onClose} footer={count > 0 && action}>
      {count === 0 && <Banner tone="success" message={t('uploads.done')} />}
      {count > 0 && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('errors.offline.title')}
          message={t('uploads.offline')}
        />
      )}
      {isSessionExpired && (
        <Banner tone="warning" title={t('sessionExpired.title')} message={t('sessionExpired.message')} />
      )}
      {isOnline && !isSessionExpired && runs?.some(({ syncState }) => syncState === 'failed') && (
        <Banner tone="danger" message={t('uploads.failed')} />
      )}
      {progress && <UploadProgressCard runId={progress.runId} />}
      {!runs && (error ? <RequestErrorBanner error={error} /> : <SkeletonList rowCount={2} />)}
      {runs && runs.length > 0 && (
        <ListGroup>
          {runs.map((run) => (
            <RunRow key={run.id} run={run} onPress={() => closeAndOpen(`/runs/${run.id}`)} />
          ))}
        </ListGroup>
      )}
      {runs && count > runs.length && (
        <Text color="textMuted">{t('uploads.otherChanges', { count: count - runs.length })}</Text>
      )}
    </Sheet>
  );
}
