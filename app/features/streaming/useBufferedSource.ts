import { useEffect, useMemo, useRef } from 'react';

import type { DropSource } from '@/app/features/capture/useRunPublisher';
import type { KeyEvent, TrackPoint } from '@/types/run';

/** `source`, except that a listener which subscribes during a drop also receives its earlier points and events. */
export function useBufferedSource(source: DropSource): DropSource {
  const history = useRef<{ points: TrackPoint[]; events: KeyEvent[] }>({ points: [], events: [] });

  useEffect(
    () =>
      source.subscribeToUpdates(({ status, points, events }) => {
        if (status === 'idle') history.current = { points: [], events: [] };
        history.current.points.push(...points);
        history.current.events.push(...events);
      }),
    [source],
  );

  return useMemo(
    () => ({
      subscribeToUpdates(listener) {
        const points = [...history.current.points];
        const events = [...history.current.events];
        return source.subscribeToUpdates((update) =>
          listener({
            ...update,
            points: [...points.splice(0), ...update.points],
            events: [...events.splice(0), ...update.events],
          }),
        );
      },
    }),
    [source],
  );
}
