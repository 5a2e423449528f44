import { useEffect, useState } from 'react';

import { useServices } from '@/app/services/ServicesProvider';
import type { SpatialCapabilities } from '@/types/spatialSession';

/** Null until the query has answered. A failed query is left to `CameraGate`, which offers a retry. */
export function useCapabilities(): SpatialCapabilities | null {
  const { spatialSession } = useServices();
  const [capabilities, setCapabilities] = useState<SpatialCapabilities | null>(null);
  useEffect(() => {
    spatialSession.getCapabilities().then(setCapabilities, () => setCapabilities(null));
  }, [spatialSession]);
  return capabilities;
}

/** False on a phone that cannot run AR even after an install; null while unknown. */
export function useArSupport(): boolean | null {
  const capabilities = useCapabilities();
  return capabilities && capabilities.availability !== 'unsupported';
}
