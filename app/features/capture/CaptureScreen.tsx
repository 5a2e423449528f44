import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { selectBench } from '@/app/features/setup/benchSlice';
import { getRunStepHref, useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useAppSelector } from '@/app/store/hooks';

import { CaptureView } from './CaptureView';

export function CaptureScreen(): ReactElement {
  const roomId = useRoomIdParam();
  const { setup, base } = useAppSelector(selectBench);
  if (setup?.roomId !== roomId) return <Redirect href={getRunStepHref('/setup', roomId)} />;
  if (!base) return <Redirect href={getRunStepHref('/calibrate', roomId)} />;
  return (
    <CameraGate>
      <CameraViewport>
        <CaptureView setup={setup} base={base} />
      </CameraViewport>
    </CameraGate>
  );
}
