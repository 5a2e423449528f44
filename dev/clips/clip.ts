import type { BasePlacement, ScaleHandles } from '@/types/calibration';
import type { CameraFrame, LumaImage } from '@/types/camera';
import type { DetectorSetup } from '@/types/detector';
import type { Intrinsics, Pose, Size } from '@/types/geometry';
import type { Liquid, RunParameters } from '@/types/parameters';
import { createAnchorPose, getCameraPoseInAnchor } from '@/utils/geometry/pose';

/** The contents of a `NAME.clip.json` file: a video with the AR state of each frame. */
export interface Clip {
  /** File name, beside the JSON file. */
  video: string;
  image: Size;
  intrinsics: Intrinsics;
  liquid: Pick<Liquid, 'densityKgM3' | 'refractiveIndex'>;
  params: Omit<RunParameters, 'liquidId'>;
  calibration: BasePlacement;
  /** On frame 0. */
  scaleMarks: ScaleHandles;
  /** Camera to world. */
  frames: (Pose & { tMs: number })[];
}

export function getClipSetup(clip: Clip): DetectorSetup {
  return {
    params: { ...clip.params, liquidId: null },
    liquid: {
      ...clip.liquid,
      name: '',
      viscosityPaS: null,
      tempCoeff: null,
      refTempC: clip.params.tempC,
      thermalExpansionPerK: 0,
    },
    scaleMarks: {
      ...clip.scaleMarks,
      pose: getCameraPoseInAnchor(clip.frames[0], createAnchorPose(clip.calibration)),
      intrinsics: clip.intrinsics,
      imageSize: clip.image,
    },
  };
}

export function createClipFrame(clip: Clip, frameIndex: number, luma: LumaImage): CameraFrame {
  const { tMs, position, orientation } = clip.frames[frameIndex];
  return {
    tMs,
    luma,
    imageSize: clip.image,
    intrinsics: clip.intrinsics,
    cameraPose: { position, orientation },
    anchorPose: createAnchorPose(clip.calibration),
    trackingState: 'normal',
    lightEstimate: null,
    droppedFrameCount: 0,
  };
}
