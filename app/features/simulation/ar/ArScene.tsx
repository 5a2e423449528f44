import { type ReactElement, useMemo } from 'react';

import { useLatestFrame } from '@/app/components/camera/useCameraFrames';
import { createArCamera } from '@/app/components/scene/sceneCamera';
import { SceneCanvas } from '@/app/components/scene/SceneCanvas';
import type { Pose, Size } from '@/types/geometry';

import { useSimulationScene } from './useSimulationScene';

interface ArSceneProps {
  /** Local to world. */
  basePose: Pose;
  viewSize: Size;
  dropCount: number;
}

/** The virtual cylinder over the camera image. Only this component renders on each camera frame. */
export function ArScene({ basePose, viewSize, dropCount }: ArSceneProps): ReactElement | null {
  const model = useSimulationScene(dropCount);
  const frame = useLatestFrame(0);
  const camera = useMemo(
    () => frame && createArCamera(frame, basePose, viewSize),
    [frame, basePose, viewSize],
  );

  return camera && <SceneCanvas model={model} camera={camera} showsGrid={false} />;
}
