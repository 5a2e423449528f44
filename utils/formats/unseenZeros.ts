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
function reachesZero(neighbours: Reading[], time: number, trackStep: number): boolean {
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
export function removeUnseenZeros<Item extends Reading>(readings: Item[]): Item[] {
  const seen = readings.filter((reading) => reading.position !== 0);
  if (seen.length === readings.length) return readings;
  const trackStep = calculateMedianStep(seen);
  const kept: Item[] = [];
  let seenCount = 0;
  for (let start = 0, end = 0; start < readings.length; start = ++end) {
    if (readings[start].position !== 0) {
      kept.push(readings[start]);
      seenCount++;
      continue;
    }
    while (readings[end + 1]?.position === 0) end++;
    const before = seen.slice(Math.max(0, seenCount - NEIGHBOUR_COUNT), seenCount).reverse();
    const after = seen.slice(seenCount, seenCount + NEIGHBOUR_COUNT);
    if (
      reachesZero(before, readings[start].time, trackStep) &&
      reachesZero(after, readings[end].time, trackStep)
    ) {
      for (let index = start; index <= end; index++) kept.push(readings[index]);
    }
  }
  return kept;
}
