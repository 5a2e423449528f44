import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SyncedVideo, type SyncedVideoProps } from '@/app/components/playback/SyncedVideo';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { Pixel } from '@/types/geometry';
import { mapImageToView, type ViewMapping } from '@/utils/geometry/viewMapping';

interface MarkVideoProps extends Omit<SyncedVideoProps, 'renderOverlay' | 'focus'> {
  /** Where the mark crosses the tube's axis in the current frame; null when it is behind the camera. */
  markPixel: Pixel | null;
}

const ZOOM = 6;
/** The line leaves a gap, so that it does not hide the ball. */
const GAP_HALF_WIDTH = 16;
const LINE_LENGTH = 400;

/** The video magnified around a mark, which stays in the middle as the phone moves. */
export function MarkVideo({ markPixel, ...videoProps }: MarkVideoProps): ReactElement {
  const { colors } = useTheme();

  function renderLine(mapping: ViewMapping): ReactElement | null {
    if (markPixel === null) {
      return null;
    }
    const { x, y } = mapImageToView(mapping, markPixel);
    const path = `M${x - GAP_HALF_WIDTH} ${y}h${-LINE_LENGTH}M${x + GAP_HALF_WIDTH} ${y}h${LINE_LENGTH}`;
    return (
      <>
        <Path d={path} stroke={colors.onLiquid} strokeWidth={3.5} opacity={0.5} />
        <Path d={path} stroke={colors.onCamera} strokeWidth={1.5} />
      </>
    );
  }

  return (
    <SyncedVideo
      {...videoProps}
      focus={markPixel ? { pixel: markPixel, zoom: ZOOM } : undefined}
      renderOverlay={renderLine}
    />
  );
}
