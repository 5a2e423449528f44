import { baseApi } from '@/app/services/api/baseApi';
import type { AiQuery, AiQuestion } from '@/types/ask';

interface HistoryPage {
  items: AiQuery[];
  nextCursor: string | null;
}

const HISTORY_PAGE_SIZE = 20;

export const askApi = baseApi.enhanceEndpoints({ addTagTypes: ['AiHistory', 'AiEvidence'] }).injectEndpoints({
  endpoints: (build) => ({
    askQuestion: build.mutation<AiQuery, AiQuestion>({
      query: (body) => (client) => client.POST('/ai/ask', { body }),
      invalidatesTags: ['AiHistory'],
    }),
    listAiQueries: build.infiniteQuery<HistoryPage, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query:
        ({ pageParam }) =>
        (client) =>
          client.GET('/ai/queries', {
            params: { query: { limit: HISTORY_PAGE_SIZE, cursor: pageParam ?? undefined } },
          }),
      providesTags: ['AiHistory', 'AiEvidence'],
    }),
    deleteAiQuery: build.mutation<void, string>({
      query: (aiQueryId) => (client) =>
        client.DELETE('/ai/queries/{aiQueryId}', { params: { path: { aiQueryId } } }),
      invalidatesTags: ['AiHistory'],
    }),
    deleteAiQueries: build.mutation<void, void>({
      query: () => (client) => client.DELETE('/ai/queries'),
      invalidatesTags: ['AiHistory'],
    }),
    checkForAnalysedRuns: build.query<boolean, void>({
      query: () => (client) =>
        client.GET('/runs', { params: { query: { state: ['analysed', 'accepted', 'rejected'], limit: 1 } } }),
      transformResponse: (page: { items: unknown[] }) => page.items.length > 0,
      providesTags: ['AiEvidence'],
    }),
  }),
});
