import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/app/i18n/i18n';
import { UnitsProvider } from '@/app/i18n/UnitsProvider';
import { ThemeProvider } from '@/app/theme/ThemeProvider';
import { useInterFonts } from '@/app/theme/useInterFonts';
import type { ColorScheme, Units } from '@/types/preferences';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './toast';

interface UiProvidersProps extends PropsWithChildren {
  scheme: ColorScheme;
  units: Units;
}

/** What the design system needs above it, on the phone and on the workstation. */
export function UiProviders({ scheme, units, children }: UiProvidersProps): ReactElement | null {
  if (!useInterFonts()) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider scheme={scheme}>
            <UnitsProvider units={units}>
              <ConfirmProvider>{children}</ConfirmProvider>
              <ToastHost />
            </UnitsProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
