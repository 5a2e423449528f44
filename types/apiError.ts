/** Why a request or a storage operation failed. */
export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  /** Any 5xx response. */
  | 'server'
  /** The server refused the credentials, and renewing them did not help. */
  | 'unauthorized'
  /** The operation needs an account, and the profile is local-only. */
  | 'signedOut'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'gone'
  | 'tooLarge'
  | 'invalid'
  | 'rateLimited'
  /** The phone's storage could not be read or written. */
  | 'storage'
  | 'unexpected';

export interface ApiError {
  kind: ApiErrorKind;
  /** HTTP status; null when there was no response. */
  status: number | null;
  /** The server's machine-readable error code. */
  code: string | null;
  /** Path of the refused value in the request. */
  field: string | null;
  /** Technical description, not for display. */
  message: string;
}
