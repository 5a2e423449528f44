import getStudentQuantile from '@stdlib/stats-base-dists-t-quantile';

/** Beyond this, Student's t equals the normal distribution to five digits. */
const MAX_DEGREES_OF_FREEDOM = 1e6;

export interface LineFit {
  slope: number;
  intercept: number;
  /** Standard errors, from the residuals. */
  slopeError: number;
  interceptError: number;
  residuals: number[];
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function sumInQuadrature(values: number[]): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value * value, 0));
}

export function calculateSampleDeviation(values: number[]): number {
  const mean = calculateMean(values);
  return sumInQuadrature(values.map((value) => value - mean)) / Math.sqrt(values.length - 1);
}

/** The order statistic nearest to `fraction`. The typed array's native sort is what keeps it fast on Hermes. */
export function calculateQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

/** Ordinary least squares; the errors need at least three points. */
export function fitLine(xs: number[], ys: number[]): LineFit {
  const meanX = calculateMean(xs);
  const meanY = calculateMean(ys);
  let sumXx = 0;
  let sumXy = 0;
  for (let index = 0; index < xs.length; index++) {
    sumXx += (xs[index] - meanX) ** 2;
    sumXy += (xs[index] - meanX) * (ys[index] - meanY);
  }
  const slope = sumXy / sumXx;
  const residuals = ys.map((y, index) => y - meanY - slope * (xs[index] - meanX));
  const deviation = sumInQuadrature(residuals) / Math.sqrt(xs.length - 2);
  return {
    slope,
    intercept: meanY - slope * meanX,
    slopeError: deviation / Math.sqrt(sumXx),
    interceptError: deviation * Math.sqrt(1 / xs.length + meanX ** 2 / sumXx),
    residuals,
  };
}

/** The second derivative of the least-squares parabola, with its standard error. */
export function fitCurvature(xs: number[], ys: number[]): { curvature: number; error: number } {
  const meanX = calculateMean(xs);
  const halfSquares = xs.map((x) => (x - meanX) ** 2 / 2);
  const { slope, slopeError } = fitLine(fitLine(xs, halfSquares).residuals, fitLine(xs, ys).residuals);
  return { curvature: slope, error: slopeError };
}

/**
 * The half-width of the 95 % interval of a type A and a type B standard uncertainty together, with
 * Welch–Satterthwaite's effective degrees of freedom (JCGM 100:2008, G.4).
 */
export function expandUncertainty(typeA: number, degreesOfFreedom: number, typeB: number): number {
  const combined = Math.hypot(typeA, typeB);
  if (combined === 0) return 0;
  const effectiveDegrees = Math.min(degreesOfFreedom * (combined / typeA) ** 4, MAX_DEGREES_OF_FREEDOM);
  return combined * getStudentQuantile(0.975, effectiveDegrees);
}
