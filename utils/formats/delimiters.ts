import Papa from 'papaparse';

import { isNumberCell } from './numberCells';

/** In order of precedence. A space stands for any run of white space, as solvers write it. */
const DELIMITERS = ['\t', ';', '|', ',', ' '] as const;

export type Delimiter = (typeof DELIMITERS)[number];

/** A spreadsheet's error value, such as `#DIV/0!`, starts a data row and no comment. */
export const COMMENT_PREFIX = /^\s*(?!#(?:N\/A|DIV\/0!|[A-Z]+[!?]))(?:[#%]|\/\/)+\s*/;

/** One row of trimmed cells for each line; fewer rows when a quotation mark is left open. */
export function splitLines(lines: string[], delimiter: Delimiter): string[][] {
  // OpenFOAM wraps the components of a vector in parentheses.
  if (delimiter === ' ') return lines.map((line) => line.match(/[^\s()"]+/g) ?? []);
  const { data } = Papa.parse<string[]>(`${lines.join('\n')}\n`, { delimiter, newline: '\n' });
  return data.slice(0, lines.length).map((cells) => cells.map((cell) => cell.trim()));
}

export function splitLine(line: string, delimiter: Delimiter): string[] {
  return splitLines([line], delimiter)[0] ?? [];
}

/** The share of a row's filled cells that are numbers; 0 unless there are two. */
function scoreRow(cells: string[]): number {
  const numberCount = cells.filter(isNumberCell).length;
  return numberCount < 2 ? 0 : numberCount / cells.filter((cell) => cell !== '').length;
}

/**
 * The delimiter that turns most of `lines` into numbers; null when none does. Papa Parse's own
 * guess counts cells, which mistakes decimal commas for delimiters.
 */
export function detectDelimiter(lines: string[]): Delimiter | null {
  const scores = DELIMITERS.map((delimiter) =>
    lines.reduce((sum, line) => sum + scoreRow(splitLine(line, delimiter)), 0),
  );
  const bestScore = Math.max(...scores);
  if (bestScore === 0) return null;
  // White space also splits a table of tabs, but loses its empty cells; tabs therefore win a near tie.
  return scores[0] > bestScore / 2 ? '\t' : DELIMITERS[scores.indexOf(bestScore)];
}
