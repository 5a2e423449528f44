import type { ReactElement } from 'react';

import { useTheme } from '@/app/theme/ThemeProvider';
import { ZERO_VECTOR } from '@/utils/geometry/vector';

import { STEEL_COLOR } from '../sceneColors';
import type { SceneModel } from '../sceneModel';
import { Ball } from './Ball';
import { Polyline } from './Polyline';
import { RENDER_ORDER } from './renderOrder';

/** A true-to-scale ball can be two pixels wide, so a halo of this fraction of the tube's height marks it. */
const HALO_RADIUS_RATIO = 0.02;
/** The overlay ball is larger than the measured one, so that both show where they coincide. */
const OVERLAY_RADIUS_RATIO = 1.4;

/** The ball, its trajectory and the overlay ball. */
export function Fall({ model }: { model: SceneModel }): ReactElement {
  const { colors } = useTheme();
  const { apparatus, ball, trajectory, strobePositions, overlay } = model;
  const radiusM = apparatus.ballRadiusM;
  const haloRadiusM = HALO_RADIUS_RATIO * apparatus.rimZ;

  return (
    <>
      {trajectory.positions.length > 1 && (
        <Polyline {...trajectory} color={colors.onCamera} widthPx={1.25} renderOrder={RENDER_ORDER.halo} />
      )}
      {strobePositions.map((position, index) => (
        <Ball key={index} position={position} radiusM={radiusM} color={colors.onLiquid} alpha={0.4} />
      ))}
      {ball && <Ball position={ball} radiusM={radiusM} color={STEEL_COLOR} />}
      {/* Drawn transparent until there is a ball, so that its shader is compiled before a live drop starts. */}
      {haloRadiusM > radiusM && (
        <Ball
          position={ball ?? ZERO_VECTOR}
          radiusM={haloRadiusM}
          color={colors.onCamera}
          alpha={ball ? 0.6 : 0}
          isHollow
        />
      )}
      {overlay && (
        <Ball
          position={overlay.position}
          radiusM={Math.max(OVERLAY_RADIUS_RATIO * radiusM, 0.8 * haloRadiusM)}
          color={colors.reference}
          alpha={0.55}
          renderOrder={RENDER_ORDER.annotation}
        />
      )}
    </>
  );
}
