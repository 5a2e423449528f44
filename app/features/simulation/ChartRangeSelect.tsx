import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/app/components/SelectRow';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { type ChartRange, chartRangeChanged, selectChartRange } from './simulationSlice';

const CHART_RANGES: ChartRange[] = ['start', 'whole'];

export function ChartRangeSelect(): ReactElement {
  const { t } = useTranslation('simulation');
  const dispatch = useAppDispatch();
  const chartRange = useAppSelector(selectChartRange);

  return (
    <SelectRow
      isFlush
      label={t('chart.range')}
      options={CHART_RANGES.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
      value={chartRange}
      onChange={(value) => dispatch(chartRangeChanged(value))}
    />
  );
}
