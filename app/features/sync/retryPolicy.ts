import { MAX_TRY_COUNT, type SyncFailure } from '@/app/features/library/storage/runRecord';
import type { ApiError, ApiErrorKind } from '@/types/apiError';

const BASE_DELAY_MS = 2000;
const PERMANENT_KINDS: ApiErrorKind[] = ['forbidden', 'invalid', 'tooLarge'];

/** Whether the same request may succeed later without any action by the user. */
export function isTransient(kind: ApiErrorKind): boolean {
  return !PERMANENT_KINDS.includes(kind);
}

export function addFailure(previous: SyncFailure | null, error: ApiError): SyncFailure {
  // A chunk that was damaged on the way is refused as invalid, yet sending it again works.
  const kind = error.code === 'checksum_mismatch' ? 'server' : error.kind;
  return { kind, tryCount: isTransient(kind) ? (previous?.tryCount ?? 0) + 1 : MAX_TRY_COUNT };
}

/** 2, 4, 8 and 16 s, each plus up to a half, so that a class on one router does not retry in step. */
export function getRetryDelayMs(tryCount: number): number {
  return BASE_DELAY_MS * 2 ** (tryCount - 1) * (1 + Math.random() / 2);
}
