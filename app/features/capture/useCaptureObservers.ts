import { useCalibrationMesh } from '@/app/features/library/hooks';
import { useRealtimeClient } from '@/app/features/rooms/RealtimeProvider';
import { useRoom } from '@/app/features/rooms/roomHooks';
import type { WorkstationStatus } from '@/app/features/streaming/pairingRequests';
import { useBufferedSource } from '@/app/features/streaming/useBufferedSource';
import { useMediaPublisher } from '@/app/features/streaming/useMediaPublisher';
import { usePairingConnection } from '@/app/features/streaming/usePairingConnection';

import { type DropDescription, type DropSource, useRunPublisher } from './useRunPublisher';

interface ObservedCapture extends DropDescription {
  /** The room to publish to. */
  roomId: string | null;
  calibrationId: string;
}

/**
 * Streams a capture to its room and to the paired workstation. Video goes only where it is watched.
 * Returns the status to show, which is null while there is no workstation to stream to.
 */
export function useCaptureObservers(
  source: DropSource,
  { roomId, calibrationId, ...description }: ObservedCapture,
): WorkstationStatus | null {
  const mesh = useCalibrationMesh(calibrationId).data ?? null;

  const { client, channelId, status } = usePairingConnection();
  useRunPublisher(client, channelId, useBufferedSource(source), description);
  useMediaPublisher(client, status === 'connected' ? channelId : null, source, mesh);

  const isRoomFollowed = useRoom(roomId).data?.hasFrameSubscriber ?? false;
  const roomClient = useRealtimeClient();
  useRunPublisher(roomClient, roomId, source, description);
  useMediaPublisher(roomClient, isRoomFollowed ? roomId : null, source, mesh);

  return isRoomFollowed ? 'connected' : status;
}
