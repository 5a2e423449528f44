import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BasePlacement } from '@/types/calibration';
import type { LumaImage } from '@/types/camera';
import type { Intrinsics, Pixel, Pose, Size } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';
import type { RestoreInput } from '@/types/restore';
import { createAnchorPose, getCameraPoseInAnchor } from '@/utils/geometry/pose';
import { intersectPlane, unprojectPixel } from '@/utils/geometry/projection';
import { createUnknownLiquid } from '@/utils/physics/liquids';

import { decodeVideo } from './decodeVideo';

interface RestorePair {
  image: Size;
  intrinsics: Intrinsics;
  liquid: { densityKgM3: number; refractiveIndex: number };
  params: Omit<RunParameters, 'liquidId'>;
  reference: Pose & { file: string; calibration: BasePlacement };
  live: Pose & { file: string; planeY: number; baseTapPixel: Pixel };
}

async function decodeImage(filePath: string, size: Size): Promise<LumaImage> {
  for await (const luma of decodeVideo(filePath, size)) {
    return { ...luma, pixels: luma.pixels.slice() };
  }
  throw new Error(`${filePath} contains no image.`);
}

/** Reads a NAME.pair.json and its two images. */
export async function readRestorePair(pairPath: string): Promise<RestoreInput> {
  const { image, intrinsics, liquid, params, reference, live }: RestorePair = JSON.parse(
    readFileSync(pairPath, 'utf8'),
  );
  const directory = path.dirname(pairPath);
  const liveView = { pose: live, intrinsics };
  const tappedCentre = intersectPlane(
    unprojectPixel(liveView, live.baseTapPixel),
    { x: 0, y: live.planeY, z: 0 },
    { x: 0, y: 1, z: 0 },
  );
  if (tappedCentre === null) {
    throw new Error(`The ray through baseTapPixel misses the plane at planeY=${live.planeY}.`);
  }
  return {
    reference: {
      luma: await decodeImage(path.join(directory, reference.file), image),
      view: { pose: getCameraPoseInAnchor(reference, createAnchorPose(reference.calibration)), intrinsics },
    },
    live: { luma: await decodeImage(path.join(directory, live.file), image), view: liveView, tappedCentre },
    conditions: {
      params: { ...params, liquidId: null },
      liquid: { ...createUnknownLiquid(liquid.densityKgM3, params.tempC), ...liquid },
    },
  };
}
