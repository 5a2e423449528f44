import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { selectHasProfile } from '@/app/features/account/accountSlice';
import { usePendingViews } from '@/app/features/capture/room/usePendingViews';
import { useRunRecovery } from '@/app/features/capture/useRunRecovery';
import { BackgroundTasks } from '@/app/features/sync/BackgroundTasks';
import { useAppSelector } from '@/app/store/hooks';
import { useTheme } from '@/app/theme/ThemeProvider';

import { CrashScreen } from './CrashScreen';

/** A join link opens before sign-in, so that it can bring its server's address along. */
const PUBLIC_ROUTES = ['sign-in', 'join', '+not-found'];

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  const hasProfile = useAppSelector(selectHasProfile);
  const isMotionReduced = useReducedMotion();
  useRunRecovery();
  usePendingViews();
  return (
    <>
      <BackgroundTasks />
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back by default, which competes with sliders and drag handles.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
        screenLayout={({ route, children }) =>
          hasProfile || PUBLIC_ROUTES.includes(route.name) ? children : <Redirect href="/sign-in" />
        }
      />
    </>
  );
}
