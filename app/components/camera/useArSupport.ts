import { useEffect, useState } from 'react';

import { useServices } from '@/app/services/ServicesProvider';
import type { SpatialCapabilities, SpatialSession } from '@/types/spatialSession';

/** Leads a phone whose query failed on to `CameraGate`, which reports the failure and offers a retry. */
const ASSUMED_CAPABILITIES: SpatialCapabilities = { availability: 'supported', hasDepthSensor: false };

/** Lets later screens render the previous answer at once. An install or a permission can change it. */
const cachedCapabilities = new WeakMap<SpatialSession, SpatialCapabilities>();

/** Null until the app's first query has settled. */
export function useCapabilities(): SpatialCapabilities | null {
  const { spatialSession } = useServices();
  const [capabilities, setCapabilities] = useState(cachedCapabilities.get(spatialSession) ?? null);
  useEffect(() => {
    void spatialSession
      .getCapabilities()
      .catch(() => ASSUMED_CAPABILITIES)
      .then((result) => {
        cachedCapabilities.set(spatialSession, result);
        setCapabilities(result);
      });
  }, [spatialSession]);
  return capabilities;
}

/** False on a phone that cannot run AR even after an install; null while unknown. */
export function useArSupport(): boolean | null {
  const capabilities = useCapabilities();
  return capabilities && capabilities.availability !== 'unsupported';
}
