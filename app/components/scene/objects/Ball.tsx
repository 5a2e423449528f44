import { type ReactElement, useMemo } from 'react';

import type { Vector3 } from '@/types/geometry';

import { createSolidMaterial } from './materials';
import { RENDER_ORDER } from './renderOrder';

interface BallProps {
  position: Vector3;
  radiusM: number;
  color: string;
  alpha?: number;
}

export function Ball({ position, radiusM, color, alpha = 1 }: BallProps): ReactElement {
  const material = useMemo(() => createSolidMaterial(color, alpha === 1 ? 1 : 0.2, alpha), [color, alpha]);
  return (
    <mesh position={[position.x, position.y, position.z]} scale={radiusM} renderOrder={RENDER_ORDER.immersed}>
      <sphereGeometry args={[1, 24, 16]} />
      <shaderMaterial {...material} />
    </mesh>
  );
}
