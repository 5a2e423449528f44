/** The conditions that the preview's stand-ins simulate, shared with the panel through localStorage. */
import type { TrackingState } from '@/types/camera';
import type { PermissionStatus } from '@/types/services';
import type { SpatialCapabilities, Unsubscribe } from '@/types/spatialSession';

export interface Scenario {
  arAvailability: SpatialCapabilities['availability'];
  hasDepthSensor: boolean;
  cameraPermission: PermissionStatus;
  trackingState: TrackingState;
  isLightingChanged: boolean;
  /** A card hides part of the column, so the ball is lost behind it. */
  isTubeCovered: boolean;
  /** The video is not finished until this is cleared, so that a test can see a run being saved. */
  isEncoderStalled: boolean;
  /** Starting a video recording fails. */
  isEncoderUnavailable: boolean;
  isInterrupted: boolean;
  isStorageFull: boolean;
  viewpoint: 'first' | 'second';
  /** The replayed drop waits at this frame, so that a test can act in mid-fall. */
  pausedFrameIndex: number | null;
  detector: 'real' | 'exactPoints' | 'sixPoints' | 'noBall';
  /** The system's text size, as `useWindowDimensions` reports it. */
  fontScale: number;
  /** Replaces the address of the development server. */
  serverUrl: string | null;
}

export const SCENARIO_STORAGE_KEY = 'viscope.scenario';

const DEFAULT_SCENARIO: Scenario = {
  arAvailability: 'supported',
  hasDepthSensor: true,
  cameraPermission: 'granted',
  trackingState: 'normal',
  isLightingChanged: false,
  isTubeCovered: false,
  isEncoderStalled: false,
  isEncoderUnavailable: false,
  isInterrupted: false,
  isStorageFull: false,
  viewpoint: 'first',
  pausedFrameIndex: null,
  detector: 'real',
  fontScale: 1,
  serverUrl: null,
};

export function getScenario(): Scenario {
  return { ...DEFAULT_SCENARIO, ...JSON.parse(localStorage.getItem(SCENARIO_STORAGE_KEY) ?? '{}') };
}

export function updateScenario(changes: Partial<Scenario>): void {
  localStorage.setItem(SCENARIO_STORAGE_KEY, JSON.stringify({ ...getScenario(), ...changes }));
}

/** Reports the changes that the panel makes from the page around the app's frame. */
export function subscribeToScenario(listener: (scenario: Scenario) => void): Unsubscribe {
  function handleStorage(event: StorageEvent): void {
    if (event.key === SCENARIO_STORAGE_KEY) {
      listener(getScenario());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
