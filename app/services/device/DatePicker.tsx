import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow } from '@/app/components/ListRow';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { DatePickerProps } from '@/types/services';

/** Android's picker is a dialog only, so a row shows the date and opens it. */
function AndroidDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      icon="calendar-outline"
      title={accessibilityLabel}
      value={format.date(value.toISOString())}
      onPress={() => DateTimePickerAndroid.open({ value, onValueChange: (_event, date) => onChange(date) })}
    />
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
