/** Properties of a liquid. A run keeps its own copy, so editing a preset never changes a result. */
export interface Liquid {
  /** The user's name for it; empty for a built-in liquid, whose name is translated from its id. */
  name: string;
  /** At `refTempC`. */
  densityKgM3: number;
  /** At `refTempC`; null for an unknown liquid. */
  viscosityPaS: number | null;
  /** Arrhenius B in kelvin; null for an unknown liquid. */
  tempCoeff: number | null;
  refTempC: number;
  /** Volumetric; 0 when the density was measured at the run's temperature. */
  thermalExpansionPerK: number;
  refractiveIndex: number;
}

export interface RunParameters {
  /** A built-in liquid's id (`castor_oil`), a preset's UUID, or null for custom values. */
  liquidId: string | null;
  tempC: number;
  ballDiameterMm: number;
  ballDensityKgM3: number;
  cylinderInnerDiameterMm: number;
  liquidHeightMm: number;
}

/** Everything that determines a fall. */
export interface Conditions {
  params: RunParameters;
  liquid: Liquid;
}

/** A saved liquid, with the apparatus too when it was saved from a simulation. */
export interface Preset {
  id: string;
  name: string;
  liquid: Liquid;
  params: RunParameters | null;
  updatedAt: string;
}

export interface Simulation extends Conditions {
  id: string;
  createdAt: string;
  resultSummary: { vTerminal: number; re: number };
}
