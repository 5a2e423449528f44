import type { ScaleMarks } from './calibration';
import type { CameraFrame } from './camera';
import type { Rectangle } from './geometry';
import type { Conditions } from './parameters';
import type { KeyEvent, Observation, TrackPoint } from './run';

export type CaptureStatus = 'idle' | 'armed' | 'tracking' | 'lost' | 'done';

export interface DetectorSetup extends Conditions {
  scaleMarks: ScaleMarks;
}

/** Boxes in upright image pixels; null for an object that is not detected in the frame. */
export interface DetectionBoxes {
  ball: Rectangle | null;
  cylinder: Rectangle | null;
  liquid: Rectangle | null;
}

/** Times are on the clock of the frames. */
export interface DetectorResult {
  status: CaptureStatus;
  boxes: DetectionBoxes;
  /** New since the previous frame. Confirming an entry releases several earlier frames at once. */
  observations: Observation[];
  /** One for each of `observations`. */
  points: TrackPoint[];
  events: KeyEvent[];
  /** The part of the image that the next frames must contain; null when the tube is out of view. */
  cropRegion: Rectangle | null;
}

/** Follows one drop. While idle it reports only the cylinder and the liquid. */
export interface Detector {
  arm(): void;
  processFrame(frame: CameraFrame): DetectorResult;
}

export type CreateDetector = (setup: DetectorSetup) => Detector;

/** The weakest term of the calibration quality. `checkScale`: AR and the scale marks disagree on the distance. */
export type CalibrationAdvice = 'improveTracking' | 'checkScale' | 'moveCloser' | 'showWholeColumn';

export interface CalibrationAssessment {
  /** From 0 to 1. */
  quality: number;
  /** Null when every term is good. */
  advice: CalibrationAdvice | null;
}
