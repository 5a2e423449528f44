import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState, type EmptyStateProps } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { SkeletonCards, SkeletonList } from '@/app/components/Skeleton';
import type { Loadable } from '@/app/features/library/hooks';
import { type ErrorMessage, useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { ApiError } from '@/types/apiError';

import { JoinRoomButton } from './JoinRoomButton';

/** A malformed id in a link is refused as `invalid`. */
export function isNotFoundError(error: ApiError | undefined): boolean {
  return error?.kind === 'notFound' || error?.kind === 'invalid';
}

/** For something that a retry cannot bring back. */
export function UnavailableState(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <EmptyState tone="warning" {...props}>
      <Button label={t('backToRooms')} onPress={() => router.dismissTo('/rooms')} />
    </EmptyState>
  );
}

function SignInState(message: ErrorMessage): ReactElement {
  const { t } = useTranslation('rooms');
  const next = usePathname();
  return (
    <EmptyState icon="people-outline" {...message}>
      <Button
        label={t('signedOut.signIn')}
        onPress={() => router.push({ pathname: '/sign-in', params: { next } })}
      />
      <JoinRoomButton variant="secondary" />
    </EmptyState>
  );
}

interface LoadStateProps extends Pick<Loadable<unknown>, 'error' | 'refetch'> {
  /** For a screen of cards; without it, the skeleton is a list. */
  cardHeights?: number[];
}

/** Rendered while a query has no data: a skeleton, or the error with its recovery action. */
export function LoadState({ error, refetch, cardHeights }: LoadStateProps): ReactElement {
  const { t } = useTranslation('rooms');
  const getErrorMessage = useErrorMessage();
  if (!error) return cardHeights ? <SkeletonCards heights={cardHeights} /> : <SkeletonList />;
  if (error.kind === 'signedOut') {
    return <SignInState title={t('signedOut.title')} message={t('signedOut.message')} />;
  }
  if (error.kind === 'unauthorized') return <SignInState {...getErrorMessage(error)} />;
  if (isNotFoundError(error)) {
    return (
      <UnavailableState icon="search-outline" title={t('notFound.title')} message={t('notFound.message')} />
    );
  }
  return <ErrorState {...getErrorMessage(error)} onRetry={refetch} />;
}
