import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ConditionField, useConditionsErrorText } from '@/app/components/conditions/ConditionField';
import { useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { FieldMessage } from '@/app/components/FieldMessage';
import { Sheet } from '@/app/components/Sheet';
import type { Conditions } from '@/types/parameters';

interface TemperatureSheetProps {
  conditions: Conditions;
  onConfirm(conditions: Conditions): void;
  onClose(): void;
}

export function TemperatureSheet({ conditions, onConfirm, onClose }: TemperatureSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const getErrorText = useConditionsErrorText();
  const form = useConditionsForm(conditions);
  // Cooling can make the liquid denser than a light ball.
  const densityError = form.formState.errors.params?.ballDensityKgM3?.message;
  return (
    <Sheet
      isVisible
      title={t('temperature.title')}
      onClose={onClose}
      footer={
        <Button label={t('temperature.confirm')} onPress={form.handleSubmit((values) => onConfirm(values))} />
      }
    >
      <ConditionField
        form={form}
        name="params.tempC"
        label={t('common:quantities.temperature')}
        unit="°C"
        hint={t('temperature.hint')}
      />
      <FieldMessage error={densityError && getErrorText(densityError)} />
    </Sheet>
  );
}
