import { type RefObject, useRef } from 'react';

import { type FrameMetadata, useCameraFrames } from '@/app/components/camera/useCameraFrames';

/** The latest frame for event handlers; it never renders the caller. */
export function useLatestFrameRef(): RefObject<FrameMetadata | null> {
  const frameRef = useRef<FrameMetadata | null>(null);
  useCameraFrames(({ luma: _luma, ...frame }) => {
    frameRef.current = frame;
  });
  return frameRef;
}
