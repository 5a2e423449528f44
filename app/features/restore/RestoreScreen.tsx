import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/app/components/useAnnouncement';
import { useRoom } from '@/app/features/rooms/roomHooks';
import { RoomLoader } from '@/app/features/rooms/RoomLoader';
import { getRunStepHref } from '@/app/features/setup/runRoutes';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';

import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation(['restore', 'common']);
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { isLoading, error } = useRoom(roomId);
  const getErrorMessage = useErrorMessage();
  useAnnouncement(isLoading ? t('common:states.loading') : null);
  useAnnouncement(error ? getErrorMessage(error).title : null);

  return (
    <RoomLoader roomId={roomId} title={t('loadingTitle')}>
      {(room) =>
        room.anchor && room.myRole !== null ? (
          // A replaced anchor starts the flow again.
          <RestoreFlow key={room.anchor.calibration.id} room={room} anchor={room.anchor} />
        ) : (
          <Redirect href={getRunStepHref('/capture', roomId)} />
        )
      }
    </RoomLoader>
  );
}
