import { parseLabel } from './columnLabels';
import { COMMENT_PREFIX, type Delimiter, splitLine } from './delimiters';
import { isKnownUnit } from './units';

const VECTOR_COMPONENTS = ['x', 'y', 'z'];
/** A word with the unit that follows it: `Time (s)`, `z [mm]`, `h / cm`. */
const WORD_WITH_UNIT = /[^\s([]+(?:\s*[([][^)\]]*[)\]]|\s+\/\s*\S+)?|[([][^)\]]*[)\]]/g;

export function trimTrailingEmptyCells(cells: string[]): string[] {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
}

/** Labels may contain spaces, so each way of separating them is tried against `columnCount`. */
function splitSpacedLabels(text: string, columnCount: number): string[] {
  const quoted = [...text.matchAll(/"([^"]*)"/g)].map((match) => match[1]);
  const words = text.match(WORD_WITH_UNIT) ?? [];
  return [quoted, text.split(/\s{2,}|\t/), words].find((labels) => labels.length === columnCount) ?? words;
}

function splitLabels(line: string, delimiter: Delimiter, columnCount: number): string[] {
  // A lone # in front of a delimiter names a column of row numbers.
  const text =
    delimiter !== ' ' && line.startsWith(`#${delimiter}`) ? line : line.replace(COMMENT_PREFIX, '');
  return delimiter === ' '
    ? splitSpacedLabels(text.trim(), columnCount)
    : trimTrailingEmptyCells(splitLine(text, delimiter));
}

/** OpenFOAM names each probe once, also for a vector, and may put "Time" on a line of its own. */
function readProbeLabels(lines: string[], columnCount: number): string[] | null {
  const rows = lines.map((line) => line.replace(COMMENT_PREFIX, '').trim().split(/\s+/));
  const lastRow = rows.at(-1);
  if (lastRow?.[0] !== 'Time' || !rows.some((row) => row[0] === 'Probe')) return null;
  const probes = (lastRow.length > 1 ? lastRow : rows[rows.length - 2])
    .slice(1)
    .map((probe) => `Probe ${probe}`);
  const isVector = columnCount - 1 === probes.length * VECTOR_COMPONENTS.length;
  return [
    'Time (s)',
    ...probes.flatMap((probe) => (isVector ? VECTOR_COMPONENTS.map((axis) => `${probe} ${axis}`) : probe)),
  ];
}

function stripBrackets(cell: string): string {
  return cell.replace(/^[([]|[)\]]$/g, '');
}

/** A row such as `s, mm` under the names. */
function isUnitRow(cells: string[]): boolean {
  return cells.filter((cell) => isKnownUnit(stripBrackets(cell))).length >= 2;
}

/** The column labels among the non-blank `lines` above the data; null when the table has no header. */
export function findLabels(lines: string[], delimiter: Delimiter, columnCount: number): string[] | null {
  const probeLabels = readProbeLabels(lines, columnCount);
  if (probeLabels !== null) return probeLabels;

  const rows = lines.map((line) => splitLabels(line, delimiter, columnCount));
  const unitRowIndex = rows.findLastIndex(isUnitRow);
  if (unitRowIndex > 0) {
    const units = rows[unitRowIndex].map(stripBrackets);
    return rows[unitRowIndex - 1].map((name, column) =>
      units[column] ? `${name} (${units[column]})` : name,
    );
  }
  const fullRows = rows.filter((labels) => labels.length === columnCount);
  const hasTimeLabel = (labels: string[]): boolean =>
    labels.length >= 2 && labels.some((label) => parseLabel(label).isTime);
  // A short header cannot be aligned with columns that only white space separates.
  const partialRow = delimiter === ' ' ? undefined : rows.findLast(hasTimeLabel);
  return fullRows.findLast(hasTimeLabel) ?? partialRow ?? fullRows.at(-1) ?? null;
}
