import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/app/components/Card';
import { useConditionsErrorText } from '@/app/components/conditions/ConditionField';
import { FormNumberField } from '@/app/components/FormFields';
import { LabelledValues } from '@/app/components/LabelledValues';
import { navigateBack } from '@/app/components/ScreenHeader';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useAction } from '@/app/store/useAction';
import type { Run } from '@/types/run';
import { completeReference, type PartialReference } from '@/utils/analysis/references';
import type { Table } from '@/utils/formats/readTable';
import { liquidSchema } from '@/utils/physics/conditionsSchema';

import { ImportLayout, type ImportSource } from './ImportLayout';
import { importReference } from './importThunks';
import { describeDisabledReason, TableReview } from './TableReview';
import { useTableTrack } from './useTableTrack';

const statedViscositySchema = liquidSchema.pick({ viscosityPaS: true });

interface ReferenceImportProps extends PropsWithChildren {
  source: ImportSource;
  run: Run;
  /** Null until the file gives a trajectory. */
  partialReference: PartialReference | null;
  fileDetail?: string;
  disabledReason?: string;
}

/** Shows the values that a file gives as a reference for `run`, and attaches them. */
export function ReferenceImport({
  source,
  run,
  partialReference,
  fileDetail,
  disabledReason,
  children,
}: ReferenceImportProps): ReactElement {
  const { t, format } = useReportFormat();
  const getErrorText = useConditionsErrorText();
  const { runThunk, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(statedViscositySchema),
    defaultValues: { viscosityPaS: null },
    mode: 'onChange',
  });
  const enteredPaS = statedViscositySchema.safeParse(useWatch({ control })).data?.viscosityPaS;
  const reference = useMemo(
    () =>
      partialReference &&
      completeReference(
        { ...partialReference, viscosityPaS: enteredPaS ?? partialReference.viscosityPaS },
        run,
      ),
    [partialReference, enteredPaS, run],
  );

  async function saveReference(): Promise<void> {
    if (reference && (await runThunk(importReference(run.id, source.fileName, reference)))) navigateBack();
  }

  return (
    <ImportLayout
      source={source}
      fileDetail={fileDetail}
      saveLabel={t('import.saveReference')}
      disabledReason={disabledReason ?? (reference ? undefined : t('import.noSteadyFall'))}
      isSaving={isPending}
      onSave={handleSubmit(saveReference)}
    >
      {children}
      {reference && (
        <Card>
          <LabelledValues
            items={[
              { label: t('reference.rows.speed'), value: format.speed(reference.vTerminal) },
              { label: t('reference.rows.viscosity'), value: format.viscosity(reference.viscosityPaS) },
              { label: t('reference.rows.reynolds'), value: format.significant(reference.reynolds, 3) },
            ]}
          />
          {partialReference?.viscosityPaS === undefined && (
            <FormNumberField
              control={control}
              name="viscosityPaS"
              label={t('import.statedViscosity')}
              {...format.scales.viscosity}
              hint={t('import.statedViscosityHint')}
              translateError={getErrorText}
            />
          )}
        </Card>
      )}
    </ImportLayout>
  );
}

export function TableReferenceImport({
  source,
  run,
  table,
}: {
  source: ImportSource;
  run: Run;
  table: Table;
}): ReactElement {
  const reportFormat = useReportFormat();
  const tableTrack = useTableTrack(table);
  const { outcome } = tableTrack;
  const partialReference =
    outcome.status === 'extracted' && outcome.fit
      ? { vTerminal: outcome.fit.vTerminal, trajectory: outcome.track.points }
      : null;
  return (
    <ReferenceImport
      source={source}
      run={run}
      partialReference={partialReference}
      fileDetail={reportFormat.t('import.rowCount', { count: table.rows.length })}
      disabledReason={describeDisabledReason(reportFormat, outcome)}
    >
      <TableReview table={table} {...tableTrack} />
    </ReferenceImport>
  );
}
