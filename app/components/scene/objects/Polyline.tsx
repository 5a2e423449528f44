import { extend } from '@react-three/fiber';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Line2 } from 'three/addons/lines/Line2.js';
import { LineGeometry } from 'three/addons/lines/LineGeometry.js';
import { LineMaterial } from 'three/addons/lines/LineMaterial.js';

import type { Vector3 } from '@/types/geometry';

import { RENDER_ORDER } from './renderOrder';

const WideLine = extend(Line2);
const WideLineMaterial = extend(LineMaterial);

interface PolylineProps {
  /** At least two. A new array uploads a new buffer. */
  positions: readonly Vector3[];
  color: string;
  widthPx?: number;
  visibleCount?: number;
  renderOrder?: number;
}

/** A line of constant screen width; GL's own lines are one device pixel wide. */
export function Polyline({
  positions,
  color,
  widthPx = 1.5,
  visibleCount = positions.length,
  renderOrder = RENDER_ORDER.annotation,
}: PolylineProps): ReactElement {
  const geometry = useMemo(
    () => new LineGeometry().setPositions(positions.flatMap(({ x, y, z }) => [x, y, z])),
    [positions],
  );
  useEffect(() => () => geometry.dispose(), [geometry]);

  return (
    <WideLine renderOrder={renderOrder}>
      <primitive object={geometry} attach="geometry" instanceCount={Math.max(visibleCount - 1, 0)} />
      <WideLineMaterial color={color} linewidth={widthPx} transparent depthWrite={false} />
    </WideLine>
  );
}
