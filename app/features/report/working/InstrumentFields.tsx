import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { useConditionsErrorText } from '@/app/components/conditions/ConditionField';
import { FormNumberField } from '@/app/components/FormFields';
import { LabelledValues } from '@/app/components/LabelledValues';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { InstrumentUncertainties } from '@/types/analysis';

const FIELDS = [
  { name: 'ballDiameterMm', quantity: 'ballDiameter', unit: 'mm' },
  { name: 'cylinderInnerDiameterMm', quantity: 'cylinderInnerDiameter', unit: 'mm' },
  { name: 'liquidHeightMm', quantity: 'liquidHeight', unit: 'mm' },
  { name: 'ballDensityKgM3', quantity: 'ballDensity', unit: 'kg/m³' },
  { name: 'liquidDensityKgM3', quantity: 'liquidDensity', unit: 'kg/m³' },
  { name: 'tempC', quantity: 'temperature', unit: '°C' },
] as const;

export function InstrumentFields({ control }: { control: Control<InstrumentUncertainties> }): ReactElement {
  const { t } = useReportFormat();
  const getErrorText = useConditionsErrorText();
  return (
    <>
      {FIELDS.map(({ name, quantity, unit }) => (
        <FormNumberField
          key={name}
          control={control}
          name={name}
          label={t(`common:quantities.${quantity}`)}
          unit={unit}
          translateError={getErrorText}
        />
      ))}
    </>
  );
}

export function InstrumentValues({
  uncertainties,
}: {
  uncertainties: InstrumentUncertainties;
}): ReactElement {
  const { t, format } = useReportFormat();
  return (
    <LabelledValues
      items={FIELDS.map(({ name, quantity, unit }) => ({
        label: t(`common:quantities.${quantity}`),
        value: `${format.trimmed(uncertainties[name])} ${unit}`,
      }))}
    />
  );
}
