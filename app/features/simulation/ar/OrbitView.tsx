import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/app/components/IconButton';
import { OrbitScene } from '@/app/components/scene/OrbitScene';
import { Text } from '@/app/components/Text';
import { MIN_TOUCH_SIZE } from '@/app/theme/tokens';

import { ParameterPanel } from './ParameterPanel';
import { SpatialLayout } from './SpatialLayout';
import { useSimulationScene } from './useSimulationScene';

function SimulationOrbitScene({ dropCount }: { dropCount: number }): ReactElement {
  const marginTop = useSafeAreaInsets().top + MIN_TOUCH_SIZE;
  return <OrbitScene model={useSimulationScene(dropCount)} style={[styles.scene, { marginTop }]} />;
}

/** The simulation in 3D without the camera. `onShowAr` is absent where AR cannot be used. */
export function OrbitView({ onShowAr }: { onShowAr?(): void }): ReactElement {
  const { t } = useTranslation('simulation');
  const [dropCount, setDropCount] = useState(0);

  return (
    <SpatialLayout
      scene={<SimulationOrbitScene dropCount={dropCount} />}
      actions={
        <>
          {onShowAr && (
            <IconButton variant="camera" icon="camera-outline" label={t('viewInAr')} onPress={onShowAr} />
          )}
          <IconButton
            variant="filled"
            icon="refresh"
            label={t('dropAgain')}
            onPress={() => setDropCount(dropCount + 1)}
          />
        </>
      }
    >
      <ParameterPanel />
      {!onShowAr && (
        <Text variant="caption" color="textMuted" align="center">
          {t('ar.unavailable')}
        </Text>
      )}
    </SpatialLayout>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
