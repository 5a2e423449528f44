import { useEffect, useEffectEvent } from 'react';

import { useCamera } from '@/app/components/camera/CameraProvider';
import type { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import { RunPublisher } from '@/app/services/realtime/RunPublisher';
import type { RunStatePayload } from '@/types/realtime';
import type { KeyEvent } from '@/types/run';
import type { Unsubscribe } from '@/types/spatialSession';

import type { DropUpdate } from './DropTracker';

type IdentifiedUpdate = DropUpdate & { run: { id: string } | null };

export interface DropSource {
  subscribeToUpdates(listener: (update: IdentifiedUpdate) => void): Unsubscribe;
}

export type DropDescription = Pick<RunStatePayload, 'conditions' | 'scaleMarks' | 'followedRunId'>;

/** Sends this phone's pose, run state and points. A null `client` or `channelId` sends nothing. */
export function useRunPublisher(
  client: RealtimeClient | null,
  channelId: string | null,
  source: DropSource,
  description: DropDescription,
): void {
  const camera = useCamera();
  const getDescription = useEffectEvent(() => description);

  useEffect(() => {
    if (!client || channelId === null) return;
    const publisher = new RunPublisher(client, channelId);
    let events: KeyEvent[] = [];
    const unsubscribe = source.subscribeToUpdates((update) => {
      const { status, run, points } = update;
      const { imageSize } = camera.getState();
      events = status === 'idle' ? [] : [...events, ...update.events];
      if (update.camera && imageSize) publisher.publishPose({ ...update.camera, imageSize });
      publisher.publishState({ ...getDescription(), status, events, runId: run?.id ?? null });
      publisher.publishPoints(points);
    });
    return () => {
      unsubscribe();
      publisher.close();
    };
  }, [client, channelId, source, camera]);
}
