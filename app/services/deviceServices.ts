import { requireNativeModule, requireNativeView } from 'expo';
import Constants from 'expo-constants';
import { isDevice } from 'expo-device';
import type { ViewProps } from 'react-native';

import type { NativeSpatialSession } from '@/types/nativeSpatialSession';
import type { Services } from '@/types/services';
import { createDetector } from '@/utils/vision/createDetector';

import { cameraPermission } from './device/cameraPermission';
import { createCrashReporter } from './device/crashReporter';
import { DatePicker } from './device/DatePicker';
import { documentExchange } from './device/documentExchange';
import { fileStore } from './device/fileStore';
import { QrScanner } from './device/QrScanner';
import { getServerSettings } from './device/serverSettings';
import { tokenStore } from './device/tokenStore';
import { createSpatialSession } from './spatialSession/createSpatialSession';

const NATIVE_MODULE_NAME = 'SpatialSession';

/** The services of a phone. Call it once: it starts the crash reporter. */
export function createDeviceServices(): Services {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    spatialSession: createSpatialSession({
      native: requireNativeModule<NativeSpatialSession>(NATIVE_MODULE_NAME),
      CameraPreview: requireNativeView<ViewProps>(NATIVE_MODULE_NAME),
      fileStore,
      isPhysicalDevice: isDevice,
    }),
    createDetector,
    fileStore,
    tokenStore,
    cameraPermission,
    documentExchange,
    QrScanner,
    DatePicker,
    server: getServerSettings(process.env.EXPO_PUBLIC_SERVER_URL, Constants.expoConfig?.hostUri),
  };
}
