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

  const play = useCallback(
    (reduceMotion: ReduceMotion) => {
      elapsedMs.set(0);
      if (!fall) return;
      const duration = fall.durationMs / rate;
      elapsedMs.set(withTiming(fall.durationMs, { duration, easing: Easing.linear, reduceMotion }));
    },
    [elapsedMs, fall, rate],
  );

  useEffect(() => {
    play(ReduceMotion.System);
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, play]);

  return { elapsedMs, restart: () => play(ReduceMotion.Never) };
}
