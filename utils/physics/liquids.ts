import type { Liquid } from '@/types/parameters';

const ZERO_CELSIUS_K = 273.15;

/** Typical of glycerol and oils; used when the liquid's own index is unknown. */
const DEFAULT_REFRACTIVE_INDEX = 1.47;

function defineLiquid(
  refTempC: number,
  densityKgM3: number,
  viscosityPaS: number,
  tempCoeff: number,
  thermalExpansionPerK: number,
  refractiveIndex: number,
): Liquid {
  return { name: '', refTempC, densityKgM3, viscosityPaS, tempCoeff, thermalExpansionPerK, refractiveIndex };
}

/** Glycerol ids give the mass percentage, silicone ids the grade in cSt. docs/analysis.md lists the sources. */
export const BUILT_IN_LIQUIDS = {
  glycerol_100: defineLiquid(20, 1260.8, 1.414, 7603, 4.9e-4, 1.474),
  glycerol_99: defineLiquid(20, 1258.5, 1.137, 7432, 4.9e-4, 1.472),
  glycerol_95: defineLiquid(20, 1248.2, 0.5156, 6796, 5.0e-4, 1.466),
  glycerol_90: defineLiquid(20, 1234.9, 0.2237, 6107, 5.0e-4, 1.458),
  glycerol_85: defineLiquid(20, 1221.4, 0.1108, 5516, 5.0e-4, 1.451),
  glycerol_80: defineLiquid(20, 1207.9, 0.06086, 5010, 5.0e-4, 1.443),
  castor_oil: defineLiquid(20, 960, 0.9781, 6831, 7.0e-4, 1.477),
  silicone_1000: defineLiquid(25, 970, 0.97, 1841, 9.5e-4, 1.403),
  silicone_350: defineLiquid(25, 970, 0.3395, 1841, 9.5e-4, 1.403),
  water: defineLiquid(20, 998.2, 0.001002, 2021, 2.1e-4, 1.3333),
};

export type BuiltInLiquidId = keyof typeof BUILT_IN_LIQUIDS;

export const BUILT_IN_LIQUID_IDS = Object.keys(BUILT_IN_LIQUIDS) as BuiltInLiquidId[];

export function isBuiltInLiquidId(id: string | null): id is BuiltInLiquidId {
  return BUILT_IN_LIQUID_IDS.some((builtInId) => builtInId === id);
}

/** A liquid of which only the density, measured at `tempC`, is known. */
export function createUnknownLiquid(densityKgM3: number, tempC: number, name = ''): Liquid {
  return {
    name,
    densityKgM3,
    viscosityPaS: null,
    tempCoeff: null,
    refTempC: tempC,
    thermalExpansionPerK: 0,
    refractiveIndex: DEFAULT_REFRACTIVE_INDEX,
  };
}

export function convertToKelvin(tempC: number): number {
  return tempC + ZERO_CELSIUS_K;
}

/** In kg/m³. */
export function getLiquidDensity(liquid: Liquid, tempC: number): number {
  return liquid.densityKgM3 * (1 - liquid.thermalExpansionPerK * (tempC - liquid.refTempC));
}

/** 1/T − 1/Tref in 1/K: the Arrhenius law makes ln η linear in it. */
export function getInverseTemperatureOffset(tempC: number, refTempC: number): number {
  return 1 / convertToKelvin(tempC) - 1 / convertToKelvin(refTempC);
}

/** The Arrhenius viscosity in Pa·s; null for an unknown liquid. */
export function getLiquidViscosity(liquid: Liquid, tempC: number): number | null {
  if (liquid.viscosityPaS === null) return null;
  return (
    liquid.viscosityPaS *
    Math.exp((liquid.tempCoeff ?? 0) * getInverseTemperatureOffset(tempC, liquid.refTempC))
  );
}
