import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { getRunStepHref, getWatchHref } from '@/app/features/setup/runRoutes';
import type { RoomDetail } from '@/types/room';

import { useCanUseCamera } from '../roomHooks';
import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';

const { resumeRoom, updateRoom } = roomsApi.endpoints;

/** The room screen's primary action. */
export function RoomAction({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { sendRequest, isPending } = useRequest();
  const canUseCamera = useCanUseCamera(room);
  const roomId = room.id;
  const isClosed = room.state === 'closed';
  if (room.myRole === 'host' && isClosed) {
    return (
      <Button
        icon="lock-open-outline"
        label={t('detail.reopen')}
        isLoading={isPending}
        onPress={() => sendRequest(updateRoom.initiate({ roomId, state: 'open' }))}
      />
    );
  }
  if (room.myRole === 'host' && room.pauseReason) {
    return (
      <Button
        icon="play"
        label={t('detail.resume')}
        isLoading={isPending}
        onPress={() => sendRequest(resumeRoom.initiate({ roomId }))}
      />
    );
  }
  return canUseCamera ? (
    <Button
      icon="videocam"
      label={t('detail.openCapture')}
      disabled={isClosed}
      onPress={() => router.push(getRunStepHref('/capture', roomId))}
    />
  ) : (
    <Button
      icon="eye"
      label={t('menu.watch')}
      disabled={isClosed}
      onPress={() => router.push(getWatchHref(roomId))}
    />
  );
}
