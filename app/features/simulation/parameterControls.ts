import type { Conditions, Liquid, Preset, RunParameters } from '@/types/parameters';
import { CONDITION_LIMITS } from '@/utils/physics/conditionsSchema';

interface SliderRange {
  unit: string;
  min: number;
  max: number;
  step?: number;
  decimals?: number;
  isLogarithmic?: boolean;
}

export type ParameterField = Exclude<keyof RunParameters, 'liquidId'>;
export type LiquidField = Extract<keyof Liquid, 'densityKgM3' | 'viscosityPaS' | 'tempCoeff'>;

export const PARAMETER_RANGES: Record<ParameterField, SliderRange> = {
  tempC: {
    unit: '°C',
    min: CONDITION_LIMITS.minTempC,
    max: CONDITION_LIMITS.maxTempC,
    step: 0.5,
    decimals: 1,
  },
  ballDiameterMm: { unit: 'mm', min: 1, max: 20, step: 0.1, decimals: 1 },
  ballDensityKgM3: { unit: 'kg/m³', min: 500, max: 20_000, step: 10 },
  cylinderInnerDiameterMm: { unit: 'mm', min: 20, max: 100 },
  liquidHeightMm: { unit: 'mm', min: 50, max: 1000, step: 5 },
};

export const LIQUID_RANGES: Record<LiquidField, SliderRange> = {
  densityKgM3: { unit: 'kg/m³', min: 500, max: 2000, step: 5 },
  viscosityPaS: { unit: 'Pa·s', min: 0.001, max: 100, isLogarithmic: true },
  tempCoeff: { unit: 'K', min: 0, max: 10_000, step: 50 },
};

/** Keys of `quantities` in the common strings. */
export const PARAMETER_QUANTITIES = {
  tempC: 'temperature',
  ballDiameterMm: 'ballDiameter',
  ballDensityKgM3: 'ballDensity',
  cylinderInnerDiameterMm: 'cylinderInnerDiameter',
  liquidHeightMm: 'liquidHeight',
} as const;

export const PARAMETER_FIELDS = Object.keys(PARAMETER_RANGES) as ParameterField[];
export const LIQUID_FIELDS = Object.keys(LIQUID_RANGES) as LiquidField[];

/** A preset that holds only a liquid keeps the apparatus of `currentParams`. */
export function getPresetConditions(preset: Preset, currentParams: RunParameters): Conditions {
  return {
    params: { ...(preset.params ?? currentParams), liquidId: preset.id },
    liquid: { ...preset.liquid, name: preset.name },
  };
}
