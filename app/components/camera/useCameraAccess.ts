import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/app/services/ServicesProvider';
import type { Services } from '@/types/services';

export type CameraAccess =
  'checking' | 'granted' | 'undetermined' | 'blocked' | 'needsInstall' | 'unsupported' | 'failed';

interface CameraAccessState {
  access: CameraAccess;
  /** Performs the step that leads out of the current state. */
  requestAccess(): void;
}

async function readAccess({ spatialSession, cameraPermission }: Services): Promise<CameraAccess> {
  const { availability } = await spatialSession.getCapabilities();
  return availability === 'supported' ? cameraPermission.getStatus() : availability;
}

export function useCameraAccess(): CameraAccessState {
  const services = useServices();
  const [access, setAccess] = useState<CameraAccess>('checking');

  const refreshAfter = useCallback(
    (step?: Promise<unknown>) => {
      Promise.resolve(step)
        .then(() => readAccess(services))
        .then(setAccess, (error: unknown) => {
          services.crashReporter.reportError(error);
          setAccess('failed');
        });
    },
    [services],
  );

  useEffect(() => {
    if (access === 'granted') return;
    if (access === 'checking') refreshAfter();
    // The user returns from Settings or the store without any other event.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshAfter());
    return () => subscription.remove();
  }, [access, refreshAfter]);

  function requestAccess(): void {
    if (access === 'undetermined') refreshAfter(services.cameraPermission.request());
    else if (access === 'blocked') refreshAfter(services.cameraPermission.openSettings());
    else if (access === 'needsInstall') refreshAfter(services.spatialSession.requestInstall());
    else refreshAfter();
  }

  return { access, requestAccess };
}
