import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/types/parameters';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { BallFields } from './BallFields';
import { ConditionField } from './ConditionField';
import { FieldPair } from './FieldPair';
import { LiquidFields } from './LiquidFields';
import type { ConditionsForm } from './useConditionsForm';

interface ConditionsFieldsProps {
  form: ConditionsForm;
  presets: Preset[];
}

/** One card each for the liquid, the ball and the cylinder. */
export function ConditionsFields({ form, presets }: ConditionsFieldsProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <>
      <LiquidFields form={form} presets={presets} />
      <BallFields form={form} />
      <Card>
        <Stack direction="row">
          <Icon name="beaker-outline" size={22} color="primary" />
          <Text>{t('cylinder.title')}</Text>
        </Stack>
        <FieldPair>
          <ConditionField
            form={form}
            name="params.cylinderInnerDiameterMm"
            label={t('common:quantities.cylinderInnerDiameter')}
            unit="mm"
          />
          <ConditionField
            form={form}
            name="params.liquidHeightMm"
            label={t('common:quantities.liquidHeight')}
            unit="mm"
          />
        </FieldPair>
        <Text variant="caption" color="textMuted">
          {t('cylinder.heightHint')}
        </Text>
      </Card>
    </>
  );
}
