import table from './dragFactorTable.json';
import { createSpline } from './interpolation';

const { diameterRatios, reynoldsNumbers, dragFactors } = table;
const REYNOLDS_NODES = reynoldsNumbers.map(Math.log1p);
/** ln K over d/D, one spline for each tabulated Re. */
const LOG_FACTOR_SPLINES = reynoldsNumbers.map((_, column) =>
  createSpline(
    diameterRatios,
    dragFactors.map((row) => Math.log(row[column])),
  ),
);

export const MAX_TABULATED_REYNOLDS = Math.max(...reynoldsNumbers);

/**
 * K as a function of Re, from 0 to `MAX_TABULATED_REYNOLDS`, at one d/D; null for a d/D outside the
 * table. ln K is interpolated bicubically over d/D and ln(1 + Re).
 */
export function createDragCurve(diameterRatio: number): ((reynolds: number) => number) | null {
  if (diameterRatio < diameterRatios[0] || diameterRatio > diameterRatios[diameterRatios.length - 1])
    return null;
  const getLogFactor = createSpline(
    REYNOLDS_NODES,
    LOG_FACTOR_SPLINES.map((spline) => spline(diameterRatio)),
  );
  return (reynolds) => Math.exp(getLogFactor(Math.log1p(reynolds)));
}

/** K = F/(3πηdv) of a sphere on the axis of a long tube; null outside the table. */
export function getDragFactor(diameterRatio: number, reynolds: number): number | null {
  if (reynolds < 0 || reynolds > MAX_TABULATED_REYNOLDS) return null;
  return createDragCurve(diameterRatio)?.(reynolds) ?? null;
}
