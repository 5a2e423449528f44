import type { ApiError, ApiErrorKind } from '@/types/apiError';

export class RequestError extends Error implements ApiError {
  override readonly name = 'RequestError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly field: string | null;

  constructor(
    kind: ApiErrorKind,
    message: string,
    details?: Partial<Pick<ApiError, 'status' | 'code' | 'field'>>,
  ) {
    super(message);
    this.kind = kind;
    this.status = details?.status ?? null;
    this.code = details?.code ?? null;
    this.field = details?.field ?? null;
  }
}

const KIND_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  408: 'timeout',
  409: 'conflict',
  410: 'gone',
  413: 'tooLarge',
  429: 'rateLimited',
};

export function getErrorKind(status: number): ApiErrorKind {
  return KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'invalid');
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'status' in error;
}

/** Converts any thrown value to a plain object that Redux can hold. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    const { kind, status, code, field, message } = error;
    return { kind, status, code, field, message };
  }
  return { kind: 'unexpected', status: null, code: null, field: null, message: String(error) };
}

/** Whether the server holds a tombstone. A bare 410, which a proxy may send too, is no reason to delete data. */
export function isTombstoneError(error: unknown): boolean {
  return toApiError(error).code === 'deleted';
}

export function hasErrorKind(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return kinds.includes(toApiError(error).kind);
}
