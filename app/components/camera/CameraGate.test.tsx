import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { createFakeCameraPermission } from '@/test/fakes/deviceServices';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { renderWithProviders } from '@/test/support/renderWithProviders';

import { CameraGate } from './CameraGate';

function renderGate(services: FakeServices) {
  return renderWithProviders(
    <CameraGate>
      <Text>Live</Text>
    </CameraGate>,
    { services },
  );
}

async function expectLiveCamera({ spatialSession }: FakeServices) {
  await waitFor(() => expect(spatialSession.isRunning).toBe(true));
  act(() => spatialSession.emitFrame());
  expect(screen.getByText('Live')).toBeTruthy();
}

test('the camera starts only after the explained request is granted', async () => {
  const services = createFakeServices({ cameraPermission: createFakeCameraPermission('undetermined') });
  await renderGate(services);
  const button = await screen.findByRole('button', { name: 'Allow camera' });
  expect(services.spatialSession.isRunning).toBe(false);
  fireEvent.press(button);
  await expectLiveCamera(services);
});

test('a blocked camera links to Settings', async () => {
  const services = createFakeServices({ cameraPermission: createFakeCameraPermission('blocked') });
  await renderGate(services);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(services.cameraPermission.openSettingsCount).toBe(1));
});

test('the screen reader hears why there is no camera', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderGate(createFakeServices({ cameraPermission: createFakeCameraPermission('blocked') }));
  await waitFor(() => expect(announce).toHaveBeenLastCalledWith('Camera access is off'));
});

test('a missing AR service is installed first', async () => {
  const services = createFakeServices();
  services.spatialSession.capabilities.availability = 'needsInstall';
  await renderGate(services);
  fireEvent.press(await screen.findByRole('button', { name: 'Install' }));
  await expectLiveCamera(services);
});

test('a phone without AR is offered the simulation', async () => {
  const services = createFakeServices();
  services.spatialSession.capabilities.availability = 'unsupported';
  await renderGate(services);
  expect(await screen.findByRole('button', { name: 'Open the simulation' })).toBeTruthy();
  expect(services.spatialSession.isRunning).toBe(false);
});
