export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

const MESSAGES = {
  fileTooLarge: () => `The file is larger than ${MAX_IMPORT_BYTES} bytes.`,
  emptyFile: () => 'The file is empty.',
  notText: () => 'The file is not UTF-8 text. Save it as CSV (UTF-8).',
  noData: () =>
    'The file has no rows with numbers in at least two columns. Units belong in the header, not in the cells.',
  unclosedQuote: ({ line }) => `Line ${line} has a quotation mark that is not closed.`,
  extraCells: ({ line }) =>
    `Line ${line} has more cells than the header. Check for a delimiter inside a number.`,
  notANumber: ({ line, value }) => `Line ${line}: "${value}" is not a number.`,
  ambiguousNumber: ({ line, value }) =>
    `Line ${line}: "${value}" may have a decimal mark or a thousands separator. Remove thousands separators.`,
  timeNotIncreasing: ({ line, value }) =>
    `Line ${line}: time ${value} is not later than the time before it. Keep one fall per file.`,
  noPositions: () => 'No row has both a time and a position in the chosen columns.',
  invalidJson: () =>
    'The file is not valid JSON. It may be truncated, or contain a comment, NaN or a trailing comma.',
  invalidField: ({ value }) => `The field "${value}" is missing or invalid.`,
  newerVersion: ({ value }) => `The file has format version ${value}, which is newer than this app reads.`,
} satisfies Record<string, (details: ImportErrorDetails) => string>;

export type ImportErrorCode = keyof typeof MESSAGES;

export interface ImportErrorDetails {
  /** Counted from 1. */
  line?: number;
  value?: string;
}

/** A defect in a file that the user chose. Screens translate `code` with `details`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
  ) {
    super(MESSAGES[code](details));
    this.name = 'ImportError';
  }
}

export function checkImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
}
