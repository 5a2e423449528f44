import { storageApi } from '@/app/features/library/storageApi';
import { baseApi } from '@/app/services/api/baseApi';
import type { paths } from '@/types/api';

import { measureStorageUsage, type StorageUsage } from './storageUsage';

type AccountUsage = paths['/users/me/storage']['get']['responses'][200]['content']['application/json'];

// It has no tag, because walking every file after each change of a run would be too slow.
export const { useLazyMeasureStorageQuery } = storageApi.injectEndpoints({
  endpoints: (build) => ({
    measureStorage: build.query<StorageUsage, void>({ query: () => measureStorageUsage }),
  }),
});

export const { useLazyGetAccountStorageQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccountStorage: build.query<AccountUsage, void>({
      query: () => (client) => client.GET('/users/me/storage'),
    }),
  }),
});
