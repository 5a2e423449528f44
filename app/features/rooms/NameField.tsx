import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/app/components/FormFields';

import { MAX_NAME_LENGTH } from './nameSchema';

/** A field for `nameSchema`. It cannot take too many characters, so its only error is an empty name. */
export function NameField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const { t } = useTranslation('rooms');
  return <FormTextField maxLength={MAX_NAME_LENGTH} translateError={() => t('nameRequired')} {...props} />;
}
