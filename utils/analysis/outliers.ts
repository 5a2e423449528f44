import { estimateWhiteNoise, type Samples } from './samples';

const NEIGHBOUR_COUNT = 15;
const MIN_NEIGHBOUR_COUNT = 5;
/** The first pass looks this much further, for false detections that last many frames. */
const WIDE_STRIDE = 3;
const NOISE_MULTIPLE = 6;
/** Six standard deviations, in median absolute deviations. */
const MEDIAN_DEVIATION_MULTIPLE = 9;

/** A Hampel filter on the offsets from the local median velocity; neighbours are `stride` samples apart. */
function filterByNeighbours(samples: Samples, stride: number): Samples {
  const { timesS, depthsM } = samples;
  const size = Math.min(NEIGHBOUR_COUNT, Math.floor(timesS.length / stride));
  if (size < MIN_NEIGHBOUR_COUNT) return samples;
  const middle = size >> 1;
  const noiseLimitM = NOISE_MULTIPLE * estimateWhiteNoise(samples);
  const velocities = new Float64Array(size - 1);
  const offsetsM = new Float64Array(size);

  const isInlier = timesS.map((timeS, index) => {
    const centredStart = index - middle * stride;
    const start = Math.max(0, Math.min(centredStart, timesS.length - 1 - (size - 1) * stride));
    // Seen from far on one side, the initial acceleration would pass for a false detection.
    if (stride > 1 && start !== centredStart) return true;
    for (let step = 0, other = start; step < size - 1; step++, other += stride) {
      velocities[step] = (depthsM[other + 1] - depthsM[other]) / (timesS[other + 1] - timesS[other]);
    }
    const velocity = velocities.sort()[middle];
    for (let step = 0, other = start; step < size; step++, other += stride) {
      offsetsM[step] = depthsM[other] - depthsM[index] - velocity * (timesS[other] - timeS);
    }
    const medianM = offsetsM.sort()[middle];
    if (Math.abs(medianM) <= noiseLimitM) return true;
    const medianDeviationM = offsetsM.map((offsetM) => Math.abs(offsetM - medianM)).sort()[middle];
    return Math.abs(medianM) <= MEDIAN_DEVIATION_MULTIPLE * medianDeviationM;
  });
  return {
    timesS: timesS.filter((_, index) => isInlier[index]),
    depthsM: depthsM.filter((_, index) => isInlier[index]),
  };
}

/** Drops samples that lie far off the track of their neighbours, such as a bubble taken for the ball. */
export function removeOutliers(samples: Samples): Samples {
  return filterByNeighbours(filterByNeighbours(samples, WIDE_STRIDE), 1);
}
