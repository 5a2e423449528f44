import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius } from '@/app/theme/tokens';

import { Icon, type IconName } from './Icon';

type IconButtonVariant = 'plain' | 'tinted' | 'filled' | 'camera';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  disabled?: boolean;
}

const VARIANT_COLORS: Record<IconButtonVariant, { foreground: ColorName; background: ColorName | null }> = {
  plain: { foreground: 'primary', background: null },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  filled: { foreground: 'onPrimary', background: 'primary' },
  camera: { foreground: 'onCamera', background: 'cameraPanel' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        background !== null && { backgroundColor: colors[background] },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.35 },
});
