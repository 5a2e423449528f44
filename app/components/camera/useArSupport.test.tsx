import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '@/test/fakes/services';
import { renderWithProviders } from '@/test/support/renderWithProviders';

import { useArSupport } from './useArSupport';

function ArSupportText() {
  return <Text>{String(useArSupport())}</Text>;
}

test('a failed query counts as support, so that the camera screen can offer a retry', async () => {
  const services = createFakeServices();
  jest.spyOn(services.spatialSession, 'getCapabilities').mockRejectedValue(new Error('ARCore is busy'));
  await renderWithProviders(<ArSupportText />, { services });
  expect(await screen.findByText('true')).toBeTruthy();
});
