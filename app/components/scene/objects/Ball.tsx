import { type ReactElement, useMemo } from 'react';
import { BackSide, FrontSide } from 'three';

import type { Vector3 } from '@/types/geometry';

import { createSolidMaterial } from './materials';
import { RENDER_ORDER } from './renderOrder';

interface BallProps {
  position: Vector3;
  radiusM: number;
  color: string;
  alpha?: number;
  /** Draws only the far half, which leaves whatever is inside unobscured. */
  isHollow?: boolean;
  renderOrder?: number;
}

export function Ball({
  position,
  radiusM,
  color,
  alpha = 1,
  isHollow = false,
  renderOrder = RENDER_ORDER.immersed,
}: BallProps): ReactElement {
  const material = useMemo(() => createSolidMaterial(color, alpha === 1 ? 1 : 0.2, alpha), [color, alpha]);
  return (
    <mesh position={[position.x, position.y, position.z]} scale={radiusM} renderOrder={renderOrder}>
      <sphereGeometry args={[1, 24, 16]} />
      <shaderMaterial {...material} side={isHollow ? BackSide : FrontSide} />
    </mesh>
  );
}
