import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import type { Orbit } from '@/app/components/scene/orbit';
import type { OrbitHandle } from '@/app/components/scene/OrbitScene';
import { RunScene } from '@/app/components/scene/RunScene';

import { useKeyboardShortcuts } from '../shell/useKeyboardShortcuts';
import { hasWebGl } from './webGl';

const KEY_STEP_RAD = 0.12;
const KEY_ZOOM_FACTOR = 1.15;
const ZOOM_PER_WHEEL_PIXEL = 0.0015;

/** The run's scene, with the mouse wheel and the keyboard added to its gestures. */
export function TwinScene(props: ComponentProps<typeof RunScene>): ReactElement {
  const { t } = useTranslation('workstation');
  const orbitRef = useRef<OrbitHandle>(null);
  const moveView = (change: Partial<Orbit>): void => orbitRef.current?.moveCamera(change);

  useKeyboardShortcuts({
    a: () => moveView({ azimuthRad: -KEY_STEP_RAD }),
    d: () => moveView({ azimuthRad: KEY_STEP_RAD }),
    w: () => moveView({ elevationRad: KEY_STEP_RAD }),
    s: () => moveView({ elevationRad: -KEY_STEP_RAD }),
    '+': () => moveView({ zoom: KEY_ZOOM_FACTOR }),
    '=': () => moveView({ zoom: KEY_ZOOM_FACTOR }),
    '-': () => moveView({ zoom: 1 / KEY_ZOOM_FACTOR }),
  });

  if (!hasWebGl) {
    return (
      <EmptyState
        icon="cube-outline"
        tone="warning"
        title={t('noWebGl.title')}
        message={t('noWebGl.message')}
      />
    );
  }
  return (
    <div
      style={{ display: 'flex', flex: 1, minHeight: 0, cursor: 'grab' }}
      onWheel={({ deltaY }) => moveView({ zoom: Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL) })}
    >
      <RunScene {...props} ref={orbitRef} style={styles.scene} />
    </div>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
