import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/app/components/SelectRow';
import { SliderField } from '@/app/components/SliderField';
import { usePresets } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { BUILT_IN_LIQUID_IDS, BUILT_IN_LIQUIDS, isBuiltInLiquidId } from '@/utils/physics/liquids';

import { getPresetConditions, LIQUID_FIELDS, LIQUID_RANGES, type LiquidField } from './parameterControls';
import { conditionsReplaced, liquidCustomised, selectConditions } from './simulationSlice';

const CUSTOM_OPTION = 'custom';
/** The starting point when a liquid of unknown viscosity is customised. */
const DEFAULT_CUSTOM_VISCOSITY_PA_S = 1;

/** The choice of liquid, with sliders for the properties of a custom one. */
export function LiquidControls(): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { params, liquid } = useAppSelector(selectConditions);
  const { data: presets = [] } = usePresets();

  const options = [
    ...BUILT_IN_LIQUID_IDS.map((id) => ({ value: id, label: t(`common:liquids.${id}`) })),
    ...presets.map(({ id, name }) => ({ value: id, label: name })),
    { value: CUSTOM_OPTION, label: t('common:customLiquid') },
  ];
  const selectedValue = options.find(({ value }) => value === params.liquidId)?.value ?? CUSTOM_OPTION;

  function selectLiquid(value: string): void {
    const preset = presets.find(({ id }) => id === value);
    if (preset) {
      dispatch(conditionsReplaced(getPresetConditions(preset, params)));
    } else if (isBuiltInLiquidId(value)) {
      dispatch(
        conditionsReplaced({ params: { ...params, liquidId: value }, liquid: BUILT_IN_LIQUIDS[value] }),
      );
    } else {
      const viscosityPaS = liquid.viscosityPaS ?? DEFAULT_CUSTOM_VISCOSITY_PA_S;
      dispatch(liquidCustomised({ viscosityPaS, tempCoeff: liquid.tempCoeff ?? 0 }));
    }
  }

  function renderSlider(field: LiquidField): ReactElement {
    const range = LIQUID_RANGES[field];
    const { unit, factor } = field === 'viscosityPaS' ? format.scales.viscosity : { ...range, factor: 1 };
    return (
      <SliderField
        key={field}
        {...range}
        label={t(`liquidFields.${field}`, { temperature: format.temperature(liquid.refTempC) })}
        unit={unit}
        min={range.min * factor}
        max={range.max * factor}
        value={(liquid[field] ?? range.min) * factor}
        onChange={(value) => dispatch(liquidCustomised({ [field]: value / factor }))}
      />
    );
  }

  return (
    <>
      <SelectRow
        isFlush
        label={t('common:quantities.liquid')}
        options={options}
        value={selectedValue}
        onChange={selectLiquid}
      />
      {selectedValue === CUSTOM_OPTION && LIQUID_FIELDS.map(renderSlider)}
    </>
  );
}
