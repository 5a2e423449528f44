import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { RequestError, toApiError } from '@/app/services/api/errors';
import type { ApiError } from '@/types/apiError';

import type { Library, LibraryEvent } from './storage/Library';
import type { RunRecord } from './storage/runRecord';

type LibraryRead = (library: Library) => Promise<unknown>;

const readLibrary: BaseQueryFn<LibraryRead, unknown, ApiError> = async (read, { extra }) => {
  try {
    const library = (extra as { profileContext: { library: Library } | null }).profileContext?.library;
    if (!library) throw new RequestError('signedOut', 'No profile is active');
    return { data: await read(library) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/**
 * The cache of reads from the phone's storage. It is separate from `baseApi` because RTK Query delays
 * invalidation while any query of an API is pending, and a slow request must not delay a local change.
 */
export const storageApi = createApi({
  reducerPath: 'storage',
  baseQuery: readLibrary,
  tagTypes: ['Run', 'Track', 'Video', 'RunList', 'presets', 'simulations', 'calibrations'],
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

type StorageTags = Parameters<typeof storageApi.util.invalidateTags>[0];

function hasSameVideo(previous: RunRecord | null, current: RunRecord | null): boolean {
  if (previous?.hasVideoFile !== current?.hasVideoFile) return false;
  return Boolean(current?.hasVideoFile) || previous?.run.video?.key === current?.run.video?.key;
}

export function getChangedTags(event: LibraryEvent): StorageTags {
  if (event.kind !== 'runs') return [event.kind];
  return [
    'RunList',
    ...event.changes.flatMap(({ runId: id, previous, current }): StorageTags => [
      { type: 'Run', id },
      previous?.trackFileName === current?.trackFileName ? null : { type: 'Track', id },
      hasSameVideo(previous, current) ? null : { type: 'Video', id },
    ]),
  ];
}
