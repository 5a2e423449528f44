import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useCamera } from './CameraProvider';

/** Keeps the session running, and the screen on, while the caller is mounted. Needs the camera permission. */
export function useRetainedCamera(): void {
  const camera = useCamera();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => camera.retain(), [camera]);
}
