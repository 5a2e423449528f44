import type { Library } from '@/app/features/library/storage/Library';
import type { UploadClients } from '@/app/services/api/uploadRequests';

/** One account's library together with the clients that reach its server. */
export interface Remote extends UploadClients {
  library: Library;
  userId: string;
}

export type ProgressListener = (fraction: number) => void;
