import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Buttons are often pinned under the content, whose space they would otherwise take. */
const MAX_LABEL_SCALE = 1.6;

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background: ColorName | null }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  ghost: { foreground: 'primary', background: null },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  isCompact = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const contentColor = disabled ? 'textMuted' : foreground;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        background !== null && { backgroundColor: colors[disabled ? 'surfaceVariant' : background] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={contentColor} size={isCompact ? 18 : 20} isInline />}
      <Text
        variant="bodyStrong"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={!isCompact && styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontSize: 16 },
});
