import { projectPoint } from '@/utils/geometry/projection';

import { createOrbitCamera, DEFAULT_ORBIT, moveOrbit } from './orbit';
import { createApparatus } from './sceneModel';

const PARAMS = {
  liquidId: null,
  tempC: 20,
  ballDiameterMm: 5,
  ballDensityKgM3: 7800,
  cylinderInnerDiameterMm: 40,
  liquidHeightMm: 250,
};

describe('createOrbitCamera', () => {
  it.each([
    { width: 288, height: 400 },
    { width: 1100, height: 700 },
  ])('shows the whole cylinder and every phone in a view of $width × $height', (size) => {
    const apparatus = createApparatus(PARAMS);
    const phones = [
      { x: 0.4, y: 0.1, z: 0.2 },
      { x: -0.2, y: 0.5, z: 0.45 },
    ];

    const camera = createOrbitCamera(apparatus, phones, DEFAULT_ORBIT, size);

    for (const point of [...phones, { x: 0, y: 0, z: 0 }, { x: 0, y: 0, z: apparatus.rimZ }]) {
      const { x, y } = projectPoint(camera, point)!;
      expect(Math.abs(x - size.width / 2)).toBeLessThan(size.width / 2);
      expect(Math.abs(y - size.height / 2)).toBeLessThan(size.height / 2);
    }
  });

  it('stays above the bench however far the view is dragged down', () => {
    const orbit = moveOrbit(DEFAULT_ORBIT, { elevationRad: -10, zoom: 1e-6 });

    const camera = createOrbitCamera(createApparatus(PARAMS), [], orbit, { width: 390, height: 420 });

    expect(camera.pose.position.z).toBeGreaterThan(0);
  });
});
