import { useState, type ReactElement } from 'react';

import { useFormat } from '@/app/i18n/useFormat';
import { parseDecimal } from '@/utils/units/parseDecimal';

import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'suffix'> {
  unit?: string;
  /** Null while the text is empty or not a number. */
  value: number | null;
  onChange(value: number | null): void;
}

export function NumberField({ unit, value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  const format = useFormat();
  const [typedText, setTypedText] = useState('');
  // Text such as "4," stays as typed for as long as it still means `value`.
  const formattedValue = value === null ? '' : format.trimmed(value);
  const text = parseDecimal(typedText) === value ? typedText : formattedValue;
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      suffix={unit}
      value={text}
      onChangeText={(newText) => {
        setTypedText(newText);
        onChange(parseDecimal(newText));
      }}
      {...fieldProps}
    />
  );
}
