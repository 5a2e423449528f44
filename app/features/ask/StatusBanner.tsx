import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { retryRunUpload } from '@/app/features/sync/syncThunks';
import { hasErrorKind } from '@/app/services/api/errors';
import { useErrorMessage, useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { LibraryRun } from '@/types/library';

interface StatusBannerProps {
  subjectRun: LibraryRun | undefined;
  historyError: unknown;
  onRetry(): void;
}

function UnsyncedRunBanner({ run }: { run: LibraryRun }): ReactElement | null {
  const { t } = useTranslation('ask');
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const hasUnsyncedEdits = run.syncState === 'local' || run.syncState === 'failed';
  if (run.serverDetails && !hasUnsyncedEdits) return null;
  const key = run.serverDetails ? 'edits' : 'run';
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t(`unsynced.${key}.title`)}
      message={t(`unsynced.${key}.message`)}
      action={{
        label: t('unsynced.upload'),
        onPress: () => dispatch(retryRunUpload(run.id, false)).catch(showError),
      }}
    />
  );
}

/** The first reason why a question cannot be asked, or why its answer would be out of date. */
export function StatusBanner({ subjectRun, historyError, onRetry }: StatusBannerProps): ReactElement | null {
  const { t } = useTranslation(['ask', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };

  if (isSessionExpired) return <SessionExpiredBanner />;
  // A phone can have a network that does not reach the server.
  if (!isOnline || hasErrorKind(historyError, 'offline')) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common:states.needsConnection')}
        message={t('offline')}
        action={retryAction}
      />
    );
  }
  if (historyError) return <Banner tone="warning" {...getErrorMessage(historyError)} action={retryAction} />;
  return subjectRun ? <UnsyncedRunBanner run={subjectRun} /> : null;
}
