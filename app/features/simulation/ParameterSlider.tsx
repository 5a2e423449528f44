import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderField } from '@/app/components/SliderField';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { PARAMETER_QUANTITIES, PARAMETER_RANGES, type ParameterField } from './parameterControls';
import { parameterChanged, selectConditions, selectValidationIssues } from './simulationSlice';

export function ParameterSlider({ field }: { field: ParameterField }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectConditions(state).params[field]);
  const errorCode = useAppSelector(
    (state) => selectValidationIssues(state).find(({ path }) => path === `params.${field}`)?.code,
  );

  return (
    <SliderField
      {...PARAMETER_RANGES[field]}
      label={t(`quantities.${PARAMETER_QUANTITIES[field]}`)}
      value={value}
      error={errorCode && t(`validation.${errorCode}`)}
      onChange={(newValue) => dispatch(parameterChanged({ field, value: newValue }))}
    />
  );
}
