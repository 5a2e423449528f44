import type { Detector } from '@/types/detector';
import type { Services } from '@/types/services';

import {
  createFakeCameraPermission,
  createFakeCrashReporter,
  createFakeDocumentExchange,
  createFakeTokenStore,
  FakeDatePicker,
  FakeQrScanner,
} from './deviceServices';
import { createFakeFileStore } from './fileStore';
import { createFakeSpatialSession } from './spatialSession';

/** Reports the idle or armed status and never detects a ball. */
function createEmptyDetector(): Detector {
  let isArmed = false;
  return {
    arm() {
      isArmed = true;
    },
    processFrame: () => ({
      status: isArmed ? 'armed' : 'idle',
      boxes: { ball: null, cylinder: null, liquid: null },
      observations: [],
      points: [],
      events: [],
      cropRegion: null,
    }),
  };
}

/** In-memory services. Each keeps its fake type, so a test can drive and inspect it. */
export function createFakeServices<Overrides extends Partial<Services> = object>(overrides?: Overrides) {
  const fileStore = createFakeFileStore();
  const defaults = {
    spatialSession: createFakeSpatialSession(overrides?.fileStore ?? fileStore),
    createDetector: createEmptyDetector as Services['createDetector'],
    fileStore,
    tokenStore: createFakeTokenStore(),
    crashReporter: createFakeCrashReporter(),
    cameraPermission: createFakeCameraPermission(),
    documentExchange: createFakeDocumentExchange(),
    QrScanner: FakeQrScanner,
    DatePicker: FakeDatePicker,
    server: { defaultUrl: 'https://viscope.example.com', allowsCleartext: true } as Services['server'],
  } satisfies Services;
  return { ...defaults, ...overrides } as typeof defaults & Overrides;
}

export type FakeServices = ReturnType<typeof createFakeServices<object>>;
