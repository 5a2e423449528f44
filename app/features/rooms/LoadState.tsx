import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { SkeletonList } from '@/app/components/Skeleton';
import type { Loadable } from '@/app/features/library/hooks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';

/** Stands in for server data that is not there: a skeleton, or the cause and the way out. */
export function LoadState({ error, refetch }: Pick<Loadable<unknown>, 'error' | 'refetch'>): ReactElement {
  const { t } = useTranslation('rooms');
  const getErrorMessage = useErrorMessage();
  const next = usePathname();
  if (!error) return <SkeletonList />;

  if (error.kind === 'signedOut' || error.kind === 'unauthorized') {
    const text =
      error.kind === 'signedOut'
        ? { title: t('signedOut.title'), message: t('signedOut.message') }
        : getErrorMessage(error);
    return (
      <EmptyState icon="people-outline" {...text}>
        <Button
          label={t('signedOut.signIn')}
          onPress={() => router.push({ pathname: '/sign-in', params: { next } })}
        />
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('join.title')}
          onPress={() => router.push('/join')}
        />
      </EmptyState>
    );
  }
  const isOffline = error.kind === 'offline' || error.kind === 'timeout';
  return (
    <ErrorState
      {...getErrorMessage(error)}
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      onRetry={refetch}
    />
  );
}
