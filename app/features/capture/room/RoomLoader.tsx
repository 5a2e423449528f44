import type { ReactElement } from 'react';

import { Screen } from '@/app/components/Screen';
import { LoadState } from '@/app/features/rooms/LoadState';
import { useRoom } from '@/app/features/rooms/roomHooks';
import type { RoomDetail } from '@/types/room';

interface RoomLoaderProps {
  roomId: string;
  /** Of the loading and error screens. */
  title: string;
  children(room: RoomDetail): ReactElement;
}

export function RoomLoader({ roomId, title, children }: RoomLoaderProps): ReactElement {
  const { data: room, error, refetch } = useRoom(roomId);
  if (room && error?.kind !== 'notFound') return children(room);
  return (
    <Screen title={title}>
      <LoadState error={error} refetch={refetch} />
    </Screen>
  );
}
