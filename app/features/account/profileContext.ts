import type { Library } from '@/app/features/library/storage/Library';
import type { Remote } from '@/app/features/sync/remote';
import type { SyncEngine } from '@/app/features/sync/SyncEngine';
import { RequestError } from '@/app/services/api/errors';
import type { TokenSession } from '@/app/services/api/tokenSession';
import type { Dependencies } from '@/app/store/types';

export interface AccountConnection extends Remote {
  serverUrl: string;
  tokens: TokenSession;
  syncEngine: SyncEngine;
}

/** The objects that serve one profile. Work that started under a profile keeps using its objects. */
export interface ProfileContext {
  library: Library;
  /** Null for the local-only profile. */
  connection: AccountConnection | null;
  unsubscribe(): void;
}

export function requireLibrary({ profileContext }: Pick<Dependencies, 'profileContext'>): Library {
  if (!profileContext) throw new RequestError('signedOut', 'No profile is active');
  return profileContext.library;
}

export function requireConnection({
  profileContext,
}: Pick<Dependencies, 'profileContext'>): AccountConnection {
  if (!profileContext?.connection)
    throw new RequestError('signedOut', 'The operation needs a signed-in profile');
  return profileContext.connection;
}
