import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomLoader } from '@/app/features/rooms/RoomLoader';
import { getRunStepHref } from '@/app/features/setup/runRoutes';

import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation('restore');
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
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
