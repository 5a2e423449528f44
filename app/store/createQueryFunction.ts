import { toApiError } from '@/app/services/api/errors';
import type { ApiError } from '@/types/apiError';

import type { AppDispatch, AppThunk } from './types';

export type QueryFunction<Argument, Result> = (
  argument: Argument,
  api: { dispatch: AppDispatch },
) => Promise<{ data: Result } | { error: ApiError }>;

/** Makes a thunk the `queryFn` of an RTK Query endpoint. */
export function createQueryFunction<Argument, Result>(
  createThunk: (argument: Argument) => AppThunk<Result>,
): QueryFunction<Argument, Result> {
  return (argument, { dispatch }) =>
    dispatch(createThunk(argument)).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: toApiError(error) }),
    );
}
