import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemeProvider, useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { ConfirmProvider } from '../ConfirmProvider';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useCamera, useCameraState } from './CameraProvider';
import { CameraTopBar } from './CameraTopBar';
import { type CameraAlternative, CameraUnavailable } from './CameraUnavailable';
import { useCameraAccess } from './useCameraAccess';
import { useRetainedCamera } from './useRetainedCamera';

interface CameraGateProps extends PropsWithChildren {
  /** Replaces the explainer on a phone without AR, or with the camera blocked. */
  fallback?: ReactNode;
  alternative?: CameraAlternative;
}

/** Renders `children` and their questions in the dark theme once the camera delivers frames; until then, what is missing. */
export function CameraGate({ fallback, alternative, children }: CameraGateProps): ReactElement {
  const { access, requestAccess } = useCameraAccess();
  if (fallback && (access === 'unsupported' || access === 'blocked')) return <>{fallback}</>;
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      {access === 'checking' && <CameraStarting />}
      {access === 'granted' && (
        <ConfirmProvider>
          <RunningCamera alternative={alternative}>{children}</RunningCamera>
        </ConfirmProvider>
      )}
      {access !== 'checking' && access !== 'granted' && (
        <CameraUnavailable reason={access} alternative={alternative} onResolve={requestAccess} />
      )}
    </ThemeProvider>
  );
}

function RunningCamera({ alternative, children }: Omit<CameraGateProps, 'fallback'>): ReactElement {
  const { colors } = useTheme();
  const camera = useCamera();
  const { status, imageSize } = useCameraState();
  useRetainedCamera();

  if (status === 'failed')
    return <CameraUnavailable reason="failed" alternative={alternative} onResolve={() => camera.restart()} />;
  if (imageSize === null) return <CameraStarting />;
  return <View style={[styles.fill, { backgroundColor: colors.background }]}>{children}</View>;
}

function CameraStarting(): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  useAnnouncement(t('camera.starting'));
  return (
    <View style={[styles.fill, styles.centred, { backgroundColor: colors.background }]}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <Text role="status" color="textMuted">
        {t('camera.starting')}
      </Text>
      <CameraTopBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
