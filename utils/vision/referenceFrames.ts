import type { ColumnFrame } from './column';
import type { MotionModel } from './MotionModel';

/** How far the ball must be in a reference from its measured position, in ball diameters. */
const MIN_DISTANCE = 1.3;
const PREFERRED_DISTANCE = 2;
/** Two references must show the ball this far apart, or its image in them would count as a change. */
const MIN_SEPARATION = 1;

/**
 * Up to two frames in which the ball is clear of its position at `tMs`: the nearest in time, which has the
 * least drift, and a keyframe, which predates any occlusion. They may be later than `tMs`.
 */
export function selectReferences(
  tMs: number,
  motion: MotionModel,
  frames: { recentFrames: ColumnFrame[]; keyframes: ColumnFrame[] },
  isUsable: (frame: ColumnFrame) => boolean,
): ColumnFrame[] {
  const v = motion.predictV(tMs);
  const findNearest = (candidates: ColumnFrame[], minDistance: number, otherV = v): ColumnFrame | undefined =>
    [...candidates]
      .sort((a, b) => Math.abs(a.tMs - tMs) - Math.abs(b.tMs - tMs))
      .find((reference) => {
        const referenceV = motion.predictV(reference.tMs);
        return (
          Math.abs(referenceV - v) >= minDistance &&
          Math.abs(referenceV - otherV) >= MIN_SEPARATION &&
          isUsable(reference)
        );
      });
  const allFrames = [...frames.recentFrames, ...frames.keyframes];
  const first = findNearest(allFrames, PREFERRED_DISTANCE) ?? findNearest(allFrames, MIN_DISTANCE);
  if (!first) return [];
  const firstV = motion.predictV(first.tMs);
  const second =
    findNearest(frames.keyframes, PREFERRED_DISTANCE, firstV) ??
    findNearest(allFrames, PREFERRED_DISTANCE, firstV);
  return second ? [first, second] : [first];
}
