import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { CAMERA_FONT_SCALE } from '@/app/components/camera/CameraPill';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';

export interface ShutterButtonProps {
  label: string;
  variant: 'start' | 'stop' | 'busy';
  disabled?: boolean;
  onPress?(): void;
}

export function ShutterButton({
  label,
  variant,
  disabled = false,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  const isBusy = variant === 'busy';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Medium);
        onPress?.();
      }}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.ring, { borderColor: disabled ? colors.surfaceRaised : colors.onCamera }]}>
        {isBusy ? (
          <ActivityIndicator color={colors.onCamera} aria-hidden />
        ) : (
          <View
            style={[styles[variant], { backgroundColor: disabled ? colors.surfaceRaised : colors.record }]}
          />
        )}
      </View>
      <Text
        variant="caption"
        color={disabled ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={CAMERA_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  ring: {
    width: 76,
    height: 76,
    borderRadius: radius.pill,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { width: 58, height: 58, borderRadius: radius.pill },
  stop: { width: 30, height: 30, borderRadius: radius.sm },
});
