import type { ScaleHandles } from '@/types/calibration';
import type { LumaImage } from '@/types/camera';
import type { CameraView, Tube, Vector3 } from '@/types/geometry';
import { containsPixel } from '@/utils/geometry/rectangle';
import { getLocalView } from '@/utils/geometry/tube';
import { getDistance } from '@/utils/geometry/vector';

import { type ColumnEnds, findColumnEnds } from './columnEnds';
import {
  createArcAngles,
  createWallProjector,
  interpolatePeak,
  type ProjectWall,
  sampleArcProfile,
} from './tubeWall';

const ARC_ANGLES_RAD = createArcAngles(11, 1);
const HEIGHT_STEP_M = 0.00035;
/** In steps. */
const TEMPLATE_RADIUS = 9;
const MAX_SHIFT = 5;
const PROFILE_RADIUS = TEMPLATE_RADIUS + MAX_SHIFT + 1;
const MIN_CORRELATION = 0.7;
/** The sum of a template's squared slopes, in luma levels, below which it has no edge to follow. */
const MIN_TEMPLATE_ENERGY = 20;
const MAX_TEMPLATE_AGE_MS = 600;
/** Drift moves both ends together. Only a change of distance separates them, and that is slow. */
const COMMON_TIME_CONSTANT_MS = 50;
const DIFFERENTIAL_TIME_CONSTANT_MS = 300;
/** When the ends disagree by more, a wave or a hand has moved one of them, and the steadier one is followed. */
const MAX_DISAGREEMENT_M = 0.0007;
/** Within this distance of a viewpoint, the arcs look the same and AR's scale error is negligible. */
const VIEWPOINT_RADIUS_M = 0.04;
const MIN_SEARCH_INTERVAL_MS = 1500;
/** Standard deviations: AR's error as a fraction of the phone's travel, and the error of a detected arc. */
const AR_SCALE_UNCERTAINTY = 0.015;
const ARC_UNCERTAINTY_M = 0.0007;

function getSlopes(profile: Float32Array): Float32Array {
  return profile.subarray(2).map((value, index) => value - profile[index]);
}

/** Follows the vertical luma profile across one end of the column. */
class ArcTemplate {
  private slopes: Float32Array | null = null;
  private energy = 0;
  private matchedMs = -Infinity;

  /** How far above `z` the arc has moved since the template was taken; null without a match. */
  match(tMs: number, luma: LumaImage, projectWall: ProjectWall, z: number): number | null {
    const range = {
      minZ: z - PROFILE_RADIUS * HEIGHT_STEP_M,
      stepM: HEIGHT_STEP_M,
      stepCount: 2 * PROFILE_RADIUS + 1,
    };
    const isInCrop = [range.minZ, 2 * z - range.minZ].every((endZ) =>
      containsPixel(luma.region, projectWall(0, endZ)),
    );
    if (!isInCrop) return null;
    const slopes = getSlopes(sampleArcProfile(luma, projectWall, ARC_ANGLES_RAD, range));
    const shift =
      this.slopes && this.energy >= MIN_TEMPLATE_ENERGY ? this.findShift(slopes, this.slopes) : null;
    if (shift !== null) {
      this.matchedMs = tMs;
      return shift * HEIGHT_STEP_M;
    }
    if (!this.slopes || tMs - this.matchedMs > MAX_TEMPLATE_AGE_MS) {
      this.slopes = slopes.slice(MAX_SHIFT, -MAX_SHIFT);
      this.energy = this.slopes.reduce((sum, slope) => sum + slope * slope, 0);
      this.matchedMs = tMs;
    }
    return null;
  }

  clear(): void {
    this.slopes = null;
  }

  private findShift(slopes: Float32Array, template: Float32Array): number | null {
    const correlations: number[] = [];
    for (let start = 0; start <= 2 * MAX_SHIFT; start++) {
      let product = 0;
      let energy = 1e-6;
      for (let index = 0; index < template.length; index++) {
        const slope = slopes[start + index];
        product += slope * template[index];
        energy += slope * slope;
      }
      correlations.push(product / Math.sqrt(energy * this.energy));
    }
    const peak = Math.max(...correlations);
    const index = correlations.indexOf(peak);
    if (peak < MIN_CORRELATION || index === 0 || index === 2 * MAX_SHIFT) return null;
    return index - MAX_SHIFT + interpolatePeak(correlations[index - 1], peak, correlations[index + 1]);
  }
}

/**
 * Follows the scale handles from frame to frame, so that the ball is measured against the tube itself and
 * AR's drift cancels. Where the image shows neither end, the handles move with the pose.
 */
