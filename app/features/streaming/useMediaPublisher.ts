import { useEffect } from 'react';

import type { DropSource } from '@/app/features/capture/useRunPublisher';
import type { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import { useServices } from '@/app/services/ServicesProvider';
import type { TriangleMesh } from '@/types/geometry';

import { streamFrames } from './streamFrames';

/** Sends video frames and the scan mesh to a channel. A null `client` or `channelId` sends nothing. */
export function useMediaPublisher(
  client: RealtimeClient | null,
  channelId: string | null,
  source: DropSource,
  mesh: TriangleMesh | null,
): void {
  const { spatialSession } = useServices();

  useEffect(
    () => (client && channelId ? streamFrames(spatialSession, client, channelId) : undefined),
    [spatialSession, client, channelId],
  );

  useEffect(() => {
    if (!client || !channelId || !mesh) return;
    let isSent = false;
    const subscriptions = [
      client.subscribeToStatus(() => {
        isSent = false;
      }),
      source.subscribeToUpdates(({ status }) => {
        // A mesh can be a megabyte of JSON, which would hold up the detector and the points of a drop.
        if (!isSent && status === 'idle') isSent = client.send({ type: 'mesh', channelId, mesh });
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client, channelId, source, mesh]);
}
