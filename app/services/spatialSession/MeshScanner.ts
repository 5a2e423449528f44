import type { Pose, TriangleMesh, Vector3 } from '@/types/geometry';
import type { NativeDepthMap, NativeFunctions, NativeMeshAnchor } from '@/types/nativeSpatialSession';
import { triangulateDepthImage } from '@/utils/camera/depthMesh';
import { addDepthPatch, mergePatches, type MeshPatch } from '@/utils/camera/scanMesh';
import { IDENTITY_POSE } from '@/utils/geometry/pose';

import { decodeIntrinsics, decodePose } from './nativeEncoding';

function decodeMeshAnchor({ pose, vertices, indices }: NativeMeshAnchor): MeshPatch {
  // `slice` gives each array an aligned buffer of its own length.
  return {
    pose: decodePose(pose),
    positions: new Float32Array(vertices.slice().buffer),
    indices: new Uint32Array(indices.slice().buffer),
  };
}

function decodeDepthMap({ cameraPose, intrinsics, ...image }: NativeDepthMap): MeshPatch {
  const mesh = triangulateDepthImage({ ...image, intrinsics: decodeIntrinsics(intrinsics) });
  return { pose: decodePose(cameraPose), ...mesh };
}

/** The scan of one started session: ARKit's own mesh, or ARCore's depth maps triangulated and collected. */
export class MeshScanner {
  /** As it was set, since the frames report a new anchor with a delay. */
  anchorPose: Pose | null = null;

  private patches: MeshPatch[] = [];
  private isEnabled = false;

  constructor(private readonly native: NativeFunctions) {}

  async setEnabled(isEnabled: boolean): Promise<void> {
    await this.native.setMeshEnabled(isEnabled);
    this.isEnabled = isEnabled;
  }

  /** While scanning is disabled, the last patches remain. */
  async updatePatches(): Promise<void> {
    if (!this.isEnabled) return;
    const meshAnchors = await this.native.getMeshAnchors?.();
    if (meshAnchors) this.patches = meshAnchors.map(decodeMeshAnchor);
    const depthMap = await this.native.getDepthMap?.();
    if (depthMap) this.patches = addDepthPatch(this.patches, decodeDepthMap(depthMap));
  }

  getMesh(cameraPosition: Vector3): TriangleMesh | null {
    return mergePatches(
      this.patches,
      this.anchorPose ?? IDENTITY_POSE,
      this.anchorPose?.position ?? cameraPosition,
    );
  }
}
