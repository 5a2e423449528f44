import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { SkeletonList } from '@/app/components/Skeleton';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { toApiError } from '@/app/services/api/errors';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';

interface AskUnavailableProps {
  /** Undefined while loading. */
  error: unknown;
  onRetry(): void;
}

export function AskUnavailable({ error, onRetry }: AskUnavailableProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppSelector(selectIsOnline);
  if (!error) return <SkeletonList />;

  const { kind } = toApiError(error);
  if (!isOnline || kind === 'offline' || kind === 'timeout') {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title={t('common:states.needsConnection')}
        message={t('offline')}
        onRetry={onRetry}
      />
    );
  }
  if (kind === 'signedOut' || kind === 'unauthorized') {
    const key = kind === 'signedOut' ? 'signedOut' : 'sessionExpired';
    return (
      <EmptyState icon="sparkles-outline" title={t(`${key}.title`)} message={t(`${key}.message`)}>
        <Button
          label={t('signedOut.signIn')}
          onPress={() => router.push({ pathname: '/sign-in', params: { next: '/ask' } })}
        />
      </EmptyState>
    );
  }
  return <ErrorState {...getErrorMessage(error)} onRetry={onRetry} />;
}
