import type { Library } from '@/app/features/library/storage/Library';
import type { ApiClient } from '@/app/services/api/client';

/** One account's library together with the clients that reach its server. */
export interface Remote {
  library: Library;
  client: ApiClient;
  /** Has a longer timeout, for track batches and media chunks on a slow link. */
  transferClient: ApiClient;
}

export type ProgressListener = (fraction: number) => void;
