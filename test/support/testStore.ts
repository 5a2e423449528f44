import { createHash, randomUUID } from 'node:crypto';

import { configureAppStore } from '@/app/store/configureAppStore';
import type { AppStore, PlatformServices } from '@/app/store/types';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
import { createFakeServices } from '@/test/fakes/services';
import type { CryptoProvider } from '@/types/storage';

const nodeCrypto: CryptoProvider = {
  createUuid: randomUUID,
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

/** The app's store on in-memory services. It has no profile until `continueWithoutAccount` is dispatched. */
export function createTestStore(overrides: Partial<PlatformServices> = {}): AppStore {
  return configureAppStore({
    ...createFakeServices(),
    keyValueStore: createFakeKeyValueStore(),
    crypto: nodeCrypto,
    getRetryDelayMs: () => 0,
    ...overrides,
  });
}
