/** Renders every route over the services of index.tsx. Jest runs it under the iOS and the Android preset. */
import { mockNativeSession } from './mockNativeModules';

import '@/app/polyfills';

import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { switchProfile } from '@/app/features/account/profileThunks';
import { getRunVideoPath } from '@/app/features/library/paths';
import { createRun } from '@/app/features/library/runThunks';
import { baseCalibrated, selectBench, setupConfirmed } from '@/app/features/setup/benchSlice';
import { AppProviders } from '@/app/features/shell/AppProviders';
import { calibration } from '@/app/i18n/en/calibration';
import { common } from '@/app/i18n/en/common';
import { saveTokens } from '@/app/services/api/tokenSession';
import { createDeviceServices } from '@/app/services/deviceServices';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { loadStoredState } from '@/app/store/loadStoredState';
import { createStore } from '@/app/store/store';
import clip from '@/dev/clips/castor-handheld.clip.json';
import { getClipSetup } from '@/dev/clips/clip';
import { endFrame } from '@/test/fakes/glView';
import { buildRun, buildTrack } from '@/test/fakes/runs';

const ROUTES_DIRECTORY = 'app/routes';
const ACCOUNT = {
  serverUrl: 'https://viscope.example.com',
  userId: 'user-1',
  email: 'student1@example.com',
  displayName: 'Student 1',
};
const { scaleMarks, ...conditions } = getClipSetup(clip);
const RUN = buildRun({
  source: 'tracked',
  scaleMarks,
  video: { key: null, startMs: 0, durationMs: 1000, imageSize: scaleMarks.imageSize },
});
const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
/** Storage, the camera, layout and the GL context each take a round before the next can start. */
const SETTLING_ROUND_COUNT = 8;
const ROUND_DURATION_MS = 20;

const ROUTE_FILES = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.tsx'),
);
const ROUTE_PATHS = ROUTE_FILES.filter((file) => !/_layout|\+not-found/.test(file)).map(
  (file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/',
);
// With a cold cache, transforming the routes inside the first test would exceed its timeout.
ROUTE_FILES.forEach((file) => jest.requireActual(resolve(ROUTES_DIRECTORY, file)));

const services = createDeviceServices();
const reportError = jest.spyOn(services.crashReporter, 'reportError');

/** Gives the bench a set-up and a base, without which the camera routes redirect. */
function CalibratedBench({ children }: PropsWithChildren) {
  const { base } = useAppSelector(selectBench);
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(setupConfirmed({ conditions, roomId: null }));
    dispatch(
      baseCalibrated({
        scaleMarks,
        calibrationId: 'c',
        anchorId: 'a',
        roomId: null,
        trackingState: 'normal',
      }),
    );
  }, [dispatch]);
  return base && <View testID="loaded">{children}</View>;
}

function DeviceProviders({ children }: PropsWithChildren) {
  return (
    <AppProviders services={services}>
      <CalibratedBench>{children}</CalibratedBench>
    </AppProviders>
  );
}

/** Delivers camera frames and layouts, so that charts, overlays and 3D scenes render too. */
async function settleScreen() {
  const laidOutViews = new Set();
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    mockNativeSession.captureFrame();
    await act(() => jest.advanceTimersByTimeAsync(ROUND_DURATION_MS));
    const views = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
    for (const view of views.filter((candidate) => !laidOutViews.has(candidate))) {
      laidOutViews.add(view);
      act(() => void view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} }));
    }
  }
}

async function openRoute(routePath: string) {
  const pathname = routePath.replace(/\[\w+\]/g, RUN.id);
  const app = renderRouter(ROUTES_DIRECTORY, { wrapper: DeviceProviders, initialUrl: pathname });
  await screen.findByTestId('loaded');
  await settleScreen();
  return { pathname, app };
}

/** React Native shows no string whose parent is not a `Text`; a browser does. */
function findUnwrappedStrings(node: ReturnType<typeof screen.toJSON>): string[] {
  return [node ?? []].flat().flatMap(({ type, children }) =>
    (children ?? []).flatMap((child) => {
      if (typeof child !== 'string') return findUnwrappedStrings(child);
      return type === 'Text' ? [] : [child];
    }),
  );
}

beforeAll(async () => {
  // three warns about the fake context's missing extensions.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  // The server is unreachable, as on a phone without a connection.
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  globalThis.WebSocket = class extends EventTarget {
    close() {}
  } as never;

  const token = `.${btoa(JSON.stringify({ exp: Number.MAX_SAFE_INTEGER }))}.`;
  await saveTokens(services.tokenStore, ACCOUNT, { token, refreshToken: token });
  const { dispatch } = createStore(services);
  await dispatch(loadStoredState());
  await dispatch(switchProfile({ kind: 'signedIn', account: ACCOUNT }));
  await dispatch(createRun({ run: RUN, track: buildTrack() }));
  await services.fileStore.write(getRunVideoPath(RUN.id), Uint8Array.of(0));
});

beforeEach(() => jest.clearAllMocks());

test.each(ROUTE_PATHS)('%s renders without an error', async (routePath) => {
  const { pathname, app } = await openRoute(routePath);
  expect(reportError.mock.calls).toEqual([]);
  expect(screen.queryByText(common.states.crashMessage)).toBeNull();
  expect(findUnwrappedStrings(screen.toJSON())).toEqual([]);
  expect(app.getPathname()).toBe(pathname);
});

test('a frame of the native module opens the first calibration step', async () => {
  await openRoute('/calibrate');
  expect(screen.getByRole('heading', { name: calibration.scan.title })).toBeOnTheScreen();
});

test("three's renderer presents a frame of a run's 3D view", async () => {
  await openRoute('/runs/[runId]');
  fireEvent.press(screen.getByRole('tab', { name: '3D' }));
  await settleScreen();
  expect(endFrame).toHaveBeenCalled();
});
