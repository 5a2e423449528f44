import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { RoomLoader } from '@/app/features/rooms/RoomLoader';
import { selectBench } from '@/app/features/setup/benchSlice';
import { getRestoreHref, getRunStepHref } from '@/app/features/setup/runRoutes';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';
import { useAppSelector } from '@/app/store/hooks';
import type { RoomDetail } from '@/types/room';

import { RoomCaptureView } from './RoomCaptureView';
import { WatchScreen } from './WatchScreen';

export function RoomCaptureScreen({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <RoomLoader roomId={roomId} title={t('detail.title')}>
      {(room) => <RoomCaptureRouter room={room} />}
    </RoomLoader>
  );
}

/** Leads to whichever step this phone still needs: set-up, calibration, restore, or none. */
function RoomCaptureRouter({ room }: { room: RoomDetail }): ReactElement {
  const { setup } = useAppSelector(selectBench);
  const locatedBase = useLocatedBase();
  // Fixed on entry: an interruption must not take the screen away from a run that is being saved.
  const [base] = useState(locatedBase?.roomId === room.id ? locatedBase : null);
  const isWatching = useLocalSearchParams<{ mode?: string }>().mode === 'watch';
  const isSupported = useArSupport();
  const isObserver = room.recordingBlock === 'observer';
  const roomSetup = setup?.roomId === room.id ? setup : null;
  const conditions = roomSetup?.conditions ?? (isObserver ? room.anchor?.conditions : null);

  if (isWatching || isSupported === false) return <WatchScreen room={room} />;
  if (base && conditions) {
    return (
      <CameraGate>
        <CameraViewport>
          <RoomCaptureView room={room} base={base} conditions={conditions} />
        </CameraViewport>
      </CameraGate>
    );
  }
  if (isObserver) return <WatchScreen room={room} />;
  if (isSupported === null) return <></>;
  if (room.anchor && !base) return <Redirect href={getRestoreHref(room.id)} />;
  return <Redirect href={getRunStepHref(roomSetup ? '/calibrate' : '/setup', room.id)} />;
}
