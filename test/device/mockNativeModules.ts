/** Replaces the native modules that jest-expo does not, and removes the globals that Hermes lacks. */
import { FakeNativeSpatialSession } from '@/test/fakes/nativeSpatialSession';

export const mockNativeSession = new FakeNativeSpatialSession();

const HERMES_MISSING_GLOBALS = ['FinalizationRegistry', 'MessageEvent', 'crypto'];
const HERMES_MISSING_INTL_MEMBERS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
];
HERMES_MISSING_GLOBALS.forEach((name) => Reflect.deleteProperty(globalThis, name));
HERMES_MISSING_INTL_MEMBERS.forEach((name) => Reflect.deleteProperty(Intl, name));
Reflect.deleteProperty(process, 'emitWarning');

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'SpatialSession' ? mockNativeSession : expo.requireNativeModule(name),
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-gl', () => ({ GLView: jest.requireActual('@/test/fakes/glView').FakeGLView }));
// Android 14 appends the user's regional preferences to the tag.
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en', languageTag: 'en-US-u-fw-mon-mu-celsius' }];
  return { getLocales, useLocales: getLocales };
});
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
  };
});
jest.mock('expo-video', () => {
  const player = { addListener: () => ({ remove() {} }), play() {}, pause() {}, duration: 0 };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});
// Metro follows the package's `react-native` field, and Jest does not.
jest.mock('@react-three/fiber', () => jest.requireActual('@react-three/fiber/native'));
// expo-router's testing library installs Reanimated's partial mock, although the real module works in Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
