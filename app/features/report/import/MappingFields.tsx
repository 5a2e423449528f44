import type { ReactElement } from 'react';

import { Banner } from '@/app/components/Banner';
import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { ColumnMapping } from '@/utils/formats/columnMapping';
import type { Table } from '@/utils/formats/readTable';
import { POSITION_UNITS, TIME_UNITS } from '@/utils/formats/units';

import { getColumnName } from './TablePreview';
import type { TableTrackState } from './useTableTrack';

const FIELDS = ['timeColumn', 'timeUnit', 'positionColumn', 'positionUnit'] as const;

/** A unit answers for one column only, so choosing another column asks for it again. */
const DEPENDENT_ANSWERS: Partial<Record<keyof ColumnMapping, Partial<ColumnMapping>>> = {
  timeColumn: { timeUnit: undefined },
  positionColumn: { positionUnit: undefined },
};

/** The columns and units, filled in where the header states them. */
export function MappingFields({
  table,
  mapping,
  addAnswers,
}: { table: Table } & Omit<TableTrackState, 'outcome'>): ReactElement {
  const reportFormat = useReportFormat();
  const { t } = reportFormat;
  const columns = table.labels.map((_, column) => ({
    answer: column,
    label: getColumnName(reportFormat, table, column),
  }));
  const choices: Record<keyof ColumnMapping, { answer: string | number; label: string }[]> = {
    timeColumn: columns,
    timeUnit: TIME_UNITS.map((unit) => ({ answer: unit, label: unit })),
    positionColumn: columns.filter(({ answer }) => answer !== mapping.timeColumn),
    positionUnit: POSITION_UNITS.map((unit) => ({ answer: unit, label: unit })),
  };
  const openFields = FIELDS.filter((field) => mapping[field] === null);
  return (
    <>
      <ListGroup>
        {FIELDS.map((field) => (
          <SelectRow
            key={field}
            label={t(`import.${field}`)}
            value={String(mapping[field] ?? '')}
            options={[
              ...(mapping[field] === null ? [{ value: '', label: t('import.unanswered') }] : []),
              ...choices[field].map(({ answer, label }) => ({ value: String(answer), label })),
            ]}
            onChange={(value) =>
              addAnswers({
                ...DEPENDENT_ANSWERS[field],
                [field]: choices[field].find(({ answer }) => String(answer) === value)?.answer,
              })
            }
          />
        ))}
      </ListGroup>
      {openFields.length > 0 && (
        <Banner
          title={t('import.askTitle')}
          message={t('import.ask', {
            fields: openFields.map((field) => t(`import.${field}`).toLowerCase()).join(', '),
          })}
        />
      )}
    </>
  );
}
