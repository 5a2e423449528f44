import type { ReactElement } from 'react';
import { type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Conditions } from '@/types/parameters';
import type { ConditionsErrorCode } from '@/utils/physics/conditionsSchema';

import { FormNumberField } from '../FormFields';
import type { ConditionsForm } from './useConditionsForm';

interface ConditionFieldProps {
  form: ConditionsForm;
  name: FieldPath<Conditions>;
  label: string;
  unit?: string;
  factor?: number;
  hint?: string;
}

export function useConditionsErrorText(): (code: string) => string {
  const { t } = useTranslation();
  return (code) => t(`validation.${code as ConditionsErrorCode}`);
}

export function ConditionField({ form, ...fieldProps }: ConditionFieldProps): ReactElement {
  const getErrorText = useConditionsErrorText();
  const { field, fieldState, formState } = useController({ control: form.control, name: fieldProps.name });
  // A field that starts empty is not an error until the user has been there.
  const isUnvisited = field.value === undefined && !fieldState.isTouched && !formState.isSubmitted;
  return (
    <FormNumberField
      control={form.control}
      translateError={(code) => (isUnvisited ? '' : getErrorText(code))}
      {...fieldProps}
    />
  );
}
