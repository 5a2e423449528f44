import { type ReactElement, useMemo } from 'react';

import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { Liquid } from '@/types/parameters';
import type { ListedRun } from '@/types/series';
import { SERIES_KINDS } from '@/utils/analysis/pooling';
import { createFittedLiquid, type Series, type TemperatureSeries } from '@/utils/analysis/series';
import { CONDITION_LIMITS, liquidSchema } from '@/utils/physics/conditionsSchema';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chart } from '../charts/Chart';
import { EmptyState } from '../EmptyState';
import { Headline } from '../Headline';
import { ListGroup } from '../ListGroup';
import { SegmentedControl } from '../SegmentedControl';
import { SelectRow } from '../SelectRow';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { describeSeriesCharts } from './describeSeriesCharts';
import { describeOutliers, describeSeriesHeadline } from './describeSeriesHeadline';
import { SeriesRunList } from './SeriesRunList';
import { type SeriesSelection, useSeriesSelection } from './useSeriesSelection';

interface PresetProps {
  /** Offers to save a temperature fit. The liquid's name is a suggestion. */
  onSavePreset?(liquid: Liquid): void;
}

function SavePresetButton({
  series,
  onSavePreset,
}: Required<PresetProps> & { series: TemperatureSeries }): ReactElement {
  const { t, format } = useReportFormat();
  const name = t('series.presetName', { liquid: format.liquidName(series.runs[0]) }).slice(
    0,
    CONDITION_LIMITS.maxNameLength,
  );
  const liquid = { ...createFittedLiquid(series), name };
  return liquidSchema.safeParse(liquid).success ? (
    <Button
      variant="secondary"
      icon="bookmark-outline"
      label={t('series.savePreset')}
      onPress={() => onSavePreset(liquid)}
    />
  ) : (
    <Banner tone="warning" message={t('series.invalidPreset')} />
  );
}

function SeriesFigures({ series, onSavePreset }: PresetProps & { series: Series }): ReactElement {
  const reportFormat = useReportFormat();
  const { t } = reportFormat;
  const charts = useMemo(() => describeSeriesCharts(reportFormat, series), [reportFormat, series]);
  const outlierNotice = describeOutliers(reportFormat, series);
  return (
    <>
      <Card>
        <Headline {...describeSeriesHeadline(reportFormat, series)} />
        <Text variant="caption" color="textMuted">
          {t('working.confidence')}
        </Text>
      </Card>
      <Card>
        {charts.map((chart, index) => (
          <Chart key={chart.title} {...chart} height={index === 0 ? 200 : 120} />
        ))}
        <Text variant="caption" color="textMuted">
          {t(`series.methods.${series.kind}`)}
        </Text>
      </Card>
      {outlierNotice && <Banner tone="warning" message={outlierNotice} />}
      {series.kind === 'temperatures' && onSavePreset && (
        <SavePresetButton series={series} onSavePreset={onSavePreset} />
      )}
    </>
  );
}

interface SeriesSelectionViewProps extends PresetProps {
  selection: SeriesSelection;
  /** Under another segmented control, the kind is chosen from a list. */
  isEmbedded?: boolean;
}

/** `SeriesResults` for a screen that needs the selection too. */
export function SeriesSelectionView({
  selection,
  isEmbedded = false,
  onSavePreset,
}: SeriesSelectionViewProps): ReactElement {
  const { t } = useReportFormat();
  const { runs, kind, outcome, setKind } = selection;
  const kindChoice = {
    label: t('series.kind'),
    options: SERIES_KINDS.map((value) => ({ value, label: t(`series.kinds.${value}`) })),
    value: kind,
    onChange: setKind,
  };
  if (runs.length === 0)
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('series.emptyTitle')}
        message={t('series.emptyMessage')}
      />
    );
  return (
    <Stack>
      {isEmbedded ? (
        <ListGroup>
          <SelectRow {...kindChoice} />
        </ListGroup>
      ) : (
        <SegmentedControl {...kindChoice} />
      )}
      {outcome.kind === 'invalid' ? (
        <Banner
          {...(outcome.errorCode !== 'tooFewRuns' && { tone: 'warning', title: t('series.invalid') })}
          message={t(`series.errors.${outcome.errorCode}`)}
        />
      ) : (
        <SeriesFigures series={outcome} onSavePreset={onSavePreset} />
      )}
      <SeriesRunList selection={selection} />
    </Stack>
  );
}

/** Repeats, diameters or temperatures of `runs`, with the reason when they cannot be pooled. Memoise `runs`. */
export function SeriesResults({ runs, onSavePreset }: PresetProps & { runs: ListedRun[] }): ReactElement {
  return <SeriesSelectionView isEmbedded selection={useSeriesSelection(runs)} onSavePreset={onSavePreset} />;
}
