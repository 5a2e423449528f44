import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createApparatus, type SceneModel } from '@/app/components/scene/sceneModel';
import { getFallAt } from '@/app/components/scene/timeline';
import { usePlayback } from '@/app/components/scene/usePlayback';
import { useAppSelector } from '@/app/store/hooks';
import { sampleFall } from '@/utils/physics/simulation';

import { selectConditions, selectFall, selectPlaybackRate } from '../simulationSlice';

/**
 * The scene of the current simulation. The ball is released again when a parameter or `dropCount` changes;
 * with reduced motion, only once `dropCount` is above 0.
 */
export function useSimulationScene(dropCount: number): SceneModel {
  const { params } = useAppSelector(selectConditions);
  const fall = useAppSelector(selectFall);
  const rate = useAppSelector(selectPlaybackRate);
  const isAnimated = !useReducedMotion() || dropCount > 0;
  const endMs = fall?.durationMs ?? 0;
  const { cursorMs, restart } = usePlayback({ startMs: 0, endMs, rate });

  useEffect(() => {
    if (isAnimated) restart();
  }, [isAnimated, restart, fall, dropCount]);

  const apparatus = useMemo(() => createApparatus(params), [params]);
  const positions = useMemo(
    () =>
      (fall ? sampleFall(fall) : []).map(({ tMs, heightM }) => ({
        tMs,
        x: 0,
        y: 0,
        z: apparatus.floorZ + heightM,
      })),
    [fall, apparatus],
  );
  return { apparatus, ...getFallAt(positions, isAnimated ? cursorMs : endMs) };
}
