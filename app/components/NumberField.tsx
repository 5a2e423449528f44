import { useState, type ReactElement } from 'react';

import { useFormat } from '@/app/i18n/useFormat';
import { parseDecimal } from '@/utils/units/parseDecimal';

import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'suffix'> {
  unit?: string;
  /** The text shows `value` times this, for a `unit` other than the stored one. */
  factor?: number;
  /** Null while the text is empty or not a number. */
  value: number | null;
  onChange(value: number | null): void;
}

export function NumberField({
  unit,
  factor = 1,
  value,
  onChange,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const format = useFormat();
  const [typedText, setTypedText] = useState('');

  function parseValue(text: string): number | null {
    const shownValue = parseDecimal(text);
    return shownValue === null ? null : shownValue / factor;
  }

  // Text such as "4," stays as typed for as long as it still means `value`.
  const formattedValue = value === null ? '' : format.trimmed(value * factor);
  const text = parseValue(typedText) === value ? typedText : formattedValue;
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      suffix={unit}
      value={text}
      onChangeText={(newText) => {
        setTypedText(newText);
        onChange(parseValue(newText));
      }}
      {...fieldProps}
    />
  );
}
