import { useCameraState } from '@/app/components/camera/CameraProvider';
import { useAppSelector } from '@/app/store/hooks';

import { type CalibratedBase, selectBench } from './benchSlice';

/** Null once the session has stopped, been interrupted, or been given another anchor. */
export function useLocatedBase(): CalibratedBase | null {
  const { base } = useAppSelector(selectBench);
  const { anchorId } = useCameraState();
  return base?.anchorId === anchorId ? base : null;
}
