import { useCallback, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { FallMotion } from '@/types/analysis';

interface FallClock {
  /** Simulated time since release. */
  elapsedMs: SharedValue<number>;
  restart(): void;
}

/**
 * Plays the fall on the UI thread, again whenever `fall` or `rate` changes. With reduced motion it shows the
 * finished fall, and moves only on `restart`.
 */
export function useFallClock(fall: FallMotion | null, rate: number): FallClock {
  const elapsedMs = useSharedValue(0);

  const playFall = useCallback(
    (reduceMotion: ReduceMotion) => {
      elapsedMs.set(0);
      if (!fall) return;
      const duration = fall.durationMs / rate;
      elapsedMs.set(withTiming(fall.durationMs, { duration, easing: Easing.linear, reduceMotion }));
    },
    [elapsedMs, fall, rate],
  );

  useEffect(() => {
    playFall(ReduceMotion.System);
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, playFall]);

  return { elapsedMs, restart: () => playFall(ReduceMotion.Never) };
}
