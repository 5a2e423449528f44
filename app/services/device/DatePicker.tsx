import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';
import type { DatePickerProps } from '@/types/services';

/** Android's picker is a dialog only, so a button like iOS's compact picker opens it. */
function AndroidDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const dateText = useFormat().date(value.toISOString());
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${dateText}`}
      onPress={() => DateTimePickerAndroid.open({ value, onValueChange: (_event, date) => onChange(date) })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.surfaceVariant },
        pressed && styles.pressed,
      ]}
    >
      <Text>{dateText}</Text>
    </Pressable>
  );
}

function IosDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display="compact"
      locale={i18n.language}
      themeVariant={scheme}
      accentColor={colors.primary}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
