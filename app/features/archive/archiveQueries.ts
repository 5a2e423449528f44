import { requireConnection } from '@/app/features/account/profileContext';
import { storageApi } from '@/app/features/library/storageApi';
import { storeServerRuns } from '@/app/features/sync/serverCopy';
import { baseApi } from '@/app/services/api/baseApi';
import { unwrap } from '@/app/services/api/client';
import { toApiError } from '@/app/services/api/errors';
import type { Dependencies } from '@/app/store/types';
import type { RunFilter, RunSort } from '@/types/library';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';

interface ArchiveFacets {
  liquidKeys: string[];
  rooms: { id: string; name: string | null }[];
}

const SERVER_PAGE_SIZE = 100;

export const { useReadArchiveFacetsQuery } = storageApi.injectEndpoints({
  endpoints: (build) => ({
    readArchiveFacets: build.query<ArchiveFacets, void>({
      query:
        () =>
        async ({ runs }) => {
          const summaries = await runs.query({});
          const roomNames = new Map<string, string | null>();
          for (const { roomId, roomName } of summaries) {
            if (roomId !== null) roomNames.set(roomId, roomNames.get(roomId) ?? roomName);
          }
          return {
            liquidKeys: [...new Set(summaries.map(({ liquidKey }) => liquidKey))],
            rooms: [...roomNames].map(([id, name]) => ({ id, name })),
          };
        },
      providesTags: ['RunList'],
    }),
  }),
});

/** Copies pages of the runs in the user's rooms into the library, from which the archive lists them. */
export const { usePullArchiveInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    pullArchive: build.infiniteQuery<
      { nextCursor: string | null },
      { filter: RunFilter; sort: RunSort },
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg: { filter, sort }, pageParam }, { extra }) {
        const { liquidKey = null, state, roomId, startedFrom, startedBefore, searchTerms = [] } = filter;
        // The server's conditions only narrow the download, so one that it cannot evaluate is left out.
        const query = {
          q: searchTerms.find(({ liquidKeys }) => liquidKeys.length === 0)?.text,
          liquidId: isBuiltInLiquidId(liquidKey) ? liquidKey : undefined,
          state: state && [state],
          roomId: roomId ?? undefined,
          startedFrom,
          startedBefore,
          sort,
          limit: SERVER_PAGE_SIZE,
          cursor: pageParam ?? undefined,
        };
        try {
          const { transferClient, library } = requireConnection(extra as Dependencies);
          const { items, nextCursor } = await unwrap(transferClient.GET('/runs', { params: { query } }));
          await storeServerRuns(library, items);
          return { data: { nextCursor } };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});
