import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useServices } from '@/app/services/ServicesProvider';

import { CameraController, type CameraState } from './CameraController';

const CameraContext = createContext<CameraController | null>(null);

export function CameraProvider({ children }: PropsWithChildren): ReactElement {
  const { spatialSession, crashReporter } = useServices();
  const [controller] = useState(() => new CameraController(spatialSession, crashReporter));
  useEffect(() => () => void controller.stop(), [controller]);
  return <CameraContext value={controller}>{children}</CameraContext>;
}

export function useCamera(): CameraController {
  const controller = useContext(CameraContext);
  if (controller === null) throw new Error('useCamera was called outside a CameraProvider');
  return controller;
}

export function useCameraState(): CameraState {
  const controller = useCamera();
  return useSyncExternalStore(controller.subscribe, controller.getState);
}
