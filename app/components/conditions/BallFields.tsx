import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BALL_DENSITIES_KG_M3,
  BALL_MATERIAL_IDS,
  type BallMaterialId,
  calculateBallDensity,
  findBallMaterial,
} from '@/utils/physics/balls';

import { Card } from '../Card';
import { NumberField } from '../NumberField';
import { SelectRow } from '../SelectRow';
import { ConditionField, useConditionsErrorText } from './ConditionField';
import { FieldPair } from './FieldPair';
import type { ConditionsForm } from './useConditionsForm';

type DensitySource = BallMaterialId | 'custom' | 'weighed';

export function BallFields({ form }: { form: ConditionsForm }): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const densityKgM3 = useWatch({ control: form.control, name: 'params.ballDensityKgM3' });
  const [ownSource, setOwnSource] = useState<'custom' | 'weighed' | null>(null);
  const source: DensitySource = ownSource ?? findBallMaterial(densityKgM3) ?? 'custom';

  function selectSource(newSource: DensitySource): void {
    if (newSource === 'custom' || newSource === 'weighed') return setOwnSource(newSource);
    setOwnSource(null);
    form.setValue('params.ballDensityKgM3', BALL_DENSITIES_KG_M3[newSource], { shouldDirty: true });
  }

  return (
    <Card>
      <SelectRow<DensitySource>
        isFlush
        icon="ellipse-outline"
        label={t('ball.material')}
        value={source}
        onChange={selectSource}
        options={[
          ...BALL_MATERIAL_IDS.map((id) => ({ value: id, label: t(`common:ballMaterials.${id}`) })),
          { value: 'custom', label: t('ball.custom') },
          { value: 'weighed', label: t('ball.weighed') },
        ]}
      />
      {source === 'weighed' && <BallMassField form={form} />}
      <FieldPair>
        <ConditionField
          form={form}
          name="params.ballDiameterMm"
          label={t('common:quantities.ballDiameter')}
          unit="mm"
        />
        <ConditionField
          form={form}
          name="params.ballDensityKgM3"
          label={t('common:quantities.ballDensity')}
          unit="kg/m³"
        />
      </FieldPair>
    </Card>
  );
}

/** Keeps the density equal to this mass over the ball's volume. */
function BallMassField({ form: { control, setValue } }: { form: ConditionsForm }): ReactElement {
  const { t } = useTranslation('setup');
  const getErrorText = useConditionsErrorText();
  const diameterMm = useWatch({ control, name: 'params.ballDiameterMm' });
  const [massG, setMassG] = useState<number | null>(null);

  useEffect(() => {
    if (massG === null || !(diameterMm > 0)) return;
    const densityKgM3 = Math.round(calculateBallDensity(massG, diameterMm));
    setValue('params.ballDensityKgM3', densityKgM3, { shouldDirty: true });
  }, [massG, diameterMm, setValue]);

  return (
    <NumberField
      label={t('ball.mass')}
      unit="g"
      value={massG}
      onChange={setMassG}
      hint={t('ball.massHint')}
      error={massG !== null && massG <= 0 ? getErrorText('mustBePositive') : undefined}
    />
  );
}
