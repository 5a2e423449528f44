import type { Units } from '@/types/preferences';
import {
  formatFixed,
  formatQuantity,
  formatSignificant,
  formatTrimmed,
  joinQuantityParts,
  type QuantityParts,
} from '@/utils/units/numberFormat';
import { getUnitScales, type UnitScales } from '@/utils/units/scales';

/** Arguments are in SI units, and results in the user's units. */
export interface QuantityFormat {
  scales: UnitScales;
  number(value: number, decimalCount: number): string;
  /** Without trailing zeros. */
  trimmed(value: number, maxDecimalCount?: number): string;
  significant(value: number, digitCount: number): string;
  percent(fraction: number, options?: { signed?: boolean; decimalCount?: number }): string;
  viscosityParts(viscosityPaS: number, uncertainty?: number | null): QuantityParts;
  viscosity(viscosityPaS: number, uncertainty?: number | null): string;
  speedParts(speedMPerS: number, uncertainty?: number | null): QuantityParts;
  speed(speedMPerS: number, uncertainty?: number | null): string;
  length(lengthM: number): string;
  temperature(tempC: number): string;
  density(densityKgM3: number): string;
  duration(durationMs: number): string;
  bytes(byteCount: number): string;
}

/** Each entry applies from its size up to the next entry's. */
const DURATION_UNITS = [
  { unit: 'ms', size: 1 },
  { unit: 's', size: 1000 },
  { unit: 'min', size: 60_000 },
  { unit: 'h', size: 3_600_000 },
];
const BYTE_UNITS = [
  { unit: 'kB', size: 1e3 },
  { unit: 'MB', size: 1e6 },
  { unit: 'GB', size: 1e9 },
];

function selectUnit(value: number, units: typeof BYTE_UNITS): { unit: string; size: number } {
  return units.findLast(({ size }) => Math.abs(value) >= size) ?? units[0];
}

/** The unit that suits `durationMs`, and its size in milliseconds. */
export function selectDurationUnit(durationMs: number): { unit: string; size: number } {
  return selectUnit(durationMs, DURATION_UNITS);
}

export function createQuantityFormat(units: Units, locale: string): QuantityFormat {
  const scales = getUnitScales(units);
  const viscosityParts: QuantityFormat['viscosityParts'] = (value, uncertainty = null) =>
    formatQuantity({ value, uncertainty, defaultDigitCount: 4 }, scales.viscosity, locale);
  const speedParts: QuantityFormat['speedParts'] = (value, uncertainty = null) =>
    formatQuantity({ value, uncertainty, defaultDigitCount: 3 }, scales.speed, locale);

  return {
    scales,
    viscosityParts,
    speedParts,
    number: (value, decimalCount) => formatFixed(value, decimalCount, locale),
    trimmed: (value, maxDecimalCount = 8) => formatTrimmed(value, maxDecimalCount, locale),
    significant: (value, digitCount) => formatSignificant(value, digitCount, locale),
    percent: (fraction, { signed = false, decimalCount = 1 } = {}) => {
      const percent = Number((fraction * 100).toFixed(decimalCount));
      return `${signed && percent > 0 ? '+' : ''}${formatFixed(percent, decimalCount, locale)} %`;
    },
    viscosity: (value, uncertainty) => joinQuantityParts(viscosityParts(value, uncertainty)),
    speed: (value, uncertainty) => joinQuantityParts(speedParts(value, uncertainty)),
    length: (lengthM) => {
      const { factor, unit } = scales.length;
      const decimalCountForTenthMm = 4 - Math.round(Math.log10(factor));
      return `${formatTrimmed(lengthM * factor, decimalCountForTenthMm, locale)} ${unit}`;
    },
    temperature: (tempC) => `${formatTrimmed(tempC, 1, locale)} °C`,
    density: (densityKgM3) => `${formatTrimmed(densityKgM3, 1, locale)} kg/m³`,
    duration: (durationMs) => {
      const { unit, size } = selectDurationUnit(durationMs);
      return `${formatSignificant(durationMs / size, 3, locale)} ${unit}`;
    },
    bytes: (byteCount) => {
      const { unit, size } = selectUnit(byteCount, BYTE_UNITS);
      return `${formatTrimmed(byteCount / size, 1, locale)} ${unit}`;
    },
  };
}
