import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { CameraPill } from '@/app/components/camera/CameraPill';
import type { IconName } from '@/app/components/Icon';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/app/theme/tokens';

interface CameraChipProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** When defined, the chip is a switch. */
  isOn?: boolean;
}

export function CameraChip({ label, icon, onPress, isOn }: CameraChipProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <CameraPill label={label} icon={icon} iconColor={isOn === false ? 'textMuted' : 'primary'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
