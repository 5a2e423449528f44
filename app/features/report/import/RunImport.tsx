import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';

import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { type ConditionsForm, useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { SectionHeader } from '@/app/components/SectionHeader';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { usePresets } from '@/app/features/library/hooks';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useAction } from '@/app/store/useAction';
import type { Conditions } from '@/types/parameters';
import type { Run } from '@/types/run';
import type { Table } from '@/utils/formats/readTable';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';

import { FileImport, ImportFailure } from './FileImport';
import { ImportLayout, type ImportSource } from './ImportLayout';
import { importTableRun } from './importThunks';
import { describeDisabledReason, TableReview } from './TableReview';
import { useTableTrack } from './useTableTrack';

interface TableRunImportProps {
  source: ImportSource;
  table: Table;
  form: ConditionsForm;
  onSaved(run: Run): void;
}

/** Turns a position–time table and the set-up that the user enters into a run. */
function TableRunImport({ source, table, form, onSaved }: TableRunImportProps): ReactElement {
  const reportFormat = useReportFormat();
  const { t, format } = reportFormat;
  const { runThunk, isPending } = useAction();
  const presets = usePresets().data ?? [];
  const tableTrack = useTableTrack(table);
  const { outcome } = tableTrack;
  const setup = conditionsSchema.safeParse(useWatch({ control: form.control })).data;

  async function saveRun(conditions: Conditions): Promise<void> {
    if (outcome.status !== 'extracted') return;
    const notes = t('import.note', { name: source.fileName });
    await runThunk(async (dispatch) =>
      onSaved(await dispatch(importTableRun(conditions, outcome.track.points, notes))),
    );
  }

  return (
    <ImportLayout
      source={source}
      fileDetail={t('import.rowCount', { count: table.rows.length })}
      saveLabel={t('import.saveRun')}
      disabledReason={
        describeDisabledReason(reportFormat, outcome) ?? (setup ? undefined : t('import.checkSetup'))
      }
      summary={setup && `${format.runTitle(setup)} · ${format.ball(setup.params)}`}
      isSaving={isPending}
      onSave={form.handleSubmit(saveRun)}
    >
      <TableReview table={table} {...tableTrack} />
      <SectionHeader title={t('import.setup')} />
      <ConditionsFields form={form} presets={presets} />
    </ImportLayout>
  );
}

/** The form lives here, so that choosing another file keeps what the user has typed. */
export function RunImport({
  initialConditions,
}: {
  initialConditions: DefaultValues<Conditions>;
}): ReactElement {
  const { t } = useReportFormat();
  const form = useConditionsForm(initialConditions);
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function openRun(run: Run): void {
    markSaved();
    router.replace(`/runs/${run.id}`);
  }

  return (
    <FileImport
      title={t('import.title')}
      emptyTitle={t('import.emptyTitle')}
      emptyMessage={t('import.emptyMessage')}
      renderTable={(source, table) => (
        <TableRunImport source={source} table={table} form={form} onSaved={openRun} />
      )}
      renderReference={(source) => <ImportFailure {...source} message={t('import.referenceNeedsRun')} />}
    />
  );
}
