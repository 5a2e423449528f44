import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import { CameraProvider } from '@/app/components/camera/CameraProvider';
import { UiProviders } from '@/app/components/UiProviders';
import { RealtimeProvider } from '@/app/features/rooms/RealtimeProvider';
import { selectSettings } from '@/app/features/settings/settingsSlice';
import { useLanguage } from '@/app/i18n/useLanguage';
import { ServicesProvider } from '@/app/services/ServicesProvider';
import { useAppSelector } from '@/app/store/hooks';
import { createStore } from '@/app/store/store';
import type { Services } from '@/types/services';

import { StoredStateGate } from './StoredStateGate';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesProvider services={services}>
      <Provider store={store}>
        <PreferredUi>
          <CameraProvider>
            <StoredStateGate>
              <RealtimeProvider>{children}</RealtimeProvider>
            </StoredStateGate>
          </CameraProvider>
        </PreferredUi>
      </Provider>
    </ServicesProvider>
  );
}

/** Applies the theme, language and units of the settings. */
function PreferredUi({ children }: PropsWithChildren): ReactElement {
  const { theme, language, viscosityUnit, lengthUnit } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const units = useMemo(() => ({ viscosityUnit, lengthUnit }), [viscosityUnit, lengthUnit]);
  useLanguage(language);

  return (
    <UiProviders scheme={theme === 'system' ? systemScheme : theme} units={units}>
      {children}
    </UiProviders>
  );
}
