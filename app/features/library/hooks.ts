import { skipToken } from '@reduxjs/toolkit/query';

import { selectUserId } from '@/app/features/account/accountSlice';
import { toApiError } from '@/app/services/api/errors';
import type { RunScope } from '@/app/services/api/runRequests';
import { useAppSelector } from '@/app/store/hooks';
import type { ApiError } from '@/types/apiError';
import type { TriangleMesh } from '@/types/geometry';
import type { LibraryRun, RunPermissions } from '@/types/library';
import type { Preset, Simulation } from '@/types/parameters';
import type { RunAttachments, RunTrack } from '@/types/run';

import { getRunPermissions } from './runPermissions';
import { serverQueries } from './serverQueries';
import { storageQueries } from './storageQueries';

export interface Loadable<Data> {
  data: Data | undefined;
  isLoading: boolean;
  /** Set only while there is no data. */
  error: ApiError | undefined;
  refetch(): void;
}

interface QueryState {
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

type Id = string | null | undefined;

/** The server's media addresses expire after 15 minutes. */
const MEDIA_URL_RENEWAL_MS = 14 * 60_000;
const ON_MOUNT = { refetchOnMountOrArgChange: true };

function toLoadable<Data>(data: Data | undefined, ...queries: QueryState[]): Loadable<Data> {
  const activeQueries = queries.filter((query) => !query.isUninitialized);
  const failedQuery =
    data === undefined ? activeQueries.find((query) => query.error && !query.isFetching) : undefined;
  return {
    data,
    isLoading: data === undefined && activeQueries.length > 0 && !failedQuery,
    error: failedQuery && toApiError(failedQuery.error),
    refetch: () => activeQueries.forEach((query) => query.refetch()),
  };
}

/** Shows the stored run at once, and renews it from the server. */
export function useRun(runId: Id): Loadable<LibraryRun> {
  const stored = storageQueries.useReadRunQuery(runId ?? skipToken);
  const pull = serverQueries.usePullRunQuery(runId ?? skipToken, ON_MOUNT);
  return toLoadable(stored.error ? undefined : (stored.currentData ?? undefined), stored, pull);
}

export function useRunTrack(runId: Id): Loadable<RunTrack> {
  const stored = storageQueries.useReadTrackQuery(runId ?? skipToken);
  const pull = serverQueries.usePullTrackQuery(
    runId && stored.currentData === null ? runId : skipToken,
    ON_MOUNT,
  );
  return toLoadable(stored.currentData ?? pull.currentData, stored, pull);
}

export function useRunAttachments(runId: Id): Loadable<RunAttachments> {
  const stored = storageQueries.useReadAttachmentsQuery(runId ?? skipToken);
  const pull = serverQueries.usePullAttachmentsQuery(
    runId && stored.currentData ? runId : skipToken,
    ON_MOUNT,
  );
  return toLoadable(stored.currentData ?? undefined, stored, pull);
}

/** The file on this phone, or a short-lived address on the server; null when neither has a video. */
export function useRunVideoUri(runId: Id): Loadable<string | null> {
  const stored = storageQueries.useReadVideoSourceQuery(runId ?? skipToken);
  const source = stored.currentData ?? undefined;
  const remoteKey = source?.fileUri ? null : source?.key;
  const remote = serverQueries.useCreateMediaUrlQuery(remoteKey ?? skipToken, {
    pollingInterval: MEDIA_URL_RENEWAL_MS,
  });
  return toLoadable(remoteKey ? remote.currentData : source?.fileUri, stored, remote);
}

/** Listed runs keep their order, and a room's or task's are newest first. Null skips. */
export function useRuns(source: RunScope | { runIds: string[] } | null): Loadable<LibraryRun[]> {
  const isListed = source !== null && 'runIds' in source;
  const listed = storageQueries.useReadRunsQuery(isListed ? source.runIds : skipToken);
  const found = storageQueries.useFindRunsQuery(source && !isListed ? { filter: source } : skipToken);
  const pull = serverQueries.usePullRunsQuery(source ?? skipToken, ON_MOUNT);
  const stored = isListed ? listed : found;
  const runs = stored.currentData;
  const mayBeIncomplete = runs?.length === 0 || (isListed && runs?.length !== source.runIds.length);
  const isPulled = pull.currentData !== undefined && !stored.isFetching;
  return toLoadable(mayBeIncomplete && !isPulled ? undefined : runs, stored, pull);
}

export function useCalibrationMesh(calibrationId: Id): Loadable<TriangleMesh | null> {
  const query = serverQueries.useLoadCalibrationMeshQuery(calibrationId ?? skipToken);
  return toLoadable(query.currentData, query);
}

export function useReferenceImageUri(calibrationId: Id): Loadable<string> {
  const query = serverQueries.useLoadReferenceImageUriQuery(calibrationId ?? skipToken);
  return toLoadable(query.currentData, query);
}

/** Sorted by name. */
export function usePresets(): Loadable<Preset[]> {
  const query = storageQueries.useReadPresetsQuery();
  return toLoadable(query.currentData, query);
}

/** Newest first. */
export function useSimulations(): Loadable<Simulation[]> {
  const query = storageQueries.useReadSimulationsQuery();
  return toLoadable(query.currentData, query);
}

export function useRunPermissions(run: LibraryRun): RunPermissions {
  return getRunPermissions(run, useAppSelector(selectUserId));
}
