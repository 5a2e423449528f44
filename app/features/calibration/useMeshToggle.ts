import { useEffect, useState } from 'react';

import { useCapabilities } from '@/app/components/camera/useArSupport';
import { useServices } from '@/app/services/ServicesProvider';

export interface MeshToggle {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Scans a mesh while the caller is mounted and the toggle is on. Null without a depth sensor. */
export function useMeshToggle(): MeshToggle | null {
  const { spatialSession, crashReporter } = useServices();
  const hasDepthSensor = useCapabilities()?.hasDepthSensor === true;
  const [isOn, setIsOn] = useState(true);

  useEffect(() => {
    if (!hasDepthSensor || !isOn) return;
    const reportError = (error: unknown): void => crashReporter.reportError(error);
    spatialSession.setMeshEnabled(true).catch(reportError);
    return () => void spatialSession.setMeshEnabled(false).catch(reportError);
  }, [spatialSession, crashReporter, hasDepthSensor, isOn]);

  return hasDepthSensor ? { isOn, onChange: setIsOn } : null;
}
