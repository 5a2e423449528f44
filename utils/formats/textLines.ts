/** A whole cell in quotation marks, with the delimiter before it. */
const QUOTED_CELL = /(?:^|[,;\t|])"[^"]*(?:""[^"]*)*"(?=[,;\t|]|$)/gm;
/** Marks a line break inside a cell. `text` has no NUL of its own. */
const CELL_BREAK = '\0';

/**
 * One entry for each line of `text`. A row whose quoted cells span lines is joined with spaces on its
 * first line, and empty lines follow it, so that line numbers stay those of the file.
 */
export function splitTextLines(text: string): string[] {
  return text
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(QUOTED_CELL, (cell) => cell.replaceAll('\n', CELL_BREAK))
    .split('\n')
    .flatMap((row) => {
      if (!row.includes(CELL_BREAK)) return row;
      const parts = row.split(CELL_BREAK);
      return [parts.join(' '), ...parts.slice(1).fill('')];
    });
}
