import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/app/services/ServicesProvider';
import type { CameraFrame } from '@/types/camera';
import type { CameraView } from '@/types/geometry';
import { getCameraPoseInAnchor } from '@/utils/geometry/pose';

/** A frame without its pixels, which are valid only during the frame callback. */
export type FrameMetadata = Omit<CameraFrame, 'luma'>;

/** Calls `listener` for every frame, without rendering. */
export function useCameraFrames(listener: (frame: CameraFrame) => void): void {
  const { spatialSession } = useServices();
  const handleFrame = useEffectEvent(listener);
  useEffect(() => spatialSession.subscribeToFrames((frame) => handleFrame(frame)), [spatialSession]);
}

/** Renders the caller at most once per `intervalMs`, so it belongs in a small leaf component. */
export function useLatestFrame(intervalMs = 30): FrameMetadata | null {
  const [latestFrame, setLatestFrame] = useState<FrameMetadata | null>(null);
  useCameraFrames(({ luma: _luma, ...frame }) => {
    if (!latestFrame || Math.abs(frame.tMs - latestFrame.tMs) >= intervalMs) setLatestFrame(frame);
  });
  return latestFrame;
}

/** The camera in the anchor frame; null while no anchor is tracked. */
export function getAnchorView(frame: FrameMetadata | null): CameraView | null {
  if (!frame?.anchorPose) return null;
  return { pose: getCameraPoseInAnchor(frame.cameraPose, frame.anchorPose), intrinsics: frame.intrinsics };
}
