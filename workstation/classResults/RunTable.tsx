import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { ServerRun } from '@/app/services/api/runRequests';
import { MIN_TOUCH_SIZE, spacing } from '@/app/theme/tokens';
import type { LeadingResult } from '@/types/run';
import { getViscosityResult } from '@/utils/analysis/leadingResult';

import { NO_VALUE } from '../components/noValue';
import { RunBadges } from '../components/RunBadges';
import { type Column, Table } from '../components/Table';
import { ToolButton } from '../components/ToolButton';
import { ReviewActions } from '../review/ReviewActions';
import { useWorkstationDispatch } from '../store/hooks';
import { recordingOpened } from '../store/viewSlice';

const VISCOSITY_COLUMN_WIDTH = 132;

function TwoLineCell({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View style={{ maxWidth: '100%' }}>
      <Text numberOfLines={2}>{title}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

/** `leadingResult` is the task's; its column is set in bold. */
export function RunTable({
  runs,
  leadingResult,
}: {
  runs: ServerRun[];
  leadingResult: LeadingResult;
}): ReactElement {
  const { t } = useTranslation(['workstation', 'common']);
  const format = useFormat();
  const dispatch = useWorkstationDispatch();

  function createViscosityColumn(kind: LeadingResult): Column<ServerRun> {
    return {
      title: `${t(`common:results.${kind}`)} (${format.scales.viscosity.unit})`,
      size: { width: VISCOSITY_COLUMN_WIDTH },
      align: 'right',
      renderCell: ({ analysis }) => {
        const result = analysis && getViscosityResult(analysis, kind);
        const parts = result && format.viscosityParts(result.viscosityPaS, result.halfWidthPaS);
        return (
          <Text variant={kind === leadingResult ? 'bodyStrong' : 'body'} align="right">
            {parts ? [parts.value, parts.uncertainty].filter(Boolean).join(' ± ') : NO_VALUE}
          </Text>
        );
      },
    };
  }

  const columns: Column<ServerRun>[] = [
    {
      title: t('results.recordedBy'),
      size: { flex: 2.5 },
      renderCell: (run) => (
        <TwoLineCell
          title={run.ownerName || NO_VALUE}
          caption={[run.displayCode, run.roomName, format.relativeDate(run.startedAt)]
            .filter(Boolean)
            .join(' · ')}
        />
      ),
    },
    {
      title: t('results.conditions'),
      size: { flex: 1.5 },
      renderCell: (run) => <TwoLineCell title={format.runTitle(run)} caption={format.ball(run.params)} />,
    },
    createViscosityColumn('ladenburg'),
    createViscosityColumn('dragCorrected'),
    {
      title: t('results.reynolds'),
      size: { width: 56 },
      align: 'right',
      renderCell: ({ analysis }) => (analysis ? format.significant(analysis.reynolds, 2) : NO_VALUE),
    },
    {
      title: t('results.status'),
      size: { width: 124, paddingLeft: spacing.sm },
      renderCell: (run) => (
        <Stack gap="xs" align="flex-start" style={{ maxWidth: '100%' }}>
          <RunBadges run={run} />
          {run.analysis?.warnings.map((warning) => (
            <Text key={warning} variant="caption" color="warning">
              {t(`common:warnings.${warning}.title`)}
            </Text>
          ))}
        </Stack>
      ),
    },
    {
      title: t('results.actions'),
      size: { width: 3 * MIN_TOUCH_SIZE },
      align: 'right',
      renderCell: (run) => (
        <Stack direction="row" gap="none">
          <ReviewActions isCompact run={run} />
          <ToolButton
            icon="play-circle-outline"
            label={t('results.replayRun', { code: run.displayCode })}
            onPress={() => dispatch(recordingOpened({ kind: 'archive', runId: run.id }))}
          />
        </Stack>
      ),
    },
  ];

  return <Table label={t('results.runs')} columns={columns} rows={runs} getRowKey={({ id }) => id} />;
}
