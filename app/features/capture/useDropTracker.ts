import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/app/services/ServicesProvider';
import type { ScaleMarks } from '@/types/calibration';
import type { CaptureStatus } from '@/types/detector';
import type { Conditions } from '@/types/parameters';

import { DropTracker } from './DropTracker';

/** A tracker that processes frames while the caller is mounted. New arguments replace it. */
export function useDropTracker(conditions: Conditions, scaleMarks: ScaleMarks): DropTracker {
  const { spatialSession, createDetector } = useServices();
  const tracker = useMemo(
    () => new DropTracker(spatialSession, () => createDetector({ ...conditions, scaleMarks })),
    [spatialSession, createDetector, conditions, scaleMarks],
  );
  useEffect(() => tracker.connect(), [tracker]);
  return tracker;
}

/** Renders the caller only when the status changes. */
export function useCaptureStatus(tracker: DropTracker): CaptureStatus {
  return useSyncExternalStore(tracker.subscribeToUpdates, tracker.getStatus);
}
