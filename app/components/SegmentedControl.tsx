import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';

import { Text } from './Text';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: '22%', padding: 3 },
  pressed: { opacity: PRESSED_OPACITY },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - 3,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
