import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { renderWithProviders } from '@/test/support/renderWithProviders';

import { HomeActions } from './HomeActions';

it('disables real runs on a phone without AR, says why, and keeps simulations', async () => {
  const services = createFakeServices();
  services.spatialSession.capabilities = { availability: 'unsupported', hasDepthSensor: false };

  await renderWithProviders(<HomeActions />, { services });

  expect(await screen.findByText(/need a phone with AR/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New real run' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New simulation' })).toBeEnabled();
});
