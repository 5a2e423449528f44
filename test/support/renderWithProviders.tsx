import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/app/features/shell/AppProviders';
import { createFakeServices } from '@/test/fakes/services';
import type { Services } from '@/types/services';

/** Renders `element` under the app's providers, and resolves once the stored state has loaded. */
export async function renderWithProviders(
  element: ReactElement,
  { services = createFakeServices() }: { services?: Services } = {},
) {
  const result = render(
    <AppProviders services={services}>
      <View testID="loaded">{element}</View>
    </AppProviders>,
  );
  await screen.findByTestId('loaded', {}, { timeout: 20_000 });
  return result;
}
