import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RunStateBadge } from '@/app/components/runs/RunStateBadge';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { ServerRun } from '@/app/services/api/runRequests';
import type { LeadingResult } from '@/types/run';
import { getViscosityResult } from '@/utils/analysis/leadingResult';

import { ReviewActions } from './ReviewActions';
import { type Column, Table } from './Table';

const NO_VALUE = '–';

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

  function createViscosityColumn(kind: LeadingResult): Column<ServerRun> {
    return {
      title: t(`common:results.${kind}`),
      weight: 1.7,
      align: 'right',
      renderCell: ({ analysis }) => {
        const result = analysis && getViscosityResult(analysis, kind);
        return (
          <Text variant={kind === leadingResult ? 'bodyStrong' : 'body'} align="right">
            {result ? format.viscosity(result.viscosityPaS, result.halfWidthPaS) : NO_VALUE}
          </Text>
        );
      },
    };
  }

  const columns: Column<ServerRun>[] = [
    {
      title: t('results.recordedBy'),
      weight: 2.1,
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
      weight: 1.5,
      renderCell: (run) => <TwoLineCell title={format.runTitle(run)} caption={format.ball(run.params)} />,
    },
    createViscosityColumn('ladenburg'),
    createViscosityColumn('dragCorrected'),
    {
      title: t('results.reynolds'),
      weight: 0.5,
      align: 'right',
      renderCell: ({ analysis }) => (analysis ? format.significant(analysis.reynolds, 2) : NO_VALUE),
    },
    {
      title: t('results.status'),
      weight: 1.1,
      renderCell: ({ state, analysis }) => (
        <>
          <RunStateBadge state={state} />
          {analysis?.warnings.map((warning) => (
            <Text key={warning} variant="caption" color="warning">
              {t(`common:warnings.${warning}.title`)}
            </Text>
          ))}
        </>
      ),
    },
    {
      title: t('results.actions'),
      weight: 1.5,
      align: 'right',
      renderCell: (run) => <ReviewActions run={run} />,
    },
  ];

  return <Table label={t('results.runs')} columns={columns} rows={runs} getRowKey={({ id }) => id} />;
}
