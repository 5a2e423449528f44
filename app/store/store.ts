import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { getRetryDelayMs } from '@/app/features/sync/retryPolicy';
import type { Services } from '@/types/services';

import { configureAppStore } from './configureAppStore';
import type { AppStore } from './types';

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createStore(services: Services): AppStore {
  return configureAppStore({
    ...services,
    keyValueStore: AsyncStorage,
    crypto: { createUuid: randomUUID, computeSha256 },
    getRetryDelayMs,
  });
}
