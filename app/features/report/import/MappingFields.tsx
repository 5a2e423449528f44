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

/** A unit applies to one column only, so choosing another column clears it. */
const DEPENDENT_OVERRIDES: Partial<Record<keyof ColumnMapping, Partial<ColumnMapping>>> = {
  timeColumn: { timeUnit: undefined },
  positionColumn: { positionUnit: undefined },
};

/** The columns and units, filled in where the header states them. */
export function MappingFields({
  table,
  mapping,
  addOverrides,
}: { table: Table } & Omit<TableTrackState, 'outcome'>): ReactElement {
  const reportFormat = useReportFormat();
  const { t } = reportFormat;
  const columns = table.labels.map((_, column) => ({
    fieldValue: column,
    label: getColumnName(reportFormat, table, column),
  }));
  const choices: Record<keyof ColumnMapping, { fieldValue: string | number; label: string }[]> = {
    timeColumn: columns,
    timeUnit: TIME_UNITS.map((unit) => ({ fieldValue: unit, label: unit })),
    positionColumn: columns.filter(({ fieldValue }) => fieldValue !== mapping.timeColumn),
    positionUnit: POSITION_UNITS.map((unit) => ({ fieldValue: unit, label: unit })),
  };
  const unsetFields = FIELDS.filter((field) => mapping[field] === null);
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
              ...choices[field].map(({ fieldValue, label }) => ({ value: String(fieldValue), label })),
            ]}
            onChange={(value) =>
              addOverrides({
                ...DEPENDENT_OVERRIDES[field],
                [field]: choices[field].find(({ fieldValue }) => String(fieldValue) === value)?.fieldValue,
              })
            }
          />
        ))}
      </ListGroup>
      {unsetFields.length > 0 && (
        <Banner
          title={t('import.askTitle')}
          message={t('import.ask', {
            fields: unsetFields.map((field) => t(`import.${field}`).toLowerCase()).join(t('listSeparator')),
          })}
        />
      )}
    </>
  );
}
