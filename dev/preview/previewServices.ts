import type { CameraPermission, Services, TokenStore } from '@/types/services';

import { createPreviewDetector } from './replay/createPreviewDetector';
import { createReplaySession } from './replay/createReplaySession';
import { getScenario, updateScenario } from './scenario';
import { previewDocumentExchange } from './services/documentExchange';
import { previewFileStore } from './services/fileStore';
import { PreviewDatePicker, PreviewQrScanner } from './services/inputs';

const tokenStore: TokenStore = {
  get: async (key) => localStorage.getItem(`token:${key}`),
  set: async (key, token) => localStorage.setItem(`token:${key}`, token),
  remove: async (key) => localStorage.removeItem(`token:${key}`),
};

const cameraPermission: CameraPermission = {
  getStatus: async () => getScenario().cameraPermission,
  request: async () => {
    if (getScenario().cameraPermission === 'undetermined') {
      updateScenario({ cameraPermission: 'granted' });
    }
    return getScenario().cameraPermission;
  },
  openSettings: async () => updateScenario({ cameraPermission: 'granted' }),
};

export function createPreviewServices(): Services {
  return {
    spatialSession: createReplaySession({ fileStore: previewFileStore }),
    createDetector: createPreviewDetector,
    fileStore: previewFileStore,
    tokenStore,
    crashReporter: { reportError: console.error, setUserId: (userId) => console.debug('User:', userId) },
    cameraPermission,
    documentExchange: previewDocumentExchange,
    QrScanner: PreviewQrScanner,
    DatePicker: PreviewDatePicker,
    server: {
      defaultUrl: getScenario().serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? null,
      allowsCleartext: true,
    },
  };
}
