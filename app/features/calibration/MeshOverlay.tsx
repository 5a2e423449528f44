import type { ReactElement } from 'react';

import { useLatestFrame } from '@/app/components/camera/useCameraFrames';
import { ScanMesh } from '@/app/components/scene/objects/ScanMesh';
import { ProjectedCanvas } from '@/app/components/scene/ProjectedCanvas';
import { createArCamera } from '@/app/components/scene/sceneCamera';
import type { CameraFrame } from '@/types/camera';
import type { Pose, Size, TriangleMesh } from '@/types/geometry';
import { IDENTITY_POSE } from '@/utils/geometry/pose';
import { subtractVectors } from '@/utils/geometry/vector';

/**
 * The scene's clip planes scale with the camera's distance from the origin, which is zero when a session
 * starts. Camera and mesh are therefore shifted together until the camera stands here.
 */
const CAMERA_POSITION = { x: 0, y: 0, z: 0.5 };

type ProjectedFrame = Pick<CameraFrame, 'cameraPose' | 'intrinsics' | 'imageSize'>;

interface MeshOverlayProps {
  /** In the anchor frame, or in the world frame while there is no anchor. */
  mesh: TriangleMesh;
  viewSize: Size;
}

export function MeshOverlay(props: MeshOverlayProps): ReactElement | null {
  const frame = useLatestFrame();
  return frame && <ProjectedMesh {...props} frame={frame} meshPose={frame.anchorPose ?? IDENTITY_POSE} />;
}

/** `meshPose` maps the mesh to the parent frame of `frame.cameraPose`. */
export function ProjectedMesh(
  props: MeshOverlayProps & { frame: ProjectedFrame; meshPose: Pose },
): ReactElement {
  const { mesh, viewSize, frame, meshPose } = props;
  const camera = createArCamera(frame, meshPose, viewSize);
  return (
    <ProjectedCanvas camera={{ ...camera, pose: { ...camera.pose, position: CAMERA_POSITION } }}>
      <ScanMesh mesh={mesh} origin={subtractVectors(CAMERA_POSITION, camera.pose.position)} />
    </ProjectedCanvas>
  );
}
