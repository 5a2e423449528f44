export type DecimalMark = '.' | ',';

const PLAIN_NUMBER = /^[-+−]?(?:\d+[.,]?\d*|[.,]\d+)(?:[ed][-+−]?\d+)?$/i;
/** Thousands are grouped by the mark that is not the decimal one, a space or an apostrophe. */
const GROUPED_NUMBER: Record<DecimalMark, RegExp> = {
  '.': /^[-+−]?[1-9]\d{0,2}(?:[,'’\u00a0\u202f ]\d{3})+(?:\.\d*)?$/,
  ',': /^[-+−]?[1-9]\d{0,2}(?:[.'’\u00a0\u202f ]\d{3})+(?:,\d*)?$/,
};
/** Such as 1,234: either a fraction or a thousand. */
const AMBIGUOUS_NUMBER = /^[-+−]?[1-9]\d{0,2}[.,]\d{3}$/;
const MISSING_VALUE = /^(?:|[-+]?nan|n\/?a|#n\/a|null|none|-+|–|—|\?)$/i;

export function isNumberCell(cell: string): boolean {
  return PLAIN_NUMBER.test(cell) || GROUPED_NUMBER['.'].test(cell) || GROUPED_NUMBER[','].test(cell);
}

export function isMissingCell(cell: string): boolean {
  return MISSING_VALUE.test(cell);
}

export function isAmbiguousCell(cell: string): boolean {
  return AMBIGUOUS_NUMBER.test(cell);
}

/** The decimal mark of the first cell that determines one; null when none does. */
export function findDecimalMark(cells: string[]): DecimalMark | null {
  const unambiguousCell = cells.find(
    (cell) => /^[^.,]*[.,][^.,]*$|\..*,|,.*\./.test(cell) && !isAmbiguousCell(cell) && isNumberCell(cell),
  );
  if (unambiguousCell === undefined) return null;
  return unambiguousCell.lastIndexOf(',') > unambiguousCell.lastIndexOf('.') ? ',' : '.';
}

/** NaN for a cell that is no finite number. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark): number {
  const digits = GROUPED_NUMBER[decimalMark].test(cell)
    ? cell.replace(decimalMark === '.' ? /[^-−\d.]/g : /[^-−\d,]/g, '')
    : cell;
  if (!PLAIN_NUMBER.test(digits)) return NaN;
  const value = Number(digits.replace(',', '.').replace(/−/g, '-').replace(/d/i, 'e'));
  return Number.isFinite(value) ? value : NaN;
}
