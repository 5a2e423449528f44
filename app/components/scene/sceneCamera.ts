import type { PerspectiveCamera } from 'three';

import type { CameraFrame } from '@/types/camera';
import type { CameraView, Pose, Size } from '@/types/geometry';
import { getCameraPoseInAnchor } from '@/utils/geometry/pose';
import { getLength } from '@/utils/geometry/vector';
import { createAspectFillMapping, mapImageToView } from '@/utils/geometry/viewMapping';

/** Clip planes relative to the camera's distance, close together for Android's 16-bit depth buffer. */
const NEAR_RATIO = 0.1;
const FAR_RATIO = 30;

/** `pose` maps camera to local; `intrinsics` are in layout points from the view's top-left corner. */
export interface SceneCamera extends CameraView {
  size: Size;
}

type ArFrame = Pick<CameraFrame, 'cameraPose' | 'intrinsics' | 'imageSize'>;

/** The camera that draws the scene, standing at `basePose` in the world, in register with the preview. */
export function createArCamera(frame: ArFrame, basePose: Pose, size: Size): SceneCamera {
  const { fx, fy, cx, cy } = frame.intrinsics;
  const mapping = createAspectFillMapping(frame.imageSize, size);
  const principalPoint = mapImageToView(mapping, { x: cx, y: cy });
  return {
    pose: getCameraPoseInAnchor(frame.cameraPose, basePose),
    intrinsics: {
      fx: fx * mapping.scale,
      fy: fy * mapping.scale,
      cx: principalPoint.x,
      cy: principalPoint.y,
    },
    size,
  };
}

export function applySceneCamera(target: PerspectiveCamera, { pose, intrinsics, size }: SceneCamera): void {
  const { fx, fy, cx, cy } = intrinsics;
  const { x, y, z, w } = pose.orientation;
  const distanceM = getLength(pose.position);
  const near = NEAR_RATIO * distanceM;

  target.position.copy(pose.position);
  target.quaternion.set(x, y, z, w);
  target.updateMatrixWorld();
  target.projectionMatrix.makePerspective(
    (-cx * near) / fx,
    ((size.width - cx) * near) / fx,
    (cy * near) / fy,
    ((cy - size.height) * near) / fy,
    near,
    FAR_RATIO * distanceM,
  );
  target.projectionMatrixInverse.copy(target.projectionMatrix).invert();
}
