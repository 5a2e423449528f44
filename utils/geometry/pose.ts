import type { BasePlacement } from '@/types/calibration';
import type { Pose, Vector3 } from '@/types/geometry';

import {
  createRotation,
  IDENTITY_QUATERNION,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from './quaternion';
import { addVectors, scaleVector, ZERO_VECTOR } from './vector';

export const IDENTITY_POSE: Pose = { position: ZERO_VECTOR, orientation: IDENTITY_QUATERNION };

const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
const Z_UP_TO_Y_UP = createRotation(X_AXIS, -Math.PI / 2);

/** Maps `point` from the child frame of `pose` to its parent frame. */
export function transformPoint(pose: Pose, point: Vector3): Vector3 {
  return addVectors(rotateVector(pose.orientation, point), pose.position);
}

export function invertPose(pose: Pose): Pose {
  const orientation = invertQuaternion(pose.orientation);
  return { position: scaleVector(rotateVector(orientation, pose.position), -1), orientation };
}

/** The transform that applies `child`, then `parent`. */
export function composePoses(parent: Pose, child: Pose): Pose {
  return {
    position: transformPoint(parent, child.position),
    orientation: multiplyQuaternions(parent.orientation, child.orientation),
  };
}

/** Anchor to world. The vertical component of `directionUnit` is ignored. */
export function createAnchorPose({ centre, directionUnit }: BasePlacement): Pose {
  const heading = createRotation(Y_AXIS, Math.atan2(-directionUnit.z, directionUnit.x));
  return { position: centre, orientation: multiplyQuaternions(heading, Z_UP_TO_Y_UP) };
}

/** The inverse of `createAnchorPose`. */
export function getBasePlacement(anchorPose: Pose): BasePlacement {
  return { centre: anchorPose.position, directionUnit: rotateVector(anchorPose.orientation, X_AXIS) };
}

/** Camera to anchor, from two poses in one world frame. A jump of the world origin cancels. */
export function getCameraPoseInAnchor(cameraPose: Pose, anchorPose: Pose): Pose {
  return composePoses(invertPose(anchorPose), cameraPose);
}
