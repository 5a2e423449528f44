import { useEffect, useState } from 'react';

import type { KeyEvent, TrackPoint } from '@/types/run';
import type { Unsubscribe } from '@/types/spatialSession';
import { estimateLiveSpeed, type LiveSpeed } from '@/utils/analysis/liveSpeed';

import type { DropUpdate } from './DropTracker';

/** Figures that change faster than this cannot be read. */
const RENDER_INTERVAL_MS = 200;
const RECENT_POINT_COUNT = 120;
const SPEED_HISTORY_LENGTH = 60;

export type ReadoutUpdate = Pick<DropUpdate, 'status' | 'points' | 'events'>;
export type SubscribeToDrop = (listener: (update: ReadoutUpdate) => void) => Unsubscribe;

/** The figures shown during a drop. Its size is bounded however long the drop lasts. */
export interface DropReadout {
  recentPoints: TrackPoint[];
  pointCount: number;
  /** Since the first point. */
  elapsedMs: number;
  speed: LiveSpeed | null;
  speedHistory: number[];
  events: KeyEvent[];
}

export const EMPTY_READOUT: DropReadout = {
  recentPoints: [],
  pointCount: 0,
  elapsedMs: 0,
  speed: null,
  speedHistory: [],
  events: [],
};

/** Returns `readout` itself when the update changes nothing. */
export function updateReadout(readout: DropReadout, { status, points, events }: ReadoutUpdate): DropReadout {
  if (status === 'idle' || status === 'armed') return EMPTY_READOUT;
  if (points.length === 0 && events.length === 0) return readout;

  const recentPoints = [...readout.recentPoints, ...points].slice(-RECENT_POINT_COUNT);
  const previousMs = (readout.recentPoints.at(-1) ?? points[0])?.tMs ?? 0;
  // The ball's braking at the floor would replace the speed that the user wants to read.
  const speed = status === 'done' ? readout.speed : estimateLiveSpeed(recentPoints);
  return {
    recentPoints,
    pointCount: readout.pointCount + points.length,
    elapsedMs: readout.elapsedMs + (recentPoints.at(-1)?.tMs ?? 0) - previousMs,
    speed,
    speedHistory: speed ? [...readout.speedHistory, speed.velocity].slice(-SPEED_HISTORY_LENGTH) : [],
    events: [...readout.events, ...events],
  };
}

/** Renders the caller a few times a second while the ball falls, so it belongs in a leaf component. */
export function useDropReadout(subscribe: SubscribeToDrop): DropReadout {
  const [readout, setReadout] = useState(EMPTY_READOUT);
  useEffect(() => {
    let pendingUpdate: ReadoutUpdate | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function applyPendingUpdate(): void {
      const update = pendingUpdate;
      pendingUpdate = null;
      if (update) setReadout((previous) => updateReadout(previous, update));
    }
    const unsubscribe = subscribe(({ status, points, events }) => {
      if (pendingUpdate?.status !== status) {
        applyPendingUpdate();
        clearTimeout(timer);
        timer = setTimeout(applyPendingUpdate, RENDER_INTERVAL_MS);
      }
      pendingUpdate = {
        status,
        points: [...(pendingUpdate?.points ?? []), ...points],
        events: [...(pendingUpdate?.events ?? []), ...events],
      };
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [subscribe]);
  return readout;
}
