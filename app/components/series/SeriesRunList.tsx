import type { ReactElement } from 'react';

import { useReportFormat } from '@/app/i18n/useReportFormat';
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

  function renderRow(run: ListedRun): ReactElement {
    const title = [t('runCode', { code: run.displayCode }), run.serverDetails?.ownerName]
      .filter(Boolean)
      .join(' · ');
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
          subtitle={t(`series.leftOut.${run.state === 'rejected' ? 'rejected' : 'noResult'}`)}
        />
      );
    }
    const { value, unit } = format.viscosityParts(result.viscosityPaS, result.halfWidthPaS);
    return (
      <ListRow
        key={run.id}
        title={title}
        subtitle={`${format.runTitle(run)} · ${format.ball(run.params)}`}
        isSelected={includedRunIds.includes(run.id)}
        onPress={() => toggleRun(run.id)}
        trailing={
          <Stack gap="xs" align="flex-end">
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>{`${value} ${unit}`}</Text>
            {series && getOutlierRunIds(series).includes(run.id) && (
              <Badge tone="warning" label={t('series.outlier')} />
            )}
          </Stack>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('series.runs')} />
      <PagedListGroup items={runs} renderRow={renderRow} />
    </>
  );
}
