import { useMemo } from 'react';

import type { CameraSample } from '@/types/camera';
import type { CameraView, TriangleMesh } from '@/types/geometry';
import type { Run, TrackPoint } from '@/types/run';
import { MIN_CONFIDENCE } from '@/utils/analysis/samples';
import { convertAnchorToLocal, getLocalPose, solveTube } from '@/utils/geometry/tube';
import { ZERO_VECTOR } from '@/utils/geometry/vector';

import { createApparatus, type SceneModel, type ScenePhone } from './sceneModel';
import { findSampleAt, getFallAt, interpolatePosition, type TimedPosition } from './timeline';

export interface RunSceneData {
  run: Pick<Run, 'params' | 'liquid' | 'scaleMarks'>;
  points: readonly TrackPoint[];
  /** The recording phone, in the anchor frame. */
  cameraPath: readonly CameraSample[];
  mesh: TriangleMesh | null;
  cursorMs: number;
  /** A second fall, on the run's clock. */
  overlay?: { label: string; points: readonly TimedPosition[] };
  /** Further phones, in the anchor frame. */
  phones?: readonly ScenePhone[];
}

/** The scene of a run at `cursorMs`. `recorderLabel` names the phone of `cameraPath`. */
export function useRunSceneModel(
  { run, points, cameraPath, mesh, cursorMs, overlay, phones = [] }: RunSceneData,
  recorderLabel: string,
): SceneModel {
  const { params, liquid, scaleMarks } = run;
  const tube = useMemo(
    () => scaleMarks && solveTube(scaleMarks, { params, liquid }),
    [scaleMarks, params, liquid],
  );
  const apparatus = useMemo(() => createApparatus(params, tube?.floorZ), [params, tube]);
  const positions = useMemo(() => points.filter((point) => point.confidence >= MIN_CONFIDENCE), [points]);
  const phonePath = useMemo(
    () => (tube ? cameraPath.map(({ pose }) => convertAnchorToLocal(tube, pose.position)) : []),
    [tube, cameraPath],
  );
  const origin = useMemo(() => (tube ? convertAnchorToLocal(tube, ZERO_VECTOR) : ZERO_VECTOR), [tube]);

  const convertToLocal = (view: CameraView): CameraView =>
    tube ? { ...view, pose: getLocalPose(tube, view.pose) } : view;
  const recorderView = findSampleAt(cameraPath, cursorMs);
  const recorder = recorderView ? [{ id: 'recorder', label: recorderLabel, view: recorderView }] : [];
  const overlayPosition = overlay && interpolatePosition(overlay.points, cursorMs);

  return {
    apparatus,
    ...getFallAt(positions, cursorMs),
    overlay: overlayPosition ? { label: overlay.label, position: overlayPosition } : undefined,
    phones: [...recorder, ...phones].map((phone) => ({ ...phone, view: convertToLocal(phone.view) })),
    phonePath,
    scan: mesh ? { mesh, origin } : undefined,
  };
}
