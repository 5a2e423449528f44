import { type ReactElement, useMemo, useState } from 'react';

import { useCameraFrames } from '@/app/components/camera/useCameraFrames';
import { type ArFrame, createArCamera } from '@/app/components/scene/sceneCamera';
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
  const [frame, setFrame] = useState<ArFrame | null>(null);
  useCameraFrames(({ cameraPose, intrinsics, imageSize }) => setFrame({ cameraPose, intrinsics, imageSize }));
  const camera = useMemo(
    () => frame && createArCamera(frame, basePose, viewSize),
    [frame, basePose, viewSize],
  );

  return camera && <SceneCanvas model={model} camera={camera} showsGrid={false} />;
}