export class HandleTracker {
  private readonly floorTemplate = new ArcTemplate();
  private readonly surfaceTemplate = new ArcTemplate();
  /** Where the ends appear to be, in the local frame that the current pose implies. */
  private ends: ColumnEnds;
  private viewpoint: Vector3;
  private searchedMs = -Infinity;
  private previousMs = -Infinity;

  /** `marksPosition` is the camera of the scale marks, in the anchor frame. */
  constructor(
    private readonly tube: Tube,
    private readonly marksPosition: Vector3,
  ) {
    this.ends = { lateralM: 0, floorZ: tube.floorZ, surfaceZ: tube.surfaceZ };
    this.viewpoint = marksPosition;
  }

  /** `view.pose` maps camera to anchor. The handles jump only while `canJump`, that is, before the ball enters. */
  track(tMs: number, luma: LumaImage, view: CameraView, canJump: boolean): ScaleHandles {
    const localView = getLocalView(this.tube, view);
    const hasMoved = getDistance(view.pose.position, this.viewpoint) > VIEWPOINT_RADIUS_M;
    const hasPixels = luma.region.width > 2 && luma.region.height > 2;
    if (hasMoved && hasPixels && canJump && tMs - this.searchedMs >= MIN_SEARCH_INTERVAL_MS) {
      this.ends = this.searchEnds(luma, localView, getDistance(view.pose.position, this.marksPosition));
      this.viewpoint = view.pose.position;
      this.searchedMs = tMs;
      this.floorTemplate.clear();
      this.surfaceTemplate.clear();
    }
    const projectWall = createWallProjector(localView, this.tube.outerRadiusM, this.ends.lateralM);
    if (hasPixels) this.followEnds(tMs, luma, projectWall);
    return { topPixel: projectWall(0, this.ends.surfaceZ), bottomPixel: projectWall(0, this.ends.floorZ) };
  }

  /** Weighs the arcs in the image against AR, whose error grows with `travelM` from the marks' camera. */
  private searchEnds(luma: LumaImage, localView: CameraView, travelM: number): ColumnEnds {
    const { floorZ, surfaceZ, outerRadiusM, distanceM } = this.tube;
    const heightM = surfaceZ - floorZ;
    const positionUncertaintyM = AR_SCALE_UNCERTAINTY * Math.min(travelM, distanceM);
    const heightUncertaintyM = (heightM * positionUncertaintyM) / distanceM;
    const found = findColumnEnds(luma, localView, {
      radiusM: outerRadiusM,
      floorZ,
      heightM,
      floorUncertaintyM: Math.hypot(positionUncertaintyM / 2, 2 * ARC_UNCERTAINTY_M),
      heightUncertaintyM: Math.hypot(heightUncertaintyM, ARC_UNCERTAINTY_M),
      lateralUncertaintyM: positionUncertaintyM / 2 + ARC_UNCERTAINTY_M,
    });
    if (!found) return { lateralM: 0, floorZ, surfaceZ };
    const weight = heightUncertaintyM ** 2 / (heightUncertaintyM ** 2 + ARC_UNCERTAINTY_M ** 2);
    return {
      ...found,
      floorZ: found.surfaceZ - heightM - weight * (found.surfaceZ - found.floorZ - heightM),
    };
  }

  private followEnds(tMs: number, luma: LumaImage, projectWall: ProjectWall): void {
    const { ends } = this;
    const floorShiftM = this.floorTemplate.match(tMs, luma, projectWall, ends.floorZ);
    const surfaceShiftM = this.surfaceTemplate.match(tMs, luma, projectWall, ends.surfaceZ);
    const intervalMs = Math.max(0, tMs - this.previousMs);
    this.previousMs = tMs;
    const getRate = (timeConstantMs: number): number => 1 - Math.exp(-intervalMs / timeConstantMs);
    // An end without a match moves with the other one.
    let floorErrorM = floorShiftM ?? surfaceShiftM ?? 0;
    let surfaceErrorM = surfaceShiftM ?? floorErrorM;
    if (Math.abs(surfaceErrorM - floorErrorM) > MAX_DISAGREEMENT_M) {
      floorErrorM = Math.abs(floorErrorM) < Math.abs(surfaceErrorM) ? floorErrorM : surfaceErrorM;
      surfaceErrorM = floorErrorM;
    }
    const commonM = (getRate(COMMON_TIME_CONSTANT_MS) * (surfaceErrorM + floorErrorM)) / 2;
    const differentialM = (getRate(DIFFERENTIAL_TIME_CONSTANT_MS) * (surfaceErrorM - floorErrorM)) / 2;
    ends.floorZ += commonM - differentialM;
    ends.surfaceZ += commonM + differentialM;
  }
}
