import type { PropsWithChildren, ReactElement } from 'react';

import { CameraTopBar } from '@/app/components/camera/CameraTopBar';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { TrackingAdvice } from '@/app/components/camera/TrackingAdvice';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';

import { DetectionOverlay } from './DetectionOverlay';
import type { DropTracker } from './DropTracker';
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
  return (
    <>
      <CameraOverlay>
        {({ mapping }) => isLocated && <DetectionOverlay tracker={tracker} mapping={mapping} />}
      </CameraOverlay>
      <CameraTopBar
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
