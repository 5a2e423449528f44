import type { ApiErrorKind } from './apiError';
import type { Conditions } from './parameters';
import type { Run, RunState, SyncState } from './run';

/** What only the server knows about a run. */
export interface ServerRunDetails {
  ownerName: string;
  roomName: string | null;
  taskId: string | null;
  coAuthors: { id: string; displayName: string }[];
  canReview: boolean;
  canDelete: boolean;
  /** Changes only when the track does. */
  trackId: string;
}

/** An outcome of synchronisation that the user did not ask for and must be told about. */
export type SyncNotice =
  'editOverruled' | 'deletionOverruled' | 'reviewOutdated' | 'reviewLost' | 'becameSolo';

/** A run as the screens see it. */
export interface LibraryRun extends Run {
  syncState: SyncState;
  /** Cause of the last failed upload. */
  syncProblem: ApiErrorKind | null;
  syncNotice: SyncNotice | null;
  /** The video exists only on this phone. */
  hasPendingVideo: boolean;
  /** A view or reference result stays pending until the user retries or discards it. */
  hasRefusedAttachment: boolean;
  /** Null until the server has the run. */
  serverDetails: ServerRunDetails | null;
}

export type NewRun = Conditions & Pick<Run, 'source' | 'state' | 'instrumentUncertainties'> & Partial<Run>;

export interface RunPermissions {
  canEdit: boolean;
  canReview: boolean;
  canDelete: boolean;
  canSubmit: boolean;
  /** Whether the user may add and remove reference results. */
  canAttach: boolean;
}

export type RunSort = 'newest' | 'oldest' | 'viscosityHigh' | 'viscosityLow';

/** Every given condition must hold. */
export interface RunFilter {
  /** Matches the runs that this user owns; null is the local-only profile. */
  ownerId?: string | null;
  roomId?: string | null;
  taskId?: string;
  /** See `getLiquidKey`. */
  liquidKey?: string;
  state?: RunState;
  /** ISO 8601 instants; the start is inclusive and the end exclusive. */
  startedFrom?: string;
  startedBefore?: string;
  /** Each term must occur in the run's text, or name its liquid through `liquidKeys`. */
  searchTerms?: { text: string; liquidKeys: string[] }[];
}
