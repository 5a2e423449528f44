const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Reads a typed number with a decimal point or comma, full-width forms included; null for other text. */
export function parseDecimal(text: string): number | null {
  const normalisedText = text.normalize('NFKC').trim().replace(/[,。]/, '.').replace('−', '-');
  const value = Number(normalisedText);
  return DECIMAL_PATTERN.test(normalisedText) && Number.isFinite(value) ? value : null;
}
