import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { selectBench } from '@/app/features/setup/benchSlice';
import { useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useAppSelector } from '@/app/store/hooks';

import { CaptureView } from './CaptureView';
import { RoomCaptureScreen } from './room/RoomCaptureScreen';

export function CaptureScreen(): ReactElement {
  const roomId = useRoomIdParam();
  return roomId === null ? <SoloCaptureScreen /> : <RoomCaptureScreen roomId={roomId} />;
}

function SoloCaptureScreen(): ReactElement {
  const { setup, base } = useAppSelector(selectBench);
  if (setup?.roomId !== null) return <Redirect href="/setup" />;
  if (!base) return <Redirect href="/calibrate" />;
  return (
    <CameraGate>
      <CameraViewport>
        <CaptureView setup={setup} base={base} />
      </CameraViewport>
    </CameraGate>
  );
}
