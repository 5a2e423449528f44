import {
  estimateDeviation,
  estimateWhiteNoise,
  type IndexRange,
  type Samples,
  sliceSamples,
} from './samples';

/** A quarter of the 3 % tolerance, so that noise alone does not end a steady span. */
const MAX_RELATIVE_SLOPE_NOISE = 0.0075;
const MIN_HALF_WIDTH = 2;
/** Of the moving samples; evens out errors that last several frames, such as a graduation mark. */
const MIN_HALF_WIDTH_FRACTION = 0.04;

/** Bounds the allowance for correlated noise, which a smoothly curved track resembles. */
const MAX_CORRELATION_GAIN = 4;

const MIN_CENTRED_WIDTH_FRACTION = 0.25;

interface LocalLine {
  halfWidth: number;
  /** In m/s. */
  slope: number;
  /** The standard error of `slope` for a position noise of 1 m. */
  slopeNoiseGain: number;
  /** Of the sample that the line is centred on. */
  residualM: number;
}

type FitLocalLine = (index: number, halfWidth: number) => LocalLine;

/** Cumulative sums make each regression take constant time, whatever its width. */
function createLocalFitter({ timesS, depthsM }: Samples): FitLocalLine {
  const count = timesS.length;
  const originS = timesS[count >> 1];
  const [sumsT, sumsD, sumsTt, sumsTd] = [0, 0, 0, 0].map(() => new Float64Array(count + 1));
  for (let index = 0; index < count; index++) {
    const timeS = timesS[index] - originS;
    sumsT[index + 1] = sumsT[index] + timeS;
    sumsD[index + 1] = sumsD[index] + depthsM[index];
    sumsTt[index + 1] = sumsTt[index] + timeS * timeS;
    sumsTd[index + 1] = sumsTd[index] + timeS * depthsM[index];
  }
  return (index, halfWidth) => {
    const size = Math.min(2 * halfWidth + 1, count);
    const start = Math.max(0, Math.min(index - halfWidth, count - size));
    const end = start + size;
    const meanT = (sumsT[end] - sumsT[start]) / size;
    const meanD = (sumsD[end] - sumsD[start]) / size;
    const varianceSum = sumsTt[end] - sumsTt[start] - size * meanT * meanT;
    const slope = (sumsTd[end] - sumsTd[start] - size * meanT * meanD) / varianceSum;
    return {
      halfWidth,
      slope,
      slopeNoiseGain: 1 / Math.sqrt(varianceSum),
      residualM: depthsM[index] - meanD - slope * (timesS[index] - originS - meanT),
    };
  };
}

/** For each sample, the narrowest regression whose `slopeNoiseGain` is at most `maxGain`. */
function fitLocalLines(
  fitLocalLine: FitLocalLine,
  count: number,
  minHalfWidth: number,
  maxGain: number,
): LocalLine[] {
  let halfWidth = minHalfWidth;
  return Array.from({ length: count }, (_, index) => {
    halfWidth = Math.max(minHalfWidth, halfWidth - 1);
    let line = fitLocalLine(index, halfWidth);
    while (line.slopeNoiseGain > maxGain && 2 * halfWidth < count) line = fitLocalLine(index, ++halfWidth);
    return line;
  });
}

/** One regression for each sample, sized by the noise within `movingRange`. */
function fitSizedLines(fitLocalLine: FitLocalLine, samples: Samples, movingRange: IndexRange): LocalLine[] {
  const { timesS, depthsM } = samples;
  const { start, end } = movingRange;
  const meanVelocity = (depthsM[end] - depthsM[start]) / (timesS[end] - timesS[start]);
  const minHalfWidth = Math.max(MIN_HALF_WIDTH, Math.round(MIN_HALF_WIDTH_FRACTION * (end - start)));

  const fitForNoise = (noiseM: number): LocalLine[] =>
    fitLocalLines(
      fitLocalLine,
      timesS.length,
      minHalfWidth,
      (MAX_RELATIVE_SLOPE_NOISE * meanVelocity) / noiseM,
    );

  // Neighbouring samples understate correlated and quantised noise; the first pass's residuals show it.
  const whiteNoiseM = estimateWhiteNoise(sliceSamples(samples, movingRange));
  const residualsM = fitForNoise(whiteNoiseM)
    .slice(start, end + 1)
    .map((line) => Math.abs(line.residualM));
  const noiseM = Math.max(whiteNoiseM, estimateDeviation(residualsM));
  // √((1 + ρ)/(1 − ρ)), with the correlation ρ of neighbouring samples estimated as 1 − (white/total)².
  const correlationGain = Math.min(Math.sqrt(2 * (noiseM / whiteNoiseM) ** 2 - 1), MAX_CORRELATION_GAIN);
  return fitForNoise(noiseM * correlationGain);
}

/** The downward speed at each sample in m/s. Near the ends the regression keeps its width and stops sliding. */
export function calculateLocalSlopes(samples: Samples, movingRange: IndexRange): number[] {
  return fitSizedLines(createLocalFitter(samples), samples, movingRange).map((line) => line.slope);
}

/**
 * The same speeds for a chart. Near the ends the regression narrows to stay centred, which shows
 * the entry and the landing; null where too little of it remains.
 */
export function calculateCentredSlopes(samples: Samples, movingRange: IndexRange): (number | null)[] {
  const fitLocalLine = createLocalFitter(samples);
  return fitSizedLines(fitLocalLine, samples, movingRange).map(({ halfWidth, slope }, index, lines) => {
    const availableHalfWidth = Math.min(index, lines.length - 1 - index);
    if (availableHalfWidth >= halfWidth || lines.length <= 2 * MIN_HALF_WIDTH) return slope;
    return availableHalfWidth < MIN_CENTRED_WIDTH_FRACTION * halfWidth
      ? null
      : fitLocalLine(index, availableHalfWidth).slope;
  });
}
