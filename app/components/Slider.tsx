import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/app/theme/tokens';

interface SliderProps {
  label: string;
  /** The value as screen readers say it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Slider({ label, valueText, value, min, max, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      // On a phone, only React Native's core components translate `aria-*` props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={Math.floor(min)}
      aria-valuemax={Math.ceil(max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
