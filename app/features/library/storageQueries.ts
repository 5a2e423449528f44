import { descending } from 'd3-array';

import { RequestError } from '@/app/services/api/errors';
import type { LibraryRun, RunFilter, RunSort } from '@/types/library';
import type { Preset, Simulation } from '@/types/parameters';
import type { RunAttachments, RunTrack } from '@/types/run';

import { getRunVideoPath } from './paths';
import { storageApi } from './storageApi';

export interface RunQuery {
  filter: RunFilter;
  sort?: RunSort;
  limit?: number;
}

/** Reads of the phone's storage. Null means that the phone does not hold the value. */
export const storageQueries = storageApi.injectEndpoints({
  endpoints: (build) => ({
    readRun: build.query<LibraryRun | null, string>({
      query:
        (runId) =>
        async ({ runs }) => {
          const [run = null] = await runs.getRuns([runId]);
          if (!run && (await runs.isDeleted(runId)))
            throw new RequestError('gone', `Run "${runId}" is deleted`);
          return run;
        },
      providesTags: (_run, _error, id) => [{ type: 'Run', id }],
    }),
    readRuns: build.query<LibraryRun[], string[]>({
      query: (runIds) => (library) => library.runs.getRuns(runIds),
      providesTags: (_runs, _error, runIds) => runIds.map((id) => ({ type: 'Run', id })),
    }),
    findRuns: build.query<LibraryRun[], RunQuery>({
      query:
        ({ filter, sort, limit }) =>
        async ({ runs }) =>
          runs.getRuns((await runs.query(filter, sort, limit)).map(({ id }) => id)),
      providesTags: ['RunList'],
    }),
    readTrack: build.query<RunTrack | null, string>({
      // Immer skips a frozen root, and would otherwise visit every point on its way into the store.
      query: (runId) => async (library) => Object.freeze((await library.runs.getWithTrack(runId)).track),
      providesTags: (_track, _error, id) => [{ type: 'Track', id }],
      structuralSharing: false,
    }),
    readAttachments: build.query<RunAttachments | null, string>({
      query:
        (runId) =>
        async ({ runs }) => {
          const record = await runs.get(runId);
          return record && runs.getAttachments(record);
        },
      providesTags: (_attachments, _error, id) => [{ type: 'Run', id }],
    }),
    readVideoSource: build.query<{ fileUri: string | null; key: string | null } | null, string>({
      query:
        (runId) =>
        async ({ runs, storage }) => {
          const record = await runs.get(runId);
          const fileUri = record?.hasVideoFile
            ? await storage.fileStore.getUri(getRunVideoPath(runId))
            : null;
          return record && { fileUri, key: record.run.video?.key ?? null };
        },
      providesTags: (_source, _error, id) => [{ type: 'Video', id }],
    }),
    countPendingRuns: build.query<number, void>({
      query: () => (library) => library.runs.countPending(),
      providesTags: ['RunList'],
    }),
    readPendingRuns: build.query<LibraryRun[], number>({
      query:
        (limit) =>
        async ({ runs }) =>
          runs.getRuns((await runs.listPending()).slice(0, limit).map(({ id }) => id)),
      providesTags: ['RunList'],
    }),
    readPresets: build.query<Preset[], void>({
      query: () => async (library) =>
        (await library.presets.listItems()).sort((first, second) => first.name.localeCompare(second.name)),
      providesTags: ['presets'],
    }),
    readSimulations: build.query<Simulation[], void>({
      query: () => async (library) =>
        (await library.simulations.listItems()).sort((first, second) =>
          descending(first.createdAt, second.createdAt),
        ),
      providesTags: ['simulations'],
    }),
  }),
});
