import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { useRoom } from '@/app/features/rooms/roomHooks';
import {
  baseCalibrated,
  type CalibratedBase,
  type RunSetup,
  selectBench,
} from '@/app/features/setup/benchSlice';
import { getRunStepHref, useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { RoomDetail } from '@/types/room';

import { CalibrationFlow } from './CalibrationFlow';
import { useAnchorSharing } from './useAnchorSharing';

export function CalibrationScreen(): ReactElement {
  const roomId = useRoomIdParam();
  const { setup } = useAppSelector(selectBench);
  const room = useRoom(roomId).data;
  if (room?.recordingBlock === 'observer') return <Redirect href={getRunStepHref('/capture', roomId)} />;
  if (setup?.roomId !== roomId) return <Redirect href={getRunStepHref('/setup', roomId)} />;
  return (
    <CameraGate>
      <CameraViewport>
        <CalibrationView setup={setup} room={room} />
      </CameraViewport>
    </CameraGate>
  );
}

/** Inside the gate, so that its question about the room's anchor has the camera's dark theme. */
function CalibrationView({ setup, room }: { setup: RunSetup; room: RoomDetail | undefined }): ReactElement {
  const { conditions, roomId } = setup;
  const dispatch = useAppDispatch();
  const shareAnchor = useAnchorSharing();

  async function openCapture(base: Omit<CalibratedBase, 'roomId'>): Promise<void> {
    if (room && !(await shareAnchor(room, base, conditions))) return;
    dispatch(baseCalibrated({ ...base, roomId }));
    router.replace(getRunStepHref('/capture', roomId));
  }

  return (
    <CalibrationFlow
      conditions={conditions}
      onExit={() => router.replace(getRunStepHref('/setup', roomId))}
      onCalibrated={openCapture}
    />
  );
}
