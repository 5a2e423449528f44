import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/types/services';

import { AppProviders } from './features/shell/AppProviders';

const routes = require.context('./routes', true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
