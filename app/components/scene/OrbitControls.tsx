import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/app/components/IconButton';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '@/app/theme/tokens';

import { DEFAULT_ORBIT, moveOrbit, type Orbit } from './orbit';

const STEPS = [
  { id: 'turnLeft', icon: 'chevron-back', change: { azimuthRad: -Math.PI / 8 } },
  { id: 'turnRight', icon: 'chevron-forward', change: { azimuthRad: Math.PI / 8 } },
  { id: 'raise', icon: 'chevron-up', change: { elevationRad: Math.PI / 10 } },
  { id: 'lower', icon: 'chevron-down', change: { elevationRad: -Math.PI / 10 } },
  { id: 'zoomIn', icon: 'add', change: { zoom: 1.3 } },
  { id: 'zoomOut', icon: 'remove', change: { zoom: 1 / 1.3 } },
] as const;

interface OrbitControlsProps {
  /** Hides the buttons behind a toggle. */
  isCollapsible: boolean;
  onChange(update: (orbit: Orbit) => Orbit): void;
}

/** Buttons for everything that dragging and pinching do. */
export const OrbitControls = memo(function OrbitControls({
  isCollapsible,
  onChange,
}: OrbitControlsProps): ReactElement {
  const { t } = useTranslation('scene');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsButtons = isExpanded || !isCollapsible;

  return (
    <View
      style={[
        styles.controls,
        isCollapsible ? styles.grid : styles.column,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {showsButtons &&
        STEPS.map(({ id, icon, change }) => (
          <IconButton
            key={id}
            icon={icon}
            label={t(`controls.${id}`)}
            onPress={() => onChange((orbit) => moveOrbit(orbit, change))}
          />
        ))}
      {isCollapsible && (
        <IconButton
          icon={isExpanded ? 'close' : 'move-outline'}
          label={t(isExpanded ? 'controls.hide' : 'controls.show')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {showsButtons && (
        <IconButton
          icon="scan-outline"
          label={t('controls.reset')}
          onPress={() => onChange(() => DEFAULT_ORBIT)}
        />
      )}
    </View>
  );
});

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2 + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  column: { right: spacing.sm },
  grid: {
    left: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: 2 * MIN_TOUCH_SIZE + 2 * BORDER_WIDTH + 1,
  },
});
