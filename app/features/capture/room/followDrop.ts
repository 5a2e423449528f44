import type { RunView } from '@/types/run';
import type { SpatialSession } from '@/types/spatialSession';

import type { DropTracker } from '../DropTracker';

/** Tracks a drop without recording it. Resolves at the bottom, on `tracker.stop()` or on an interruption. */
export async function followDrop(
  session: SpatialSession,
  tracker: DropTracker,
): Promise<Pick<RunView, 'observations' | 'events'>> {
  const view: Pick<RunView, 'observations' | 'events'> = { observations: [], events: [] };
  const unsubscribeFromEvents = session.subscribeToEvents(({ kind }) => {
    if (kind === 'interrupted' || kind === 'failed') tracker.stop();
  });
  const tracking = new Promise<void>((resolve) => {
    const unsubscribe = tracker.subscribeToUpdates(({ status, observations, events }) => {
      view.observations.push(...observations);
      view.events.push(...events);
      if (status !== 'done') return;
      unsubscribe();
      resolve();
    });
  });

  tracker.arm();
  try {
    await session.setCameraLocked(true);
    await tracking;
  } finally {
    unsubscribeFromEvents();
    tracker.stop();
    await session.setCameraLocked(false);
  }
  return view;
}
