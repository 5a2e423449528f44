import type { ReactElement } from 'react';

import { useTheme } from '@/app/theme/ThemeProvider';

import { Axes } from './objects/Axes';
import { Bench } from './objects/Bench';
import { Cylinder } from './objects/Cylinder';
import { Fall } from './objects/Fall';
import { Frustum } from './objects/Frustum';
import { Polyline } from './objects/Polyline';
import { ScanMesh } from './objects/ScanMesh';
import { ProjectedCanvas } from './ProjectedCanvas';
import type { SceneCamera } from './sceneCamera';
import { getPhoneColor } from './sceneColors';
import type { SceneModel } from './sceneModel';

interface SceneCanvasProps {
  model: SceneModel;
  camera: SceneCamera;
  showsGrid: boolean;
}

export function SceneCanvas({ model, camera, showsGrid }: SceneCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { apparatus, phones = [], phonePath = [], scan } = model;

  return (
    <ProjectedCanvas camera={camera}>
      <Bench apparatus={apparatus} showsGrid={showsGrid} />
      <Cylinder apparatus={apparatus} />
      <Fall model={model} />
      {model.showsAxes && <Axes apparatus={apparatus} />}
      {scan && <ScanMesh {...scan} />}
      {phonePath.length > 1 && <Polyline positions={phonePath} color={getPhoneColor(colors, 0)} />}
      {phones.map(({ id, view }, index) => (
        <Frustum key={id} view={view} color={getPhoneColor(colors, index)} />
      ))}
    </ProjectedCanvas>
  );
}
