import { memo, type ReactElement } from 'react';
import { BackSide, DoubleSide, Vector2 } from 'three';

import { useTheme } from '@/app/theme/ThemeProvider';
import { WALL_THICKNESS_M } from '@/utils/geometry/tube';

import { FOOT_COLOR } from '../sceneColors';
import { type Apparatus, getGraduationSpacingM } from '../sceneModel';
import {
  createGlassMaterial,
  createLiquidMaterial,
  createSolidMaterial,
  createSurfaceMaterial,
} from './materials';
import { RENDER_ORDER } from './renderOrder';

const RADIAL_SEGMENT_COUNT = 64;
/** three's lathes and cylinders are built around +y. */
const Y_UP_TO_Z_UP: [number, number, number] = [Math.PI / 2, 0, 0];

/** A bevelled disc with a collar around the tube, as (radius, height) pairs from the outside in. */
function createFootProfile({ footRadiusM, innerRadiusM, floorZ }: Apparatus): Vector2[] {
  const outerRadiusM = innerRadiusM + WALL_THICKNESS_M;
  const flangeM = footRadiusM - outerRadiusM;
  const outline = [
    [1, 0],
    [1, 0.3],
    [0.98, 0.42],
    [0.92, 0.5],
    [0.8, 0.54],
    [0.32, 0.64],
    [0.2, 0.72],
    [0.14, 0.9],
    [0.08, 1],
    [0, 1],
  ];
  const profile = outline.map(
    ([width, height]) => new Vector2(outerRadiusM + width * flangeM, height * floorZ),
  );
  return [...profile, new Vector2(0, floorZ)];
}

function Glass({ apparatus }: { apparatus: Apparatus }): ReactElement {
  const { colors } = useTheme();
  const { innerRadiusM, floorZ, rimZ } = apparatus;
  const outerRadiusM = innerRadiusM + WALL_THICKNESS_M;
  const material = createGlassMaterial({
    color: colors.textMuted,
    markColor: colors.text,
    innerRadiusRatio: innerRadiusM / outerRadiusM,
    floorZ,
    rimZ,
    majorSpacingM: getGraduationSpacingM(apparatus),
  });
  const wall = (
    <cylinderGeometry args={[outerRadiusM, outerRadiusM, rimZ - floorZ, RADIAL_SEGMENT_COUNT, 1, true]} />
  );

  return (
    <>
      <group position={[0, 0, (floorZ + rimZ) / 2]} rotation={Y_UP_TO_Z_UP}>
        <mesh renderOrder={RENDER_ORDER.glassBack}>
          {wall}
          <shaderMaterial {...material} side={BackSide} />
        </mesh>
        <mesh renderOrder={RENDER_ORDER.glassFront}>
          {wall}
          <shaderMaterial {...material} />
        </mesh>
      </group>
      <mesh position={[0, 0, rimZ]} renderOrder={RENDER_ORDER.glassFront}>
        <torusGeometry
          args={[outerRadiusM - WALL_THICKNESS_M / 4, 0.7 * WALL_THICKNESS_M, 12, RADIAL_SEGMENT_COUNT]}
        />
        <shaderMaterial {...createSolidMaterial(colors.textMuted, 0.8, 0.6)} />
      </mesh>
    </>
  );
}

function LiquidColumn({ apparatus }: { apparatus: Apparatus }): ReactElement {
  const { colors } = useTheme();
  const { innerRadiusM, floorZ, surfaceZ } = apparatus;
  const material = createLiquidMaterial(colors.liquid, floorZ, surfaceZ);
  const column = (
    <cylinderGeometry args={[innerRadiusM, innerRadiusM, surfaceZ - floorZ, RADIAL_SEGMENT_COUNT, 1, true]} />
  );

  return (
    <>
      <group position={[0, 0, (floorZ + surfaceZ) / 2]} rotation={Y_UP_TO_Z_UP}>
        <mesh renderOrder={RENDER_ORDER.liquidBack}>
          {column}
          <shaderMaterial {...material} side={BackSide} />
        </mesh>
        <mesh renderOrder={RENDER_ORDER.liquidFront}>
          {column}
          <shaderMaterial {...material} />
        </mesh>
      </group>
      {/* The lower disc is raised off the foot, with which it would share depth values. */}
      {[floorZ + 0.0005, surfaceZ].map((z, index) => (
        <mesh key={index} position={[0, 0, z]} renderOrder={RENDER_ORDER.liquidSurface}>
          <circleGeometry args={[innerRadiusM, RADIAL_SEGMENT_COUNT]} />
          <shaderMaterial {...createSurfaceMaterial(colors.liquid, innerRadiusM)} side={DoubleSide} />
        </mesh>
      ))}
    </>
  );
}

export const Cylinder = memo(function Cylinder({ apparatus }: { apparatus: Apparatus }): ReactElement {
  return (
    <>
      <mesh rotation={Y_UP_TO_Z_UP}>
        <latheGeometry args={[createFootProfile(apparatus), RADIAL_SEGMENT_COUNT]} />
        <shaderMaterial {...createSolidMaterial(FOOT_COLOR, 0.3)} />
      </mesh>
      <LiquidColumn apparatus={apparatus} />
      <Glass apparatus={apparatus} />
    </>
  );
});
