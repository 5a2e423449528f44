import { Canvas, useThree } from '@react-three/fiber';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PerspectiveCamera } from 'three';

import { useTheme } from '@/app/theme/ThemeProvider';

import { Axes } from './objects/Axes';
import { Bench } from './objects/Bench';
import { Cylinder } from './objects/Cylinder';
import { Fall } from './objects/Fall';
import { Frustum } from './objects/Frustum';
import { Polyline } from './objects/Polyline';
import { ScanMesh } from './objects/ScanMesh';
import { applySceneCamera, type SceneCamera } from './sceneCamera';
import { getPhoneColor } from './sceneColors';
import type { SceneModel } from './sceneModel';

interface SceneCanvasProps {
  model: SceneModel;
  camera: SceneCamera;
  showsGrid: boolean;
}

function CameraRig({ target, camera }: { target: PerspectiveCamera; camera: SceneCamera }): null {
  const invalidate = useThree((state) => state.invalidate);
  useLayoutEffect(() => {
    applySceneCamera(target, camera);
    invalidate();
  }, [target, camera, invalidate]);
  return null;
}

/** Draws `model` on a transparent canvas, and only when `model` or `camera` changes. */
export function SceneCanvas({ model, camera, showsGrid }: SceneCanvasProps): ReactElement {
  const { colors } = useTheme();
  // `manual` stops React Three Fiber from replacing the projection when the canvas is resized.
  const [target] = useState(() => Object.assign(new PerspectiveCamera(), { manual: true }));
  const { apparatus, phones = [], phonePath = [], scan } = model;

  return (
    <View style={styles.canvas} aria-hidden>
      <Canvas frameloop="demand" camera={target} flat>
        <CameraRig target={target} camera={camera} />
        <Bench apparatus={apparatus} showsGrid={showsGrid} />
        <Cylinder apparatus={apparatus} />
        <Fall model={model} />
        {model.showsAxes && <Axes apparatus={apparatus} />}
        {scan && <ScanMesh {...scan} />}
        {phonePath.length > 1 && <Polyline positions={phonePath} color={getPhoneColor(colors, 0)} />}
        {phones.map(({ id, view }, index) => (
          <Frustum key={id} view={view} color={getPhoneColor(colors, index)} />
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native canvas claims every touch, so gestures are handled by its ancestors.
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
