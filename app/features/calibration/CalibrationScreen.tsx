import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { useRoom } from '@/app/features/rooms/roomHooks';
import { baseCalibrated, type CalibratedBase, selectBench } from '@/app/features/setup/benchSlice';
import { getRunStepHref, useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { CalibrationFlow } from './CalibrationFlow';
import { useAnchorSharing } from './useAnchorSharing';

export function CalibrationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const roomId = useRoomIdParam();
  const { setup } = useAppSelector(selectBench);
  const room = useRoom(roomId).data;
  const shareAnchor = useAnchorSharing();
  const setupHref = getRunStepHref('/setup', roomId);
  const captureHref = getRunStepHref('/capture', roomId);
  if (room?.recordingBlock === 'observer') return <Redirect href={captureHref} />;
  if (setup?.roomId !== roomId) return <Redirect href={setupHref} />;
  const { conditions } = setup;

  async function openCapture(base: Omit<CalibratedBase, 'roomId'>): Promise<void> {
    if (room && !(await shareAnchor(room, base, conditions))) return;
    dispatch(baseCalibrated({ ...base, roomId }));
    router.replace(captureHref);
  }

  return (
    <CameraGate>
      <CameraViewport>
        <CalibrationFlow
          conditions={conditions}
          onExit={() => router.replace(setupHref)}
          onCalibrated={openCapture}
        />
      </CameraViewport>
    </CameraGate>
  );
}
