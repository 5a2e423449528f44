import { type ComponentProps, type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Orbit } from '@/app/components/scene/orbit';
import type { OrbitHandle } from '@/app/components/scene/OrbitScene';
import { RunScene } from '@/app/components/scene/RunScene';

import { useKeyboardShortcuts } from '../shell/useKeyboardShortcuts';

const KEY_STEP_RAD = 0.12;
const KEY_ZOOM_FACTOR = 1.15;
const ZOOM_PER_WHEEL_PIXEL = 0.0015;

/** The run's scene, with the mouse wheel and the keyboard added to its gestures. */
export function TwinScene(props: ComponentProps<typeof RunScene>): ReactElement {
  const orbitRef = useRef<OrbitHandle>(null);
  const move = (change: Partial<Orbit>): void => orbitRef.current?.move(change);

  useKeyboardShortcuts({
    a: () => move({ azimuthRad: -KEY_STEP_RAD }),
    d: () => move({ azimuthRad: KEY_STEP_RAD }),
    w: () => move({ elevationRad: KEY_STEP_RAD }),
    s: () => move({ elevationRad: -KEY_STEP_RAD }),
    '+': () => move({ zoom: KEY_ZOOM_FACTOR }),
    '=': () => move({ zoom: KEY_ZOOM_FACTOR }),
    '-': () => move({ zoom: 1 / KEY_ZOOM_FACTOR }),
  });

  return (
    <div
      style={{ display: 'flex', flex: 1, minHeight: 0, cursor: 'grab' }}
      onWheel={({ deltaY }) => move({ zoom: Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL) })}
    >
      <RunScene {...props} ref={orbitRef} style={styles.scene} />
    </div>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
