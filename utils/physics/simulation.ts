import type { FallMotion, FallSimulation, FallState } from '@/types/analysis';
import type { Conditions } from '@/types/parameters';

import { estimateRealisticVelocity } from './dragBalance';
import { solveIncreasing } from './interpolation';
import { getLiquidDensity, getLiquidViscosity } from './liquids';
import {
  calculateReynolds,
  calculateTerminalVelocity,
  calculateWallCorrection,
  getModelWarnings,
  GRAVITY_M_S2,
} from './stokes';

/** The model counts as far off when its speed exceeds the realistic one by this factor. */
const FAR_OFF_VELOCITY_RATIO = 1.5;
/** After this many relaxation times the speed is within 0.1 % of the terminal velocity. */
const TRANSIENT_RELAXATION_TIMES = 7;

function calculateDistanceM(vTerminal: number, relaxationTimeMs: number, tMs: number): number {
  'worklet';
  return (vTerminal * (tMs + relaxationTimeMs * Math.expm1(-tMs / relaxationTimeMs))) / 1000;
}

/** A fall under linear drag towards `vTerminal`, from rest and just submerged until it meets the floor. */
export function createFallMotion({ params, liquid }: Conditions, vTerminal: number): FallMotion {
  const initialAcceleration =
    GRAVITY_M_S2 * (1 - getLiquidDensity(liquid, params.tempC) / params.ballDensityKgM3);
  const relaxationTimeMs = (1000 * vTerminal) / initialAcceleration;
  const endHeightM = params.ballDiameterMm / 2000;
  const startHeightM = params.liquidHeightMm / 1000 - endHeightM;
  const distanceM = startHeightM - endHeightM;
  const steadyDurationMs = (1000 * distanceM) / vTerminal;
  const durationMs = solveIncreasing(
    (tMs) => calculateDistanceM(vTerminal, relaxationTimeMs, tMs),
    distanceM,
    steadyDurationMs,
    steadyDurationMs + relaxationTimeMs,
  );
  return { vTerminal, relaxationTimeMs, durationMs, startHeightM, endHeightM };
}

/** Solves m·dv/dt = (ρs − ρf)·V·g − 3πηdv·k exactly. Null for a liquid without a viscosity. */
export function simulateFall(conditions: Conditions): FallSimulation | null {
  const viscosityPaS = getLiquidViscosity(conditions.liquid, conditions.params.tempC);
  if (viscosityPaS === null) return null;
  const vTerminal = calculateTerminalVelocity(conditions, viscosityPaS);
  const reynolds = calculateReynolds(conditions, vTerminal, viscosityPaS);
  const realisticVelocity = estimateRealisticVelocity(conditions, viscosityPaS);
  return {
    ...createFallMotion(conditions, vTerminal),
    viscosityPaS,
    reynolds,
    wallCorrection: calculateWallCorrection(conditions.params),
    warnings: getModelWarnings(conditions.params, reynolds),
    realisticVelocity,
    isStokesFarOff: vTerminal > FAR_OFF_VELOCITY_RATIO * realisticVelocity,
  };
}

/** The state at `tMs`, which is clamped to the duration of the fall. */
export function getFallState(motion: FallMotion, tMs: number): FallState {
  'worklet';
  const clampedMs = Math.min(Math.max(tMs, 0), motion.durationMs);
  return {
    tMs: clampedMs,
    heightM: motion.startHeightM - calculateDistanceM(motion.vTerminal, motion.relaxationTimeMs, clampedMs),
    velocity: -motion.vTerminal * Math.expm1(-clampedMs / motion.relaxationTimeMs),
  };
}

/** `sampleCount` states from release to floor, at least half of them in the transient. */
export function sampleFall(motion: FallMotion, sampleCount = 120): FallState[] {
  const transientEndMs = Math.min(
    TRANSIENT_RELAXATION_TIMES * motion.relaxationTimeMs,
    motion.durationMs / 2,
  );
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * index) / (sampleCount - 1);
    const tMs =
      phase <= 1
        ? phase * transientEndMs
        : transientEndMs + (phase - 1) * (motion.durationMs - transientEndMs);
    return getFallState(motion, tMs);
  });
}
