import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { ErrorState } from '@/app/components/ErrorState';
import { SkeletonList } from '@/app/components/Skeleton';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { spacing } from '@/app/theme/tokens';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
  /** Replaces the skeleton of a list. */
  skeleton?: ReactElement;
}

/** What stands in for the data of a query: a skeleton, or its error with a retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (query.error && !query.isFetching) {
    return <ErrorState {...getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return (
    skeleton ?? (
      <View style={styles.skeleton}>
        <SkeletonList rowCount={4} />
      </View>
    )
  );
}

export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="danger" {...getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  skeleton: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingVertical: spacing.lg },
});
