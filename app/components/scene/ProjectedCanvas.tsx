import { Canvas, type CanvasProps, useThree } from '@react-three/fiber';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PerspectiveCamera } from 'three';

import { applySceneCamera, type SceneCamera } from './sceneCamera';

export type RenderQuality = Pick<CanvasProps, 'dpr' | 'gl'>;

/** Lets a page trade sharpness for speed. `gl` applies only when the canvas is created. */
export const RenderQualityContext = createContext<RenderQuality>({});

function CameraRig({ target, camera }: { target: PerspectiveCamera; camera: SceneCamera }): null {
  const invalidate = useThree((state) => state.invalidate);
  useLayoutEffect(() => {
    applySceneCamera(target, camera);
    invalidate();
  }, [target, camera, invalidate]);
  return null;
}

/** A transparent canvas seen through `camera`. It renders only when its children or `camera` change. */
export function ProjectedCanvas({
  camera,
  children,
}: PropsWithChildren<{ camera: SceneCamera }>): ReactElement {
  // `manual` stops React Three Fiber from replacing the projection when the canvas is resized.
  const [target] = useState(() => Object.assign(new PerspectiveCamera(), { manual: true }));
  const quality = useContext(RenderQualityContext);

  return (
    <View style={styles.canvas} aria-hidden>
      <Canvas frameloop="demand" camera={target} flat {...quality}>
        <CameraRig target={target} camera={camera} />
        {children}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native canvas claims every touch, so gestures are handled by its ancestors.
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
