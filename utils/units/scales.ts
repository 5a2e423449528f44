import type { LengthUnit, Units, ViscosityUnit } from '@/types/preferences';

/** The displayed value is the SI value times `factor`. */
export interface UnitScale {
  unit: string;
  factor: number;
}

export type UnitScales = Record<'viscosity' | 'length' | 'speed', UnitScale>;

export const VISCOSITY_UNITS = ['Pa·s', 'mPa·s', 'cP'] as const;
export const LENGTH_UNITS = ['mm', 'cm', 'm'] as const;
export const DEFAULT_UNITS: Units = { viscosityUnit: 'Pa·s', lengthUnit: 'mm' };

export const UNITS_PER_PASCAL_SECOND: Record<ViscosityUnit, number> = { 'Pa·s': 1, 'mPa·s': 1000, cP: 1000 };
export const UNITS_PER_METRE: Record<LengthUnit, number> = { mm: 1000, cm: 100, m: 1 };

export function getUnitScales({ viscosityUnit, lengthUnit }: Units): UnitScales {
  return {
    viscosity: { unit: viscosityUnit, factor: UNITS_PER_PASCAL_SECOND[viscosityUnit] },
    length: { unit: lengthUnit, factor: UNITS_PER_METRE[lengthUnit] },
    speed: { unit: `${lengthUnit}/s`, factor: UNITS_PER_METRE[lengthUnit] },
  };
}
