import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/app/i18n/useFormat';
import type { Liquid, Preset } from '@/types/parameters';
import {
  BUILT_IN_LIQUID_IDS,
  BUILT_IN_LIQUIDS,
  createUnknownLiquid,
  getLiquidDensity,
} from '@/utils/physics/liquids';

import { Card } from '../Card';
import { FormTextField } from '../FormFields';
import { SelectRow } from '../SelectRow';
import { ConditionField, useConditionsErrorText } from './ConditionField';
import { FieldPair } from './FieldPair';
import type { ConditionsForm } from './useConditionsForm';

type OwnLiquidKind = 'custom' | 'unknown';

interface LiquidFieldsProps {
  form: ConditionsForm;
  presets: Preset[];
}

export function LiquidFields({ form, presets }: LiquidFieldsProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const [params, liquid] = useWatch({ control: form.control, name: ['params', 'liquid'] });
  const [ownKind, setOwnKind] = useState<OwnLiquidKind>(liquid.viscosityPaS === null ? 'unknown' : 'custom');
  const { liquidId } = params;

  const choices = [
    ...BUILT_IN_LIQUID_IDS.map((id) => ({
      value: id,
      label: t(`common:liquids.${id}`),
      liquid: BUILT_IN_LIQUIDS[id],
    })),
    ...presets.map(({ id, name, liquid: presetLiquid }) => ({
      value: id,
      label: name,
      liquid: { ...presetLiquid, name: presetLiquid.name || name },
    })),
  ];
  // A run or a task can name a preset that this account does not have.
  if (liquidId !== null && !choices.some(({ value }) => value === liquidId)) {
    choices.push({ value: liquidId, label: format.liquidName({ params, liquid }), liquid });
  }

  function setLiquid(newLiquidId: string | null, newLiquid: Liquid): void {
    form.setValue('params.liquidId', newLiquidId, { shouldDirty: true });
    form.setValue('liquid', newLiquid, { shouldDirty: true });
  }

  function selectLiquid(value: string): void {
    const choice = choices.find((candidate) => candidate.value === value);
    if (choice) return setLiquid(value, choice.liquid);
    const name = liquidId === null ? liquid.name : '';
    const kind = value === 'unknown' ? 'unknown' : 'custom';
    setOwnKind(kind);
    setLiquid(
      null,
      kind === 'unknown'
        ? createUnknownLiquid(liquid.densityKgM3, liquid.refTempC, name)
        : { ...liquid, name },
    );
  }

  return (
    <Card>
      <SelectRow
        isFlush
        icon="water-outline"
        label={t('common:quantities.liquid')}
        value={liquidId ?? ownKind}
        onChange={selectLiquid}
        options={[
          ...choices.map(({ value, label }) => ({ value, label })),
          { value: 'custom', label: t('liquid.custom') },
          { value: 'unknown', label: t('liquid.unknown') },
        ]}
      />
      {liquidId === null && <OwnLiquidFields form={form} kind={ownKind} />}
      <ConditionField
        form={form}
        name="params.tempC"
        label={t('common:quantities.temperature')}
        unit="°C"
        hint={
          liquidId === null || !Number.isFinite(params.tempC)
            ? t('liquid.temperatureHint')
            : t('liquid.temperatureHintWithDensity', {
                density: format.density(getLiquidDensity(liquid, params.tempC)),
              })
        }
      />
    </Card>
  );
}

function OwnLiquidFields({ form, kind }: { form: ConditionsForm; kind: OwnLiquidKind }): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const getErrorText = useConditionsErrorText();
  return (
    <>
      <FormTextField
        control={form.control}
        name="liquid.name"
        label={t('liquid.name')}
        translateError={getErrorText}
      />
      <FieldPair>
        <ConditionField
          form={form}
          name="liquid.densityKgM3"
          label={t('common:quantities.liquidDensity')}
          unit="kg/m³"
        />
        <ConditionField
          form={form}
          name="liquid.refractiveIndex"
          label={t('common:quantities.refractiveIndex')}
          hint={t('liquid.refractiveIndexHint')}
        />
      </FieldPair>
      {kind === 'custom' && (
        <>
          <FieldPair>
            <ConditionField
              form={form}
              name="liquid.viscosityPaS"
              label={t('liquid.viscosity')}
              {...format.scales.viscosity}
            />
            <ConditionField form={form} name="liquid.refTempC" label={t('liquid.refTemp')} unit="°C" />
          </FieldPair>
          <ConditionField
            form={form}
            name="liquid.tempCoeff"
            label={t('liquid.tempCoeff')}
            unit="K"
            hint={t('liquid.tempCoeffHint')}
          />
        </>
      )}
    </>
  );
}
