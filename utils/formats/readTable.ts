import { sampleEvenly } from '@/utils/analysis/sampleEvenly';

import { COMMENT_PREFIX, type Delimiter, detectDelimiter, splitLine, splitLines } from './delimiters';
import { ImportError } from './importError';
import { isMissingCell, isNumberCell } from './numberCells';
import { findLabels, trimTrailingEmptyCells } from './tableHeader';
import { splitTextLines } from './textLines';

const SAMPLE_SIZE = 60;
const BATCH_LINE_COUNT = 2000;
/** This many data lines in a row end the title and the header. */
const CONFIRMING_LINE_COUNT = 3;
const MAX_PREAMBLE_LINE_COUNT = 1000;

export interface TableRow {
  /** In the file, counted from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  /** One for each column; empty where the file names none. */
  labels: string[];
  rows: TableRow[];
}

interface Layout {
  delimiter: Delimiter;
  columnCount: number;
  numericColumns: number[];
}

function isBlank(line: string): boolean {
  return !/[^\s,;|"]/.test(line);
}

function isContent(line: string): boolean {
  return !isBlank(line) && !COMMENT_PREFIX.test(line);
}

function detectLayout(lines: string[]): Layout {
  const sample = sampleEvenly(
    lines.filter((line) => /\d/.test(line) && isContent(line)),
    SAMPLE_SIZE,
  );
  const delimiter = detectDelimiter(sample);
  if (delimiter === null) throw new ImportError('noData');
  const rows = sample
    .map((line) => trimTrailingEmptyCells(splitLine(line, delimiter)))
    .filter((cells) => cells.filter(isNumberCell).length >= 2);
  const columnCount = rows.map((cells) => cells.length).sort((first, second) => first - second)[
    rows.length >> 1
  ];
  const numericColumns = Array.from({ length: columnCount }, (_, column) => column).filter(
    (column) => 2 * rows.filter((cells) => isNumberCell(cells[column] ?? '')).length >= rows.length,
  );
  return { delimiter, columnCount, numericColumns };
}

function isDataLine(line: string, { delimiter, numericColumns }: Layout): boolean {
  if (!isContent(line)) return false;
  const row = splitLine(line, delimiter);
  const cells = numericColumns.map((column) => row[column] ?? '');
  return cells.some(isNumberCell) && cells.every((cell) => isNumberCell(cell) || isMissingCell(cell));
}

function isTextLine(line: string, { delimiter, numericColumns }: Layout): boolean {
  const row = splitLine(line, delimiter);
  return !isBlank(line) && !numericColumns.some((column) => isNumberCell(row[column] ?? ''));
}

/** The first data line after the last line of text that precedes the data proper. */
function findDataStart(lines: string[], layout: Layout): number {
  let start = -1;
  let consecutiveCount = 0;
  for (
    let index = 0;
    index < Math.min(lines.length, MAX_PREAMBLE_LINE_COUNT) && consecutiveCount < CONFIRMING_LINE_COUNT;
    index++
  ) {
    if (isDataLine(lines[index], layout)) {
      if (consecutiveCount === 0) start = index;
      consecutiveCount++;
    } else if (isTextLine(lines[index], layout)) {
      consecutiveCount = 0;
    }
  }
  if (start < 0) throw new ImportError('noData');
  return includeMalformedRows(lines, start, layout);
}

/** Moves `start` up to the header, so that a malformed first row is reported and not taken for a title. */
function includeMalformedRows(lines: string[], start: number, layout: Layout): number {
  const isFullRow = (line: string): boolean =>
    isContent(line) &&
    trimTrailingEmptyCells(splitLine(line, layout.delimiter)).length === layout.columnCount;
  const headerIndex = lines
    .slice(0, start)
    .findLastIndex((line) => !isFullRow(line) || isTextLine(line, layout));
  const hasHeader = headerIndex >= 0 && isFullRow(lines[headerIndex]);
  return hasHeader ? headerIndex + 1 : start;
}

function readBatch(lines: string[], firstLine: number, delimiter: Delimiter): TableRow[] {
  const rows = splitLines(
    lines.map((line) => (isContent(line) ? line : '')),
    delimiter,
  );
  if (rows.length < lines.length) {
    throw new ImportError('unclosedQuote', {
      line: firstLine + lines.findIndex((line) => line.split('"').length % 2 === 0),
    });
  }
  return rows
    .map((cells, index) => ({ line: firstLine + index, cells }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Splits delimited text into labels and rows. It yields its progress, from 0 to 1, between batches of lines. */
export function* readTableInSteps(text: string): Generator<number, Table> {
  if (text.trim() === '') throw new ImportError('emptyFile');
  if (text.includes('\0')) throw new ImportError('notText');
  const lines = splitTextLines(text);
  const layout = detectLayout(lines);
  const dataStart = findDataStart(lines, layout);
  const preamble = lines.slice(0, dataStart).filter((line) => !isBlank(line));
  const labels = findLabels(preamble, layout.delimiter, layout.columnCount);

  const rows: TableRow[] = [];
  for (let start = dataStart; start < lines.length; start += BATCH_LINE_COUNT) {
    yield start / lines.length;
    rows.push(...readBatch(lines.slice(start, start + BATCH_LINE_COUNT), start + 1, layout.delimiter));
  }
  if (labels !== null && layout.delimiter === ',') {
    // An unquoted decimal comma splits a number in two and shifts the cells after it.
    const overflowingRow = rows.find(({ cells }) => /^\d+$/.test(cells[labels.length] ?? ''));
    if (overflowingRow) throw new ImportError('extraCells', { line: overflowingRow.line });
  }
  const columnCount = Math.max(layout.columnCount, labels?.length ?? 0);
  return { labels: Array.from({ length: columnCount }, (_, column) => labels?.[column] ?? ''), rows };
}

export function readTable(text: string): Table {
  const steps = readTableInSteps(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
