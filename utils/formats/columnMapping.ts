import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { calculateQuantile } from '@/utils/analysis/statistics';

import { parseLabel } from './columnLabels';
import { findDecimalMark, parseNumberCell } from './numberCells';
import type { Table } from './readTable';
import type { PositionUnit, TimeUnit } from './units';

const SAMPLE_SIZE = 200;
/** A coordinate that moves less than this share of the largest range is not the direction of fall. */
const MIN_RELATIVE_SPREAD = 0.1;

/** Columns are counted from 0. */
export interface ColumnMapping {
  timeColumn: number;
  timeUnit: TimeUnit;
  positionColumn: number;
  positionUnit: PositionUnit;
}

/** Null marks a field that neither the header nor the user has set. */
export type PartialMapping = { [Key in keyof ColumnMapping]: ColumnMapping[Key] | null };

function measureSpread(table: Table, column: number): number {
  const cells = sampleEvenly(table.rows, SAMPLE_SIZE).map((row) => row.cells[column] ?? '');
  const decimalMark = findDecimalMark(cells) ?? (cells.some((cell) => cell.includes(',')) ? ',' : '.');
  const values = cells
    .map((cell) => parseNumberCell(cell, decimalMark))
    .filter((value) => Number.isFinite(value) && value !== 0);
  return values.length === 0 ? 0 : calculateQuantile(values, 0.98) - calculateQuantile(values, 0.02);
}

function findTimeColumn(table: Table): number | null {
  const candidates = table.labels
    .map((label, column) => ({ column, ...parseLabel(label) }))
    .filter(({ isTime }) => isTime);
  const withUnit = candidates.filter(({ timeUnit }) => timeUnit !== null);
  const best = withUnit.length > 0 ? withUnit : candidates;
  return best.length === 1 ? best[0].column : null;
}

function findPositionColumn(table: Table): number | null {
  const candidates = table.labels.flatMap((label, column) => {
    const { positionRank, positionUnit } = parseLabel(label);
    return positionRank === null
      ? []
      : { column, positionRank, positionUnit, spread: measureSpread(table, column) };
  });
  const moving = candidates.filter(({ spread, positionUnit }) =>
    candidates.every((other) =>
      other.positionUnit === positionUnit ? spread >= MIN_RELATIVE_SPREAD * other.spread : spread > 0,
    ),
  );
  const bestRank = Math.min(...moving.map(({ positionRank }) => positionRank));
  const best = candidates.filter(({ positionRank, spread }) => positionRank === bestRank && spread > 0);
  return best.length === 1 ? best[0].column : null;
}

/** Completes the user's `overrides` from the header. Whatever the header does not state stays null. */
export function resolveMapping(table: Table, overrides: Partial<ColumnMapping> = {}): PartialMapping {
  const timeColumn = overrides.timeColumn ?? findTimeColumn(table);
  const positionColumn = overrides.positionColumn ?? findPositionColumn(table);
  const getLabel = (column: number | null): string => (column === null ? '' : (table.labels[column] ?? ''));
  return {
    timeColumn,
    timeUnit: overrides.timeUnit ?? parseLabel(getLabel(timeColumn)).timeUnit,
    positionColumn: positionColumn === timeColumn ? null : positionColumn,
    positionUnit: overrides.positionUnit ?? parseLabel(getLabel(positionColumn)).positionUnit,
  };
}

export function isMappingComplete(mapping: PartialMapping): mapping is ColumnMapping {
  return Object.values(mapping).every((value) => value !== null);
}
