import type { TrackPoint } from '@/types/run';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';

import type { ColumnMapping } from './columnMapping';
import { ImportError } from './importError';
import {
  type DecimalMark,
  findDecimalMark,
  isAmbiguousCell,
  isMissingCell,
  isNumberCell,
  parseNumberCell,
} from './numberCells';
import type { Table, TableRow } from './readTable';
import { METRES_PER_POSITION_UNIT, MILLISECONDS_PER_TIME_UNIT } from './units';
import { type Reading, removeSentinelZeros } from './sentinelZeros';

/** A longer table is downsampled evenly; more points add nothing to the fit but time and storage. */
export const MAX_IMPORTED_POINT_COUNT = 6000;

const MAX_QUOTED_LENGTH = 40;

export interface TableTrack {
  /** Time counts from the first point. z is the height, or the distance still to fall for a table of depths. */
  points: TrackPoint[];
  /** Rows that mean "ball not seen": blank, NaN, or a zero that breaks the track. */
  missingRowCount: number;
  /** Rows that repeat the time of the row before. */
  repeatedRowCount: number;
  /** Rows with a position, before downsampling. */
  usedRowCount: number;
}

interface RowReading extends Reading {
  row: TableRow;
}

function getCell(row: TableRow, column: number): string {
  return row.cells[column] ?? '';
}

/** A column whose cells determine no decimal mark follows the other one, provided that it uses the same mark. */
function chooseDecimalMark(rows: TableRow[], column: number, otherColumn: number): DecimalMark {
  const ownMark = findDecimalMark(rows.map((row) => getCell(row, column)));
  if (ownMark !== null) return ownMark;
  const otherMark = findDecimalMark(rows.map((row) => getCell(row, otherColumn)));
  // Beside 992, a 1,008 can only be a thousand when the file's decimal mark is the point.
  if (otherMark !== null && rows.some((row) => /^\d{3}$/.test(getCell(row, column)))) return otherMark;
  const mark = otherMark ?? '.';
  const ambiguousRow = rows.find(
    (row) => isAmbiguousCell(getCell(row, column)) && !getCell(row, column).includes(mark),
  );
  if (ambiguousRow)
    throw new ImportError('ambiguousNumber', {
      line: ambiguousRow.line,
      value: getCell(ambiguousRow, column),
    });
  return mark;
}

/** NaN for a missing value. */
function readNumber(row: TableRow, column: number, decimalMark: DecimalMark): number {
  const cell = getCell(row, column);
  const value = parseNumberCell(cell, decimalMark);
  if (Number.isNaN(value) && !isMissingCell(cell)) {
    throw new ImportError('notANumber', { line: row.line, value: cell.slice(0, MAX_QUOTED_LENGTH) });
  }
  return value;
}

/** Without the notes or totals under the last time, and without a header that is repeated on each page. */
function selectDataRows({ rows, labels }: Table, timeColumn: number): TableRow[] {
  const lastIndex = rows.findLastIndex((row) => isNumberCell(getCell(row, timeColumn)));
  const isHeader = (row: TableRow): boolean =>
    labels[timeColumn] !== '' && getCell(row, timeColumn) === labels[timeColumn];
  return rows.slice(0, lastIndex < 0 ? rows.length : lastIndex + 1).filter((row) => !isHeader(row));
}

/** Accepts a table that is sorted from the latest time down, and keeps the first row of a repeated time. */
function orderByTime(readings: RowReading[], timeColumn: number): RowReading[] {
  const isDescending = readings.every(
    (reading, index) => index === 0 || reading.time <= readings[index - 1].time,
  );
  const ordered = isDescending ? [...readings].reverse() : readings;
  return ordered.filter(({ time, row }, index) => {
    const previousTime = index === 0 ? -Infinity : ordered[index - 1].time;
    if (time < previousTime)
      throw new ImportError('timeNotIncreasing', { line: row.line, value: getCell(row, timeColumn) });
    return time > previousTime;
  });
}

/** Whether the positions are depths. A vote over long steps is not swayed by noise, rest or false detections. */
function isIncreasing(readings: Reading[]): boolean {
  const lag = Math.ceil(readings.length / 10);
  return (
    readings
      .slice(lag)
      .reduce((sum, reading, index) => sum + Math.sign(reading.position - readings[index].position), 0) > 0
  );
}

/** The fall that two columns of a table describe. Throws an `ImportError` that names the line at fault. */
export function extractTrack(
  table: Table,
  { timeColumn, timeUnit, positionColumn, positionUnit }: ColumnMapping,
): TableTrack {
  const rows = selectDataRows(table, timeColumn);
  const timeMark = chooseDecimalMark(rows, timeColumn, positionColumn);
  const positionMark = chooseDecimalMark(rows, positionColumn, timeColumn);
  const filled = rows
    .map((row) => ({
      row,
      time: readNumber(row, timeColumn, timeMark),
      position: readNumber(row, positionColumn, positionMark),
    }))
    .filter(({ time, position }) => !Number.isNaN(time) && !Number.isNaN(position));
  if (filled.length === 0) throw new ImportError('noPositions');

  const ordered = orderByTime(filled, timeColumn);
  const valid = removeSentinelZeros(ordered);
  const readings = sampleEvenly(valid, MAX_IMPORTED_POINT_COUNT);
  const maxDepth = isIncreasing(readings) ? Math.max(...readings.map(({ position }) => position)) : null;
  return {
    points: readings.map(({ time, position }) => ({
      tMs: (time - readings[0].time) * MILLISECONDS_PER_TIME_UNIT[timeUnit],
      x: 0,
      y: 0,
      z: (maxDepth === null ? position : maxDepth - position) * METRES_PER_POSITION_UNIT[positionUnit],
      confidence: 1,
    })),
    missingRowCount: rows.length - filled.length + ordered.length - valid.length,
    repeatedRowCount: filled.length - ordered.length,
    usedRowCount: valid.length,
  };
}
