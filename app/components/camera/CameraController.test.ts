import { createFakeServices } from '@/test/fakes/services';
import { IDENTITY_POSE } from '@/utils/geometry/pose';

import { CameraController, IDLE_TIMEOUT_MS } from './CameraController';

async function createAnchoredCamera() {
  const { spatialSession: session, crashReporter } = createFakeServices();
  const camera = new CameraController(session, crashReporter);
  const release = camera.retain();
  session.emitFrame();
  await camera.setAnchor('base', IDENTITY_POSE);
  return { session, camera, release, crashReporter };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the anchor survives a visit to another screen', async () => {
  const { camera, release } = await createAnchoredCamera();
  release();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  camera.retain();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(camera.getState()).toMatchObject({ status: 'running', anchorId: 'base' });
});

test('the idle timeout stops the session and forgets the anchor', async () => {
  const { session, camera, release } = await createAnchoredCamera();
  release();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(session.isRunning).toBe(false);
  expect(camera.getState().anchorId).toBeNull();
});

test('the anchor stays lost after an interruption has ended', async () => {
  const { session, camera } = await createAnchoredCamera();
  session.emitEvent({ kind: 'interrupted' });
  session.emitEvent({ kind: 'resumed' });
  session.emitFrame();
  expect(camera.getState()).toMatchObject({ status: 'running', anchorId: null });
});

test('an interruption without a camera screen stops the session', async () => {
  const { session, release } = await createAnchoredCamera();
  release();
  session.emitEvent({ kind: 'interrupted' });
  expect(session.isRunning).toBe(false);
});

test('an anchor whose placement an interruption overtakes is not located', async () => {
  const { session, camera } = await createAnchoredCamera();
  const placement = camera.setAnchor('other', IDENTITY_POSE);
  session.emitEvent({ kind: 'interrupted' });
  await placement;
  expect(camera.getState().anchorId).toBeNull();
});

test('a failure is reported, and a restart begins without an anchor', async () => {
  const { session, camera, crashReporter } = await createAnchoredCamera();
  session.emitEvent({ kind: 'failed', message: 'Camera in use' });
  expect(camera.getState().status).toBe('failed');
  expect(crashReporter.errors).toHaveLength(1);

  camera.restart();
  session.emitFrame();
  expect(camera.getState()).toMatchObject({ status: 'running', anchorId: null });
});

test('frames that change nothing notify nobody', async () => {
  const { session, camera } = await createAnchoredCamera();
  session.emitFrame();
  const listener = jest.fn();
  camera.subscribe(listener);
  for (let index = 0; index < 10; index++) session.emitFrame();
  expect(listener).not.toHaveBeenCalled();
});
