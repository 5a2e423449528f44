import { projectPoint } from '@/utils/geometry/projection';
import { getLocalView, solveTube } from '@/utils/geometry/tube';
import { getHorizontalDirection } from '@/utils/geometry/vector';
import type { VideoMarks } from '@/utils/geometry/videoCamera';

import { type Clip, getClipSetup } from './clip';

function roundToCentimetre(lengthM: number): number {
  return Math.round(lengthM * 100) * 10;
}

/** What a user would mark and measure for the clip's video alone: whole pixels, and a tape read to 1 cm. */
export function getClipVideoMarks(clip: Clip): VideoMarks {
  const setup = getClipSetup(clip);
  const tube = solveTube(setup.scaleMarks, setup);
  if (!tube) throw new RangeError(`The scale marks of ${clip.video} do not describe a column`);
  const view = getLocalView(tube, setup.scaleMarks);
  const { x, y } = getHorizontalDirection(view.pose.position);
  const z = (tube.floorZ + tube.surfaceZ) / 2;
  const walls = [-tube.outerRadiusM, tube.outerRadiusM].flatMap(
    (offsetM) => projectPoint(view, { x: -y * offsetM, y: x * offsetM, z }) ?? [],
  );
  const [topPixel, bottomPixel, leftWallPixel, rightWallPixel] = [
    clip.scaleMarks.topPixel,
    clip.scaleMarks.bottomPixel,
    ...walls,
  ].map((pixel) => ({
    x: Math.round(pixel.x),
    y: Math.round(pixel.y),
  }));
  return {
    imageSize: clip.image,
    topPixel,
    bottomPixel,
    leftWallPixel,
    rightWallPixel,
    cameraDistanceMm: roundToCentimetre(tube.distanceM),
    cameraHeightMm: roundToCentimetre(view.pose.position.z),
  };
}
