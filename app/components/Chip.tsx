import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When defined, the chip is a toggle. */
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, disabled }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchArea, (pressed || disabled) && styles.dimmed]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.primaryTint }]}>
        {icon && <Icon name={icon} size={15} isInline color={contentColor} />}
        <Text variant="captionStrong" color={contentColor}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  dimmed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
});
