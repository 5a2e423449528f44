import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/app/components/TextField';
import { useTheme } from '@/app/theme/ThemeProvider';
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '@/app/theme/tokens';
import type { DatePickerProps, QrScannerProps } from '@/types/services';

/** Takes the text of a QR code in place of a camera image; Enter scans it. */
export function PreviewQrScanner({ onScan, style, ...viewProps }: QrScannerProps): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  return (
    <View
      {...viewProps}
      style={[
        { justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.surfaceVariant },
        style,
      ]}
    >
      <TextField
        label="QR code text"
        icon="qr-code-outline"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
    </View>
  );
}

export function PreviewDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.sm,
        background: colors.surfaceVariant,
        color: colors.text,
        colorScheme: scheme,
        font: `15px ${fonts.regular}`,
      }}
    />
  );
}
