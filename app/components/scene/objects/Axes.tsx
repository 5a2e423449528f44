import { memo, type ReactElement } from 'react';

import { useTheme } from '@/app/theme/ThemeProvider';

import { getAxisColors } from '../sceneColors';
import { type Apparatus, getAxisTips } from '../sceneModel';
import { Polyline } from './Polyline';
import { RENDER_ORDER } from './renderOrder';

const ORIGIN = { x: 0, y: 0, z: 0 };

/** The local frame. The z axis is drawn above the rim only, where it cannot hide the trajectory. */
export const Axes = memo(function Axes({ apparatus }: { apparatus: Apparatus }): ReactElement {
  const axisColors = getAxisColors(useTheme().colors);
  const tips = getAxisTips(apparatus);
  const style = { widthPx: 2, renderOrder: RENDER_ORDER.glassBack };

  return (
    <>
      <Polyline {...style} positions={[ORIGIN, tips.x]} color={axisColors.x} />
      <Polyline {...style} positions={[ORIGIN, tips.y]} color={axisColors.y} />
      <Polyline {...style} positions={[{ ...ORIGIN, z: apparatus.rimZ }, tips.z]} color={axisColors.z} />
    </>
  );
});
