import type { RunView } from '@/types/run';
import { projectThroughWall } from '@/utils/geometry/locate';

import { createSceneSetup, createSceneView, SCENE_TUBE } from './tubeScene';

export const FALL_SPEED = 0.05;
/** Beyond half the radius, towards a camera at bearing 0. */
export const FALL_OFFSET = { x: 0.012, y: 0.002 };

/** An off-axis fall in the tube scene, seen from `bearingDeg`. A `timeScale` other than 1 makes it another drop. */
export function createFallView(
  bearingDeg: number,
  { clockOffsetMs = 0, frameIntervalMs = 33, timeScale = 1 } = {},
): RunView {
  const view = createSceneView({ bearingDeg });
  const observations = Array.from({ length: 2000 / frameIntervalMs }, (_, index) => {
    const tMs = index * frameIntervalMs;
    const pixel = projectThroughWall(SCENE_TUBE, view, {
      ...FALL_OFFSET,
      z: 0.125 - (FALL_SPEED * tMs) / 1000,
    })!;
    return { ...view, tMs: tMs * timeScale + clockOffsetMs, pixel, confidence: 1 };
  });
  const { scaleMarks } = createSceneSetup(view);
  return { id: 'view', recordedBy: 'student', scaleMarks, observations, events: [] };
}
