export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export type AnalysisWarning =
  'stokesAssumptionWeak' | 'wallEffectLarge' | 'speedDrift' | 'windowNotSteady' | 'ballOffAxis';

/** Standard uncertainties (one standard deviation) of the values that the user measures. */
export interface InstrumentUncertainties {
  ballDiameterMm: number;
  cylinderInnerDiameterMm: number;
  liquidHeightMm: number;
  ballDensityKgM3: number;
  liquidDensityKgM3: number;
  tempC: number;
}

export type UncertaintySource =
  | 'ballDiameter'
  | 'cylinderDiameter'
  | 'ballDensity'
  | 'liquidDensity'
  | 'gravity'
  | 'velocityFit'
  | 'velocityScale'
  | 'axisOffset';

export interface UncertaintyContribution {
  source: UncertaintySource;
  /** Standard uncertainty that the source adds to the viscosity, as a fraction of it. */
  relativeUncertainty: number;
}

/** Half-widths of 95 % intervals, in the unit of each quantity. */
export interface Uncertainty {
  vTerminal: number;
  viscosityPaS: number;
  dragCorrectedViscosityPaS: number | null;
  reynolds: number;
  contributions: UncertaintyContribution[];
}

export interface Analysis {
  windowStartMs: number;
  windowEndMs: number;
  /** Points that entered the fit. */
  pointCount: number;
  /** Root mean square of the fit's residuals. */
  residualRmsM: number;
  /** Positive downwards, in m/s. */
  vTerminal: number;
  /** Stokes' law with the Ladenburg correction. */
  viscosityPaS: number;
  reynolds: number;
  /** Ladenburg's k. */
  wallCorrection: number;
  /** K(d/D, Re); null outside the tabulated range. */
  dragFactor: number | null;
  dragCorrectedViscosityPaS: number | null;
  /** Null on a stored analysis that lacks one; opening the run computes it. */
  uncertainty: Uncertainty | null;
  warnings: AnalysisWarning[];
}

export interface ReferenceResult {
  id: string;
  kind: 'builtIn' | 'imported';
  /** Name of the imported file; empty for the built-in reference. */
  source: string;
  vTerminal: number;
  viscosityPaS: number;
  reynolds: number;
  /** Time from entry into the liquid, and height in metres. */
  trajectory: { tMs: number; z: number }[];
}

/** v(t) = vTerminal·(1 − exp(−t/τ)). Heights are those of the ball's centre above the floor. */
export interface FallMotion {
  vTerminal: number;
  relaxationTimeMs: number;
  durationMs: number;
  startHeightM: number;
  endHeightM: number;
}

export interface FallSimulation extends FallMotion {
  viscosityPaS: number;
  reynolds: number;
  wallCorrection: number;
  warnings: AnalysisWarning[];
  /** The terminal velocity with inertia and the exact wall effect, in m/s. */
  realisticVelocity: number;
  isStokesFarOff: boolean;
}

export interface FallState {
  tMs: number;
  heightM: number;
  /** Positive downwards, in m/s. */
  velocity: number;
}

/** The straight line through z(t) over the terminal window. */
export interface TerminalFit extends Pick<
  Analysis,
  'windowStartMs' | 'windowEndMs' | 'pointCount' | 'residualRmsM' | 'vTerminal'
> {
  /** Of `vTerminal`, in m/s. */
  standardError: number;
  /** Whether the window meets the 3 % rule; only a window that the user chose can fail it. */
  isSteady: boolean;
  /** Whether the speed changes significantly across the window. */
  hasDrift: boolean;
}

/** Standard uncertainties of the terminal velocity, as fractions of it. */
export type VelocityUncertainties = Record<'velocityFit' | 'velocityScale' | 'axisOffset', number>;

export type ReferenceValues = Omit<ReferenceResult, 'id' | 'kind' | 'source'>;
