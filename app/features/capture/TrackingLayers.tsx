import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PANEL_CORNER_RADIUS } from '@/app/components/camera/CameraPanel';
import { CameraTopBar } from '@/app/components/camera/CameraTopBar';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { TrackingAdvice } from '@/app/components/camera/TrackingAdvice';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';
import type { Rectangle, Size } from '@/types/geometry';

import { DetectionOverlay } from './DetectionOverlay';
import type { DropTracker } from './DropTracker';
import type { LabelArea } from './labelLayout';
import { SpeedCard } from './SpeedCard';
import { StatusChip } from './StatusChip';
import { useCaptureStatus } from './useDropTracker';

/** Everything that a capture draws on the camera image. `children` go under the status chip. */
export function TrackingLayers({
  tracker,
  children,
}: PropsWithChildren<{ tracker: DropTracker }>): ReactElement {
  const status = useCaptureStatus(tracker);
  const isLocated = useLocatedBase() !== null;
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [columns, setColumns] = useState<Record<string, Rectangle>>({});

  /** The screen above the panel, relative to an image that is centred in it. */
  function getLabelArea(viewSize: Size): LabelArea {
    const x = (viewSize.width - width) / 2;
    return {
      bounds: { x, y: top, width, height: viewSize.height - top - PANEL_CORNER_RADIUS },
      obstacles: Object.values(columns).map((column) => ({ ...column, x: column.x + x })),
    };
  }

  return (
    <>
      <CameraOverlay>
        {({ mapping, viewSize }) =>
          isLocated && (
            <DetectionOverlay tracker={tracker} mapping={mapping} labelArea={getLabelArea(viewSize)} />
          )
        }
      </CameraOverlay>
      <CameraTopBar
        onColumnLayout={(side, bounds) => setColumns((previous) => ({ ...previous, [side]: bounds }))}
        leading={
          <>
            <TrackingAdvice />
            <SpeedCard subscribe={tracker.subscribeToUpdates} />
          </>
        }
      >
        <StatusChip status={status} />
        {children}
      </CameraTopBar>
    </>
  );
}
