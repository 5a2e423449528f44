import { calculateQuantile } from '@/utils/analysis/statistics';

const NEIGHBOUR_COUNT = 6;
/** A real zero lies within this many typical steps of where its neighbours put the ball. */
const MAX_STEP_MULTIPLE = 3;

export interface Reading {
  time: number;
  position: number;
}

function calculateMedianStep(readings: Reading[]): number {
  const steps = readings
    .slice(1)
    .map((reading, index) => Math.abs(reading.position - readings[index].position));
  return steps.length === 0 ? 0 : calculateQuantile(steps, 0.5);
}

/** Whether the track through `neighbours`, nearest first, passes near zero at `time`. */
function extrapolatesToZero(neighbours: Reading[], time: number, trackStep: number): boolean {
  if (neighbours.length === 0) return true;
  const slopes = neighbours
    .slice(1)
    .map(
      (reading, index) =>
        (reading.position - neighbours[index].position) / (reading.time - neighbours[index].time),
    );
  const slope = slopes.length === 0 ? 0 : calculateQuantile(slopes, 0.5);
  const expectedPosition = neighbours[0].position + slope * (time - neighbours[0].time);
  return (
    Math.abs(expectedPosition) <= MAX_STEP_MULTIPLE * Math.max(calculateMedianStep(neighbours), trackStep)
  );
}

/** Drops the exact zeros that break the track's continuity: many trackers write 0 for "ball not seen". */
export function removeSentinelZeros<Item extends Reading>(readings: Item[]): Item[] {
  const nonZero = readings.filter((reading) => reading.position !== 0);
  if (nonZero.length === readings.length) return readings;
  const trackStep = calculateMedianStep(nonZero);
  const retained: Item[] = [];
  let nonZeroCount = 0;
  for (let start = 0, end = 0; start < readings.length; start = ++end) {
    if (readings[start].position !== 0) {
      retained.push(readings[start]);
      nonZeroCount++;
      continue;
    }
    while (readings[end + 1]?.position === 0) end++;
    const before = nonZero.slice(Math.max(0, nonZeroCount - NEIGHBOUR_COUNT), nonZeroCount).reverse();
    const after = nonZero.slice(nonZeroCount, nonZeroCount + NEIGHBOUR_COUNT);
    if (
      extrapolatesToZero(before, readings[start].time, trackStep) &&
      extrapolatesToZero(after, readings[end].time, trackStep)
    ) {
      for (let index = start; index <= end; index++) retained.push(readings[index]);
    }
  }
  return retained;
}
