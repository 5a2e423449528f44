import type { Loadable } from '@/app/features/library/hooks';
import { toApiError } from '@/app/services/api/errors';
import type { ApiErrorKind } from '@/types/apiError';

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

const REFUSALS: ApiErrorKind[] = ['notFound', 'forbidden', 'signedOut'];

/** Cached data outlasts a lost connection, but not the server's refusal to show it. */
export function toLoadable<Data>(query: QueryResult<Data>): Loadable<Data> {
  const error = query.error ? toApiError(query.error) : undefined;
  const data = error && REFUSALS.includes(error.kind) ? undefined : query.currentData;
  const isLoading = data === undefined && query.isFetching;
  return {
    data,
    isLoading,
    error: data === undefined && !isLoading ? error : undefined,
    refetch: () => query.isUninitialized || query.refetch(),
  };
}
