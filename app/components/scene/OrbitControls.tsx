import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/app/components/IconButton';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { DEFAULT_ORBIT, moveOrbit, type Orbit } from './orbit';

const STEPS = [
  { id: 'turnLeft', icon: 'chevron-back', change: { azimuthRad: -Math.PI / 8 } },
  { id: 'turnRight', icon: 'chevron-forward', change: { azimuthRad: Math.PI / 8 } },
  { id: 'raise', icon: 'chevron-up', change: { elevationRad: Math.PI / 10 } },
  { id: 'zoomIn', icon: 'add', change: { zoom: 1.3 } },
  { id: 'zoomOut', icon: 'remove', change: { zoom: 1 / 1.3 } },
] as const;

interface OrbitControlsProps {
  onChange(update: (orbit: Orbit) => Orbit): void;
}

/** Buttons for everything that dragging and pinching do. */
export const OrbitControls = memo(function OrbitControls({ onChange }: OrbitControlsProps): ReactElement {
  const { t } = useTranslation('scene');
  const { colors } = useTheme();

  return (
    <View style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {STEPS.map(({ id, icon, change }) => (
        <IconButton
          key={id}
          icon={icon}
          label={t(`controls.${id}`)}
          onPress={() => onChange((orbit) => moveOrbit(orbit, change))}
        />
      ))}
      <IconButton
        icon="scan-outline"
        label={t('controls.reset')}
        onPress={() => onChange(() => DEFAULT_ORBIT)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
