import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { BufferGeometry, Float32BufferAttribute } from 'three';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { TriangleMesh, Vector3 } from '@/types/geometry';

import { RENDER_ORDER } from './renderOrder';

interface ScanMeshProps {
  mesh: TriangleMesh;
  origin: Vector3;
}

/** The scanned surroundings as a wireframe, so that they never hide the cylinder. */
export const ScanMesh = memo(function ScanMesh({ mesh, origin }: ScanMeshProps): ReactElement {
  const { colors } = useTheme();
  const geometry = useMemo(
    () =>
      new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(mesh.positions, 3))
        .setIndex(mesh.indices),
    [mesh],
  );
  useEffect(() => () => geometry.dispose(), [geometry]);

  return (
    <mesh geometry={geometry} position={[origin.x, origin.y, origin.z]} renderOrder={RENDER_ORDER.scan}>
      <meshBasicMaterial color={colors.primary} opacity={0.14} transparent depthWrite={false} wireframe />
    </mesh>
  );
});
