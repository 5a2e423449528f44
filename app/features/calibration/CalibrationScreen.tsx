import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { baseCalibrated, type CalibratedBase, selectBench } from '@/app/features/setup/benchSlice';
import { getRunStepHref, useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { CalibrationFlow } from './CalibrationFlow';

export function CalibrationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const roomId = useRoomIdParam();
  const { setup } = useAppSelector(selectBench);
  const setupHref = getRunStepHref('/setup', roomId);
  if (!setup) return <Redirect href={setupHref} />;

  async function openCapture(base: CalibratedBase): Promise<void> {
    dispatch(baseCalibrated(base));
    router.replace(getRunStepHref('/capture', roomId));
  }

  return (
    <CameraGate>
      <CameraViewport>
        <CalibrationFlow
          conditions={setup.conditions}
          onExit={() => router.replace(setupHref)}
          onCalibrated={openCapture}
        />
      </CameraViewport>
    </CameraGate>
  );
}
