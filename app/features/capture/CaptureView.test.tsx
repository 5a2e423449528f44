import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { useCamera } from '@/app/components/camera/CameraProvider';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { baseCalibrated, setupConfirmed } from '@/app/features/setup/benchSlice';
import { useAppDispatch } from '@/app/store/hooks';
import clip from '@/dev/clips/castor-handheld.clip.json';
import { getClipSetup } from '@/dev/clips/clip';
import { createFakeDetector } from '@/test/fakes/detector';
import { createFakeServices } from '@/test/fakes/services';
import { renderWithProviders } from '@/test/support/renderWithProviders';
import { IDENTITY_POSE } from '@/utils/geometry/pose';

import { CaptureView } from './CaptureView';

jest.mock('@/app/components/scene/ProjectedCanvas', () => ({ ProjectedCanvas: () => null }));
jest.mock('expo-haptics');

const { scaleMarks, ...conditions } = getClipSetup(clip);
const SETUP = { conditions, roomId: null };
const BASE = {
  scaleMarks,
  calibrationId: 'c',
  anchorId: 'a',
  roomId: null,
  trackingState: 'normal',
} as const;

function CalibratedCapture() {
  const camera = useCamera();
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(continueWithoutAccount()).then(() => {
      dispatch(setupConfirmed(SETUP));
      dispatch(baseCalibrated(BASE));
      return camera.setAnchor(BASE.anchorId, IDENTITY_POSE);
    });
  }, [camera, dispatch]);
  return <CaptureView setup={SETUP} base={BASE} />;
}

async function renderArmedCapture(entryFrameCount: number) {
  const services = createFakeServices({
    createDetector: () => createFakeDetector({ entryFrameCount, pointCount: Infinity }),
  });
  const session = services.spatialSession;
  const onRender = jest.fn();
  await renderWithProviders(
    <CameraGate>
      <Profiler id="capture" onRender={onRender}>
        <CameraViewport>
          <CalibratedCapture />
        </CameraViewport>
      </Profiler>
    </CameraGate>,
    { services },
  );
  await waitFor(() => expect(session.isRunning).toBe(true));
  act(() => session.emitFrame());
  await waitFor(() => expect(session.anchorPose).not.toBeNull());
  act(() => session.emitFrame());
  const area = screen.UNSAFE_root.findAll((node) => typeof node.props.onLayout === 'function')[0];
  fireEvent(area, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Arm' }));
  await screen.findByRole('button', { name: 'Stop' });

  /** Delivers frames at 60 fps, and returns how often React committed meanwhile. */
  async function countRenders(frameCount: number) {
    onRender.mockClear();
    for (let index = 0; index < frameCount; index++) {
      await act(async () => {
        session.emitFrame();
        jest.advanceTimersByTime(1000 / 60);
      });
    }
    return onRender.mock.calls.length;
  }
  await countRenders(30);
  return { session, countRenders };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('frames render nothing while armed', async () => {
  const { countRenders } = await renderArmedCapture(Infinity);
  expect(screen.getByTestId('cylinder-box', { includeHiddenElements: true })).toBeTruthy();
  expect(await countRenders(120)).toBe(0);
});

test('a falling ball renders its figures at most five times a second', async () => {
  const { countRenders } = await renderArmedCapture(0);
  expect(screen.getByText('Steady')).toBeTruthy();
  expect(await countRenders(120)).toBeLessThanOrEqual(10);
});

test('the screen reader hears each status of a drop', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderArmedCapture(10);
  expect(announce.mock.calls.flat()).toEqual(
    expect.arrayContaining(['Idle.', 'Armed. Drop the ball.', 'Tracking the ball.']),
  );
});

test('the screen reader hears that the camera is paused', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { session } = await renderArmedCapture(Infinity);
  announce.mockClear();
  await act(async () => session.emitEvent({ kind: 'interrupted' }));
  expect(announce).toHaveBeenCalledWith('Camera paused');
});
