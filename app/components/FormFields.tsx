import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the schema's message, when it is an error code, into the text to show. */
  translateError?(message: string): string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  translateError = String,
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message && translateError(message)}
      {...fieldProps}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  translateError = String,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;
  return (
    <NumberField
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={message && translateError(message)}
      {...fieldProps}
    />
  );
}
