import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { fonts, MIN_TOUCH_SIZE, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import { parseDecimal } from '@/utils/units/parseDecimal';

import { FieldMessage } from './FieldMessage';
import { Slider } from './Slider';
import { MAX_FONT_SCALE, Text } from './Text';

interface SliderFieldProps {
  label: string;
  unit: string;
  value: number;
  min: number;
  max: number;
  /** Ignored by a logarithmic slider, which keeps three significant digits. */
  step?: number;
  /** Fewest decimals shown. */
  decimals?: number;
  isLogarithmic?: boolean;
  error?: string;
  /** Receives only values from `min` to `max`. */
  onChange(value: number): void;
}

/** A slider whose value can also be typed. */
export function SliderField({
  label,
  unit,
  value,
  min,
  max,
  step = 1,
  decimals = 0,
  isLogarithmic = false,
  error,
  onChange,
}: SliderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [typedText, setTypedText] = useState<string | null>(null);
  const valueText =
    Number(value.toFixed(decimals)) === value ? format.number(value, decimals) : format.trimmed(value, 6);
  const toPosition = isLogarithmic ? Math.log : Number;

  function parseInRange(text: string): number | null {
    const typedValue = parseDecimal(text);
    return typedValue !== null && typedValue >= min && typedValue <= max ? typedValue : null;
  }

  function handleTextChange(text: string): void {
    setTypedText(text);
    const typedValue = parseInRange(text);
    if (typedValue !== null) {
      onChange(typedValue);
    }
  }

  function handleSlide(position: number): void {
    const roundedText = isLogarithmic
      ? Math.exp(position).toPrecision(3)
      : (Math.round(position / step) * step).toPrecision(12);
    setTypedText(null);
    onChange(Math.min(Math.max(Number(roundedText), min), max));
  }

  const rangeError =
    typedText && parseInRange(typedText) === null
      ? t('fields.outOfRange', { min: format.trimmed(min), max: format.trimmed(max), unit })
      : undefined;

  return (
    <View style={(rangeError ?? error) !== undefined && styles.invalid}>
      {isLargeText && <Text style={styles.stackedLabel}>{label}</Text>}
      <View style={styles.header}>
        {!isLargeText && <Text style={styles.label}>{label}</Text>}
        <TextInput
          aria-label={label}
          inputMode="decimal"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={typedText ?? valueText}
          onChangeText={handleTextChange}
          onFocus={() => setTypedText(valueText)}
          onBlur={() => setTypedText(null)}
          style={[
            styles.input,
            isLargeText && styles.stackedInput,
            { color: typedText === null ? colors.text : colors.primary },
          ]}
        />
        <Text variant="bodyStrong" style={styles.unit}>
          {unit}
        </Text>
      </View>
      <Slider
        label={t('fields.slider', { label })}
        valueText={`${valueText} ${unit}`}
        value={toPosition(value)}
        min={toPosition(min)}
        max={toPosition(max)}
        onChange={handleSlide}
      />
      <FieldMessage error={rangeError ?? error} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    zIndex: 1,
  },
  invalid: { marginBottom: spacing.md },
  label: { flex: 1, marginVertical: spacing.sm },
  stackedLabel: { marginVertical: spacing.xs },
  stackedInput: { flex: 1, marginRight: spacing.xs },
  input: {
    width: 84,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'right',
    fontFamily: fonts.semibold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
});
