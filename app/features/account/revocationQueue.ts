import { isTransient } from '@/app/features/sync/retryPolicy';
import { createApiClient } from '@/app/services/api/client';
import { toApiError } from '@/app/services/api/errors';
import type { TokenStore } from '@/types/services';

interface Revocation {
  serverUrl: string;
  refreshToken: string;
}

/** In the token store, because a queued token stays valid until its server has been told. */
const QUEUE_KEY = 'revocations';

async function readQueue(tokenStore: TokenStore): Promise<Revocation[]> {
  return JSON.parse((await tokenStore.get(QUEUE_KEY)) ?? '[]');
}

function writeQueue(tokenStore: TokenStore, queue: Revocation[]): Promise<void> {
  return queue.length > 0 ? tokenStore.set(QUEUE_KEY, JSON.stringify(queue)) : tokenStore.remove(QUEUE_KEY);
}

export async function queueRevocation(tokenStore: TokenStore, revocation: Revocation): Promise<void> {
  await writeQueue(tokenStore, [...(await readQueue(tokenStore)), revocation]);
}

/** Ends the queued sessions on their servers. An entry whose request may succeed later stays queued. */
export async function sendRevocations(tokenStore: TokenStore): Promise<void> {
  for (const { serverUrl, refreshToken } of await readQueue(tokenStore)) {
    try {
      await createApiClient({ baseUrl: serverUrl }).POST('/auth/sign-out', { body: { refreshToken } });
    } catch (error) {
      if (isTransient(toApiError(error).kind)) continue;
    }
    const queue = await readQueue(tokenStore);
    await writeQueue(
      tokenStore,
      queue.filter((entry) => entry.refreshToken !== refreshToken),
    );
  }
}
