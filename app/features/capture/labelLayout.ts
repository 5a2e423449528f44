import type { DetectionBoxes } from '@/types/detector';
import type { Pixel, Rectangle, Size } from '@/types/geometry';

export type BoxName = keyof DetectionBoxes;

/** Holds the longest label in the largest text that labels allow. */
export const LABEL_SIZE: Size = { width: 84, height: 24 };
const LABEL_GAP = 4;
/** Clears the cylinder's outline. */
const TUBE_GAP = 12;

/** In view coordinates. */
export interface LabelArea {
  bounds: Rectangle;
  obstacles: Rectangle[];
}

function areOverlapping(a: Rectangle, b: Rectangle): boolean {
  'worklet';
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The first free position at or below `y` whose top is above `maxY`. */
function findFreePosition(
  x: number,
  y: number,
  maxY: number,
  { bounds, obstacles }: LabelArea,
): Pixel | null {
  'worklet';
  const label = { x, y: Math.max(y, bounds.y), ...LABEL_SIZE };
  for (const obstacle of [...obstacles].sort((a, b) => a.y - b.y)) {
    if (areOverlapping(label, obstacle)) label.y = obstacle.y + obstacle.height + LABEL_GAP;
  }
  const isInside =
    x >= bounds.x &&
    x + label.width <= bounds.x + bounds.width &&
    label.y + label.height <= bounds.y + bounds.height;
  return isInside && label.y <= maxY ? { x, y: label.y } : null;
}

/**
 * The top-left corner of each label, to the right of the tube and beside its own box. A label moves down past
 * obstacles and earlier labels, and is null where that would part it from its box. `boxes` are in view coordinates.
 */
export function layOutLabels(boxes: DetectionBoxes, area: LabelArea): Record<BoxName, Pixel | null> {
  'worklet';
  const { ball, cylinder, liquid } = boxes;
  const positions: Record<BoxName, Pixel | null> = { ball: null, cylinder: null, liquid: null };
  const tube = cylinder ?? liquid ?? ball;
  if (!tube) return positions;

  const lowestY = area.bounds.y + area.bounds.height - LABEL_SIZE.height;
  const preferredYs = {
    cylinder: cylinder && Math.min(cylinder.y + cylinder.height - LABEL_SIZE.height, lowestY),
    liquid: liquid && liquid.y,
    ball: ball && ball.y + (ball.height - LABEL_SIZE.height) / 2,
  };
  const obstacles = [...area.obstacles];
  for (const name of ['cylinder', 'liquid', 'ball'] as const) {
    const box = boxes[name];
    const y = preferredYs[name];
    if (!box || y === null) continue;
    const x = tube.x + tube.width + TUBE_GAP;
    const position = findFreePosition(x, y, box.y + box.height, { bounds: area.bounds, obstacles });
    positions[name] = position;
    if (position) obstacles.push({ ...position, ...LABEL_SIZE });
  }
  return positions;
}
