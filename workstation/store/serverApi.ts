import { baseApi } from '@/app/services/api/baseApi';
import { fetchAllRuns, type ServerRun } from '@/app/services/api/runRequests';
import type { components } from '@/types/api';
import type { Preset } from '@/types/parameters';

import { fetchRecording, type Recording } from '../replay/fetchRecording';
import { getRecordingId, type RecordingSource } from './viewSlice';

export type Schemas = components['schemas'];

export interface RunReview {
  run: ServerRun;
  decision: 'accepted' | 'rejected';
  comment?: string;
}

const ARCHIVE_PAGE_SIZE = 30;
const MAX_PRESET_COUNT = 200;

export const serverApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Run', 'Room', 'Recording'] })
  .injectEndpoints({
    endpoints: (build) => ({
      searchRuns: build.infiniteQuery<
        { items: ServerRun[]; nextCursor: string | null },
        string,
        string | null
      >({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
        query:
          ({ queryArg, pageParam }) =>
          (client) =>
            client.GET('/runs', {
              params: {
                query: { q: queryArg || undefined, cursor: pageParam ?? undefined, limit: ARCHIVE_PAGE_SIZE },
              },
            }),
        providesTags: ['Run'],
        keepUnusedDataFor: 0,
      }),
      getRecording: build.query<Recording, RecordingSource>({
        query: (source) => async (client) => ({ data: await fetchRecording(client, source) }),
        providesTags: (_result, _error, source) => [{ type: 'Recording', id: getRecordingId(source) }],
        // The video's URL expires.
        keepUnusedDataFor: 0,
      }),
      listTasks: build.query<Schemas['TaskSummary'][], void>({
        query: () => (client) => client.GET('/tasks'),
      }),
      getTask: build.query<Schemas['TaskDetail'], string>({
        query: (taskId) => (client) => client.GET('/tasks/{taskId}', { params: { path: { taskId } } }),
        providesTags: ['Run'],
      }),
      listTaskRuns: build.query<ServerRun[], string>({
        query: (taskId) => async (client) => ({ data: await fetchAllRuns(client, { taskId }) }),
        providesTags: ['Run'],
      }),
      reviewRun: build.mutation<ServerRun, RunReview>({
        query:
          ({ run: { id, revision }, decision, comment }) =>
          (client) =>
            client.POST('/runs/{runId}/review', {
              params: { path: { runId: id } },
              body: { decision, revision, comment },
            }),
        invalidatesTags: (_result, _error, { run }) => ['Run', { type: 'Recording', id: run.id }],
      }),
      listPresets: build.query<{ items: Preset[] }, void>({
        query: () => (client) => client.GET('/presets', { params: { query: { limit: MAX_PRESET_COUNT } } }),
        keepUnusedDataFor: 0,
      }),
      listRooms: build.query<Schemas['RoomSummary'][], void>({
        query: () => (client) => client.GET('/rooms'),
        providesTags: ['Room'],
        keepUnusedDataFor: 0,
      }),
      observeRoom: build.mutation<Schemas['RoomDetail'], string>({
        query: (code) => (client) => client.POST('/rooms/join', { body: { code, role: 'observer' } }),
        invalidatesTags: ['Room'],
      }),
    }),
  });
