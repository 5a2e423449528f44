import type { BasePlacement } from './calibration';
import type { LumaImage } from './camera';
import type { CameraView, Vector3 } from './geometry';
import type { Conditions } from './parameters';

/** A whole image; `view.intrinsics` match its size. */
export interface BenchView {
  luma: LumaImage;
  view: CameraView;
}

export interface RestoreInput {
  /** The saved reference image; its pose maps camera to the saved anchor. */
  reference: BenchView;
  /** Its pose maps camera to world, and `tappedCentre` is the raycast of the user's tap on the base. */
  live: BenchView & { tappedCentre: Vector3 };
  conditions: Conditions;
}

export type RestoreReason =
  | 'benchFeatureless'
  | 'benchDiffers'
  | 'matchAmbiguous'
  | 'cylinderNotFound'
  | 'cylinderMoved'
  | 'lightingChanged';

export interface RestoreOutcome {
  result: 'exact' | 'needsReview';
  /** From 0 to 1. */
  confidence: number;
  /** The saved base in the live world frame; only a starting point unless `result` is exact. */
  placement: BasePlacement;
  /** Empty when `result` is exact. */
  reasons: RestoreReason[];
  /** How far the cylinder stands from its saved position; null when the bench or the cylinder was not recognised. */
  cylinderShiftM: number | null;
  /** Brightness of the live bench divided by that of the saved one. */
  brightnessRatio: number;
}
