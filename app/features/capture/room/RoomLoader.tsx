import type { ReactElement } from 'react';

import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { Skeleton, SkeletonList } from '@/app/components/Skeleton';
import { useRoom } from '@/app/features/rooms/roomHooks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { RoomDetail } from '@/types/room';

interface RoomLoaderProps {
  roomId: string;
  /** Of the loading and error screens. */
  title: string;
  children(room: RoomDetail): ReactElement;
}

export function RoomLoader({ roomId, title, children }: RoomLoaderProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { data: room, error, refetch } = useRoom(roomId);
  const isRemoved = error?.kind === 'notFound';
  if (room && !isRemoved) return children(room);
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState {...getErrorMessage(error)} onRetry={isRemoved ? undefined : refetch} />
      ) : (
        <>
          <Skeleton height={280} />
          <SkeletonList rowCount={3} />
        </>
      )}
    </Screen>
  );
}
