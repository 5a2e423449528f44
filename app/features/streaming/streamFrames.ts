import { encodeBase64 } from '@/app/components/camera/jpegUri';
import type { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import type { SpatialSession, Unsubscribe } from '@/types/spatialSession';

export const FRAME_INTERVAL_MS = 100;
/** A point waits behind at most this many frames, however slow the uplink is. */
export const MAX_UNACKNOWLEDGED_FRAME_COUNT = 2;
const MAX_FRAME_DIMENSION_PX = 640;

/**
 * Sends JPEG frames until the returned function is called. The platform encodes them off the
 * JavaScript thread, and a frame is skipped while the encoder or the link is behind.
 */
export function streamFrames(
  session: Pick<SpatialSession, 'captureStill'>,
  client: RealtimeClient,
  channelId: string,
): Unsubscribe {
  let unacknowledgedCount = 0;
  let isEncoding = false;
  let isStopped = false;

  async function sendFrame(): Promise<void> {
    const isLinkReady =
      client.getStatus() === 'connected' && unacknowledgedCount < MAX_UNACKNOWLEDGED_FRAME_COUNT;
    if (isEncoding || !isLinkReady) return;
    isEncoding = true;
    // There is no image while the session is interrupted, which the capture screen reports itself.
    const still = await session.captureStill(MAX_FRAME_DIMENSION_PX).catch(() => null);
    isEncoding = false;
    if (!still || isStopped) return;
    if (client.send({ type: 'frame', channelId, tMs: still.tMs, jpegBase64: encodeBase64(still.jpeg) }))
      unacknowledgedCount++;
  }

  const interval = setInterval(sendFrame, FRAME_INTERVAL_MS);
  const unsubscribe = client.subscribe((message) => {
    const isAnswer =
      message.type === 'frame:received' || (message.type === 'error:role' && message.refusedType === 'frame');
    if (isAnswer) unacknowledgedCount = Math.max(0, unacknowledgedCount - 1);
    if (message.type === 'ready') unacknowledgedCount = 0;
  });
  return () => {
    isStopped = true;
    clearInterval(interval);
    unsubscribe();
  };
}
