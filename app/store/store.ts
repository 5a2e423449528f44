import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { getRetryDelayMs } from '@/app/features/sync/retryPolicy';
import { computeSha256 } from '@/app/services/api/checksum';
import type { Services } from '@/types/services';

import { configureAppStore } from './configureAppStore';
import type { AppStore } from './types';

export function createStore(services: Services): AppStore {
  return configureAppStore({
    ...services,
    keyValueStore: AsyncStorage,
    crypto: { createUuid: randomUUID, computeSha256 },
    getRetryDelayMs,
  });
}
