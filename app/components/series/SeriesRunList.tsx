import type { ReactElement } from 'react';

import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { ListedRun } from '@/types/series';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';
import { isPoolable } from '@/utils/analysis/pooling';

import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { PagedListGroup } from '../PagedListGroup';
import { SectionHeader } from '../SectionHeader';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { getOutlierRunIds } from './describeSeriesHeadline';
import type { SeriesSelection } from './useSeriesSelection';

/** The runs of a series, each with a checkbox that leaves it out. */
export function SeriesRunList({ selection }: { selection: SeriesSelection }): ReactElement {
  const { t, format } = useReportFormat();
  const { runs, includedRunIds, outcome, toggleRun } = selection;
  const series = outcome.kind === 'invalid' ? null : outcome;
  const isLargeText = useIsLargeText();
  const liquidNames = [...new Set(runs.map(format.liquidName))];
  const commonLiquidName = liquidNames.length === 1 ? liquidNames[0] : null;

  function renderRow(run: ListedRun): ReactElement {
    const title = t('runCode', { code: run.displayCode });
    const formatSubtitle = (details: string): string =>
      [run.serverDetails?.ownerName, details].filter(Boolean).join('\n');
    const result = getLeadingViscosity({
      analysis: run.analysis,
      leadingResult: series?.leadingResult ?? run.leadingResult,
    });
    if (!isPoolable(run) || result === null) {
      return (
        <ListRow
          key={run.id}
          icon="remove-circle-outline"
          disabled
          title={title}
          subtitle={formatSubtitle(t(`series.leftOut.${run.state === 'rejected' ? 'rejected' : 'noResult'}`))}
        />
      );
    }
    const { value, unit } = format.viscosityParts(result.viscosityPaS, result.halfWidthPaS);
    const viscosityText = `${value} ${unit}`;
    const outlierLabel = series && getOutlierRunIds(series).includes(run.id) ? t('series.outlier') : null;
    const conditionsText =
      commonLiquidName === null ? format.runTitle(run) : format.temperature(run.params.tempC);
    const resultProps = isLargeText
      ? { value: [viscosityText, outlierLabel].filter(Boolean).join(' · ') }
      : {
          trailing: (
            <Stack gap="xs" align="flex-end">
              <Text variant="bodyStrong">{viscosityText}</Text>
              {outlierLabel && <Badge tone="warning" label={outlierLabel} />}
            </Stack>
          ),
        };
    return (
      <ListRow
        key={run.id}
        title={title}
        subtitle={formatSubtitle(`${conditionsText} · ${format.ball(run.params)}`)}
        isSelected={includedRunIds.includes(run.id)}
        onPress={() => toggleRun(run.id)}
        {...resultProps}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('series.runs')} />
      {commonLiquidName && (
        <Text variant="caption" color="textMuted">
          {commonLiquidName}
        </Text>
      )}
      <PagedListGroup items={runs} renderRow={renderRow} />
    </>
  );
}
