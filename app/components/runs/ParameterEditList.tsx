import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import type { common } from '@/app/i18n/en/common';
import { useFormat } from '@/app/i18n/useFormat';
import type { ParameterEdit } from '@/types/run';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';
import type { UnitScale } from '@/utils/units/scales';

/** The fields that are worth showing; a liquid's other properties change together with its id. */
const FIELDS: Record<string, { quantity: keyof typeof common.quantities; unit: string }> = {
  'params.liquidId': { quantity: 'liquid', unit: '' },
  'params.tempC': { quantity: 'temperature', unit: '°C' },
  'params.ballDiameterMm': { quantity: 'ballDiameter', unit: 'mm' },
  'params.ballDensityKgM3': { quantity: 'ballDensity', unit: 'kg/m³' },
  'params.cylinderInnerDiameterMm': { quantity: 'cylinderInnerDiameter', unit: 'mm' },
  'params.liquidHeightMm': { quantity: 'liquidHeight', unit: 'mm' },
  'liquid.densityKgM3': { quantity: 'liquidDensity', unit: 'kg/m³' },
  'liquid.viscosityPaS': { quantity: 'viscosity', unit: 'Pa·s' },
  'liquid.refractiveIndex': { quantity: 'refractiveIndex', unit: '' },
};

export function ParameterEditList({ edits }: { edits: ParameterEdit[] }): ReactElement | null {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const shownEdits = edits.filter(({ field }) => field in FIELDS);
  if (shownEdits.length === 0) {
    return null;
  }

  function getScale(field: string): UnitScale {
    return field === 'liquid.viscosityPaS'
      ? format.scales.viscosity
      : { unit: FIELDS[field].unit, factor: 1 };
  }

  function formatValue(field: string, value: ParameterEdit['value']): string {
    if (typeof value === 'number') {
      return format.trimmed(value * getScale(field).factor, 4);
    }
    if (field !== 'params.liquidId') {
      return '–';
    }
    return t(isBuiltInLiquidId(value) ? `common:liquids.${value}` : 'common:customLiquid');
  }

  return (
    <>
      <SectionHeader title={t('facts.edits')} />
      <ListGroup>
        {shownEdits.map(({ editedAt, field, previousValue, value }) => (
          <ListRow
            key={`${editedAt} ${field}`}
            title={t(`common:quantities.${FIELDS[field].quantity}`)}
            subtitle={format.dateTime(editedAt)}
            value={`${formatValue(field, previousValue)} → ${formatValue(field, value)} ${getScale(field).unit}`}
          />
        ))}
      </ListGroup>
    </>
  );
}
