import type { TimedColumnPoint } from './column';

/** Distances are in ball diameters. */
const MIN_STEP = 0.25;
const MAX_FIRST_STEP = 12;
const MIN_TRAVEL = 1.6;
const MIN_POINT_COUNT = 4;
/** A ball this fast may leave the searched band after three frames. */
const MIN_THREE_POINT_TRAVEL = 3;
const MAX_MISSED_FRAME_COUNT = 3;
const MAX_TRACKLET_COUNT = 32;

interface Tracklet {
  points: TimedColumnPoint[];
  missedFrameCount: number;
}

function isAtLastPoint({ points }: Tracklet, candidate: TimedColumnPoint): boolean {
  const last = points[points.length - 1];
  return (
    Math.abs(candidate.u - last.u) < 0.5 && candidate.v - last.v < MIN_STEP && candidate.v - last.v > -0.5
  );
}

/** The limits are wide because a ball slows down after its splash and some cameras deliver frames unevenly. */
function canExtend({ points }: Tracklet, candidate: TimedColumnPoint): boolean {
  const first = points[0];
  const last = points[points.length - 1];
  const step = candidate.v - last.v;
  if (step < MIN_STEP || Math.abs(candidate.u - last.u) > 0.5 + 0.1 * step) return false;
  if (points.length === 1) return step <= MAX_FIRST_STEP;
  const expectedStep = ((last.v - first.v) / (last.tMs - first.tMs)) * (candidate.tMs - last.tMs);
  return step > 0.3 * expectedStep - 0.4 && step < 2.2 * expectedStep + 0.5;
}

function isConfirmed({ points }: Tracklet): boolean {
  const travel = points[points.length - 1].v - points[0].v;
  return points.length >= MIN_POINT_COUNT
    ? travel >= MIN_TRAVEL
    : points.length === 3 && travel >= MIN_THREE_POINT_TRAVEL;
}

/** Links the candidates of consecutive frames into descending tracklets. Bubbles rise and glints stay, so neither links. */
export class CandidateLinker {
  private tracklets: Tracklet[] = [];

  /**
   * Returns a tracklet that has descended far enough to be the ball, and forgets it. Its first point is left
   * out: that may be the gap that the ball left in the background, seen a frame later.
   */
  addCandidates(candidates: TimedColumnPoint[]): TimedColumnPoint[] | null {
    const tracklets: Tracklet[] = [];
    const newCandidates = new Set(candidates);
    for (const tracklet of this.tracklets) {
      const extensions = candidates.filter((candidate) => canExtend(tracklet, candidate));
      const repeatedCandidate = candidates.find((candidate) => isAtLastPoint(tracklet, candidate));
      if (repeatedCandidate) {
        newCandidates.delete(repeatedCandidate);
        tracklets.push({ points: tracklet.points, missedFrameCount: 0 });
      } else if (extensions.length === 0 && tracklet.missedFrameCount < MAX_MISSED_FRAME_COUNT) {
        tracklets.push({ points: tracklet.points, missedFrameCount: tracklet.missedFrameCount + 1 });
      }
      for (const candidate of extensions)
        tracklets.push({ points: [...tracklet.points, candidate], missedFrameCount: 0 });
    }
    for (const candidate of newCandidates) tracklets.push({ points: [candidate], missedFrameCount: 0 });

    tracklets.sort((a, b) => a.missedFrameCount - b.missedFrameCount || b.points.length - a.points.length);
    const confirmed = tracklets.find(isConfirmed);
    this.tracklets = tracklets.filter((tracklet) => !isConfirmed(tracklet)).slice(0, MAX_TRACKLET_COUNT);
    return confirmed?.points.slice(1) ?? null;
  }

  clear(): void {
    this.tracklets = [];
  }
}
