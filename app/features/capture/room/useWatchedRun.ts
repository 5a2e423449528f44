import { useEffect, useRef, useState } from 'react';

import type { ScenePhone } from '@/app/components/scene/sceneModel';
import { useLiveRuns, useRoomMessages } from '@/app/features/rooms/roomHooks';

import { findLeadingRun, type LeadingRun } from './leadingRun';

const RENDER_INTERVAL_MS = 200;

interface WatchState {
  /** The latest drop; it stays after its phone has moved on. */
  run: LeadingRun | null;
  phones: ScenePhone[];
  /** The latest run that the server has stored. */
  storedRunId: string | null;
}

/** Messages arrive at 15 Hz from each phone; the caller renders at most five times a second. */
export function useWatchedRun(roomId: string): WatchState {
  const [state, setState] = useState<WatchState>({ run: null, phones: [], storedRunId: null });
  const latestState = useRef(state);

  useLiveRuns(roomId, (runs) => {
    const { run: previousRun, phones } = latestState.current;
    const endedRun = previousRun?.points.length ? { ...previousRun, status: 'done' as const } : null;
    latestState.current = {
      ...latestState.current,
      run: findLeadingRun(runs) ?? endedRun,
      phones: phones.filter(({ id }) => runs.some(({ sender }) => sender.deviceId === id)),
    };
  });

  useRoomMessages(
    roomId,
    (message) => {
      const current = latestState.current;
      if (message.type === 'run:changed' && message.runId === current.run?.runId) {
        latestState.current = { ...current, storedRunId: message.state === null ? null : message.runId };
      }
      if (message.type === 'pose' && current.run && current.run.status !== 'done') {
        const { sender, pose, intrinsics } = message;
        const phone = { id: sender.deviceId, label: sender.displayName, view: { pose, intrinsics } };
        const phones = [...current.phones.filter(({ id }) => id !== phone.id), phone];
        latestState.current = { ...current, phones: phones.sort((a, b) => a.id.localeCompare(b.id)) };
      }
    },
    { receivesPoses: true },
  );

  useEffect(() => {
    const interval = setInterval(() => setState(latestState.current), RENDER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return state;
}
