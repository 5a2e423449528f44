import { type ReactElement, useMemo } from 'react';
import { DoubleSide } from 'three';

import type { CameraView, Vector3 } from '@/types/geometry';

import { Polyline } from './Polyline';
import { RENDER_ORDER } from './renderOrder';

const DEPTH_M = 0.06;

/** The edges of a pyramid with its apex at the origin, as one continuous line. */
function createOutline(halfWidthM: number, halfHeightM: number): Vector3[] {
  const apex = { x: 0, y: 0, z: 0 };
  const [topLeft, topRight, bottomRight, bottomLeft] = [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([signX, signY]) => ({ x: signX * halfWidthM, y: signY * halfHeightM, z: -DEPTH_M }));
  return [topLeft, topRight, bottomRight, bottomLeft, topLeft, apex, topRight, bottomRight, apex, bottomLeft];
}

/** A phone's position and field of view. */
export function Frustum({ view, color }: { view: CameraView; color: string }): ReactElement {
  const { position, orientation } = view.pose;
  const halfWidthM = (DEPTH_M * view.intrinsics.cx) / view.intrinsics.fx;
  const halfHeightM = (DEPTH_M * view.intrinsics.cy) / view.intrinsics.fy;
  const outline = useMemo(() => createOutline(halfWidthM, halfHeightM), [halfWidthM, halfHeightM]);

  return (
    <group
      position={[position.x, position.y, position.z]}
      quaternion={[orientation.x, orientation.y, orientation.z, orientation.w]}
    >
      <Polyline positions={outline} color={color} />
      <mesh
        position={[0, 0, -DEPTH_M]}
        scale={[2 * halfWidthM, 2 * halfHeightM, 1]}
        renderOrder={RENDER_ORDER.annotation}
      >
        <planeGeometry />
        <meshBasicMaterial color={color} opacity={0.16} transparent depthWrite={false} side={DoubleSide} />
      </mesh>
    </group>
  );
}
