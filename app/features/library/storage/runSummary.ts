import type { RunFilter } from '@/types/library';
import type { Conditions } from '@/types/parameters';
import type { RunState } from '@/types/run';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';

import { getPendingWork, type PendingWork, type RunRecord } from './runRecord';

/** The entry of a run in the index: what searching, filtering, sorting and the upload queue need. */
export interface RunSummary {
  id: string;
  startedAt: string;
  ownerId: string | null;
  roomId: string | null;
  roomName: string | null;
  taskId: string | null;
  state: RunState;
  liquidKey: string;
  viscosityPaS: number | null;
  /** In lower case. */
  searchText: string;
  pendingWork: PendingWork | null;
  hasSyncedVideoFile: boolean;
  isDeleted: boolean;
}

export const NAMED_LIQUID_PREFIX = 'name:';

/** A built-in liquid's id, or the prefixed name of any other liquid. */
export function getLiquidKey({ params, liquid }: Conditions): string {
  return isBuiltInLiquidId(params.liquidId) ? params.liquidId : NAMED_LIQUID_PREFIX + liquid.name;
}

export function summarizeRun(record: RunRecord): RunSummary {
  const { run, serverDetails } = record;
  const searchFields = [
    run.displayCode,
    run.liquid.name,
    run.notes,
    serverDetails?.roomName,
    serverDetails?.ownerName,
  ];
  return {
    id: run.id,
    startedAt: run.startedAt,
    ownerId: run.ownerId,
    roomId: run.roomId,
    roomName: serverDetails?.roomName ?? null,
    taskId: serverDetails?.taskId ?? null,
    state: run.state,
    liquidKey: getLiquidKey(run),
    viscosityPaS: getLeadingViscosity(run)?.viscosityPaS ?? null,
    searchText: searchFields.filter(Boolean).join('\n').toLowerCase(),
    pendingWork: getPendingWork(record),
    hasSyncedVideoFile: record.hasVideoFile && Boolean(run.video?.key),
    isDeleted: record.isDeleted,
  };
}

const EQUALITY_FIELDS = ['ownerId', 'roomId', 'taskId', 'liquidKey', 'state'] as const;

export function matchesFilter(summary: RunSummary, filter: RunFilter): boolean {
  const { startedFrom, startedBefore, searchTerms = [] } = filter;
  return (
    !summary.isDeleted &&
    EQUALITY_FIELDS.every((field) => filter[field] === undefined || filter[field] === summary[field]) &&
    (startedFrom === undefined || summary.startedAt >= startedFrom) &&
    (startedBefore === undefined || summary.startedAt < startedBefore) &&
    searchTerms.every(
      ({ text, liquidKeys }) => summary.searchText.includes(text) || liquidKeys.includes(summary.liquidKey),
    )
  );
}
