import type { UnitScale } from './scales';

export interface QuantityParts {
  value: string;
  uncertainty: string | null;
  unit: string;
}

const MAX_DECIMAL_COUNT = 12;

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so each one is kept. */
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string, minDecimalCount: number, maxDecimalCount: number): Intl.NumberFormat {
  const key = `${locale} ${minDecimalCount} ${maxDecimalCount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: maxDecimalCount,
      // A group separator would read as a decimal comma.
      useGrouping: false,
    });
  formatters.set(key, formatter);
  return formatter;
}

/**
 * Replaces the extensions of `languageTag`. Android appends the user's regional preferences as a `-u-`
 * extension, and `Intl` throws for a tag that has two.
 */
export function getLatinDigitLocale(languageTag: string): string {
  return `${languageTag.replace(/-\w-.*/, '')}-u-nu-latn`;
}

/** Decimals that show `digitCount` significant digits; negative when they end left of the units. */
export function getDecimalCount(value: number, digitCount: number): number {
  const exponent = Number(value.toExponential(digitCount - 1).split('e')[1] ?? 0);
  return Math.min(digitCount - 1 - exponent, MAX_DECIMAL_COUNT);
}

/** A negative `decimalCount` rounds to tens, hundreds and so on. */
export function formatFixed(value: number, decimalCount: number, locale: string): string {
  const step = 10 ** -decimalCount;
  // Adding 0 turns -0 into 0.
  const roundedValue = Math.round(value / step) * step + 0;
  const fractionDigitCount = Math.max(decimalCount, 0);
  return getFormatter(locale, fractionDigitCount, fractionDigitCount).format(roundedValue).replace('-', '−');
}

/** Without trailing zeros, for values that the user typed. */
export function formatTrimmed(value: number, maxDecimalCount: number, locale: string): string {
  return getFormatter(locale, 0, maxDecimalCount).format(value).replace('-', '−');
}

export function formatSignificant(value: number, digitCount: number, locale: string): string {
  return formatFixed(value, getDecimalCount(value, digitCount), locale);
}

/** Rounds the uncertainty to two significant digits, and the value to the same decimal. */
export function formatQuantity(
  quantity: { value: number; uncertainty: number | null; defaultDigitCount: number },
  { unit, factor }: UnitScale,
  locale: string,
): QuantityParts {
  const value = quantity.value * factor;
  if (!quantity.uncertainty) {
    return { value: formatSignificant(value, quantity.defaultDigitCount, locale), uncertainty: null, unit };
  }
  const uncertainty = quantity.uncertainty * factor;
  const decimalCount = getDecimalCount(uncertainty, 2);
  return {
    value: formatFixed(value, decimalCount, locale),
    uncertainty: formatFixed(uncertainty, decimalCount, locale),
    unit,
  };
}

export function joinQuantityParts({ value, uncertainty, unit }: QuantityParts): string {
  return uncertainty === null ? `${value} ${unit}` : `${value} ± ${uncertainty} ${unit}`;
}
