import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { ContributionBars } from '@/app/components/ContributionBars';
import { Divider } from '@/app/components/Divider';
import { Headline } from '@/app/components/Headline';
import { LabelledValues } from '@/app/components/LabelledValues';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useRunPermissions } from '@/app/features/library/hooks';
import { updateRun } from '@/app/features/library/runThunks';
import { saveRunUpdate } from '@/app/features/runs/saveRunUpdate';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';
import type { InstrumentUncertainties } from '@/types/analysis';
import type { AnalysedRun } from '@/types/series';
import { instrumentUncertaintiesSchema } from '@/utils/analysis/instrumentUncertainties';
import { getRunTimeline } from '@/utils/analysis/runTimeline';
import { applyInstrumentUncertainties } from '@/utils/analysis/runUpdates';

import { AnalysedRunLoader, type LoadedAnalysedRun } from '../AnalysedRunLoader';
import { ExportButton } from '../export/ExportButton';
import { describeBudget } from './describeBudget';
import { describeTableCheck } from './describeTableCheck';
import { describeRunHeadline, describeWorking } from './describeWorking';
import { InstrumentFields, InstrumentValues } from './InstrumentFields';
import { TableCheckCard } from './TableCheckCard';
import { WorkingSteps } from './WorkingSteps';

const LEADING_RESULTS = ['ladenburg', 'dragCorrected'] as const;

export function WorkingScreen(): ReactElement {
  const { t } = useReportFormat();
  return (
    <AnalysedRunLoader title={t('working.title')}>
      {(loadedRun) => <Working {...loadedRun} />}
    </AnalysedRunLoader>
  );
}

function LeadingResultChoice({ run }: { run: AnalysedRun }): ReactElement {
  const { t } = useReportFormat();
  const { runThunk } = useAction();
  return (
    <>
      <SegmentedControl
        label={t('working.leading')}
        options={LEADING_RESULTS.map((value) => ({ value, label: t(`working.${value}`) }))}
        value={run.leadingResult}
        onChange={(leadingResult) => void runThunk(updateRun({ runId: run.id, changes: { leadingResult } }))}
      />
      <Text variant="caption" color="textMuted">
        {t('working.leadingHint')}
      </Text>
    </>
  );
}

function BudgetCard({ run }: { run: AnalysedRun }): ReactElement {
  const reportFormat = useReportFormat();
  const { terms, totals, note } = describeBudget(reportFormat, run);
  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {reportFormat.t('budget.intro')}
      </Text>
      <ContributionBars items={terms} />
      <Divider />
      <LabelledValues items={totals} />
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Card>
  );
}

function Working({ run, track, attachments }: LoadedAnalysedRun): ReactElement {
  const reportFormat = useReportFormat();
  const { t, format } = reportFormat;
  const { canEdit } = useRunPermissions(run);
  const isOwner = useAppSelector(selectUserId) === run.ownerId;
  const { runThunk, isPending } = useAction();
  const { control, handleSubmit, reset, formState } = useForm<InstrumentUncertainties>({
    resolver: zodResolver(instrumentUncertaintiesSchema),
    defaultValues: run.instrumentUncertainties,
    mode: 'onChange',
  });
  const hasChanges = canEdit && formState.isDirty;
  useDiscardGuard(hasChanges);
  const tableCheck = describeTableCheck(reportFormat, run);

  async function saveUncertainties(uncertainties: InstrumentUncertainties): Promise<void> {
    if (
      await runThunk(
        saveRunUpdate(applyInstrumentUncertainties(run, track, attachments.views, uncertainties)),
      )
    ) {
      reset(uncertainties);
      showToast('success', t('instruments.saved'));
    }
  }

  return (
    <Screen
      title={t('working.title')}
      subtitle={`${t('runCode', { code: run.displayCode })} · ${format.runTitle(run)}`}
      headerActions={<ExportButton runs={[run]} />}
      footer={
        hasChanges && (
          <Button
            label={t('instruments.save')}
            isLoading={isPending}
            onPress={handleSubmit(saveUncertainties)}
          />
        )
      }
    >
      <Card>
        <Headline {...describeRunHeadline(reportFormat, run)} />
        <Text variant="caption" color="textMuted">
          {t('working.confidence')}
        </Text>
        {isOwner && run.analysis.dragCorrectedViscosityPaS !== null && <LeadingResultChoice run={run} />}
      </Card>
      <SectionHeader title={t('working.heading')} />
      <WorkingSteps steps={describeWorking(reportFormat, run, getRunTimeline(run, track).originMs)} />
      {tableCheck && (
        <>
          <SectionHeader title={t('tableCheck.heading')} />
          <TableCheckCard {...tableCheck} />
        </>
      )}
      <SectionHeader title={t('budget.heading')} />
      <BudgetCard run={run} />
      <SectionHeader title={t('instruments.heading')} />
      <Card>
        <Text variant="caption" color="textMuted">
          {canEdit ? t('instruments.intro') : t(isOwner ? 'instruments.frozen' : 'instruments.notOwner')}
        </Text>
        {canEdit ? (
          <InstrumentFields control={control} />
        ) : (
          <InstrumentValues uncertainties={run.instrumentUncertainties} />
        )}
      </Card>
    </Screen>
  );
}
