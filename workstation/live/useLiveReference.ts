import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveRun } from '@/types/realtime';
import { solveBuiltInReference } from '@/utils/analysis/references';

import { createOverlayPoints } from '../replay/overlays';
import type { Overlay } from '../replay/useOverlay';

/** The built-in reference's whole fall, from the moment the ball enters; undefined where there is none. */
export function useLiveReference({
  conditions,
  points,
  events,
}: LiveRun): Pick<Overlay, 'label' | 'points'> | undefined {
  const { t } = useTranslation('workstation');
  const reference = useMemo(() => solveBuiltInReference(conditions), [conditions]);
  return useMemo(
    () =>
      typeof reference === 'string'
        ? undefined
        : { label: t('overlay.builtIn'), points: createOverlayPoints(reference.trajectory, points, events) },
    [reference, points, events, t],
  );
}
