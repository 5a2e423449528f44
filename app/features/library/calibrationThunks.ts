import { requireConnection, requireLibrary } from '@/app/features/account/profileContext';
import { pushCalibrationWithFiles } from '@/app/features/sync/pushCalibration';
import { unwrap } from '@/app/services/api/client';
import { RequestError } from '@/app/services/api/errors';
import type { AppThunk } from '@/app/store/types';
import type { Calibration } from '@/types/calibration';
import type { TriangleMesh } from '@/types/geometry';

import { getCalibrationDirectory, getDownloadDirectory, getMeshPath, getReferenceImagePath } from './paths';
import type { CalibrationRecord } from './storage/Library';

interface NewCalibration {
  calibration: Calibration;
  referenceJpeg: Uint8Array;
  mesh: TriangleMesh | null;
}

export function saveCalibration({ calibration, referenceJpeg, mesh }: NewCalibration): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { storage, calibrations } = requireLibrary(dependencies);
    const directory = getCalibrationDirectory(calibration.id);
    await storage.runExclusive(async () => {
      await storage.fileStore.write(getReferenceImagePath(directory), referenceJpeg);
      // Plain JSON without a version, because the file is uploaded as it is and the workstation reads it.
      if (mesh) await storage.fileStore.write(getMeshPath(directory), JSON.stringify(mesh));
    });
    await calibrations.put({
      item: { ...calibration, directory, hasMesh: mesh !== null, isUploaded: false },
      pending: null,
    });
  };
}

/** The stored calibration. One made elsewhere is fetched until the keys of its files are known. */
function loadCalibrationRecord(calibrationId: string): AppThunk<CalibrationRecord> {
  return async (_dispatch, _getState, dependencies) => {
    const { calibrations, storage } = requireLibrary(dependencies);
    const stored = (await calibrations.get(calibrationId))?.item;
    const isMadeHere = stored?.directory === getCalibrationDirectory(calibrationId);
    if (stored && (isMadeHere || (stored.referenceImageKey && (stored.scanMeshKey || !stored.hasDepth))))
      return stored;
    try {
      const params = { path: { calibrationId } };
      const calibration = await unwrap(
        requireConnection(dependencies).client.GET('/calibrations/{calibrationId}', { params }),
      );
      const directory = `${getDownloadDirectory(storage.profileKey)}/calibrations/${calibration.id}`;
      const item = { ...calibration, directory, hasMesh: calibration.scanMeshKey !== null, isUploaded: true };
      await calibrations.put({ item, pending: null });
      return item;
    } catch (error) {
      if (stored) return stored;
      throw error;
    }
  };
}

export function loadCalibration(calibrationId: string): AppThunk<Calibration> {
  return async (dispatch) => {
    const { directory, hasMesh, isUploaded, ...calibration } = await dispatch(
      loadCalibrationRecord(calibrationId),
    );
    return calibration;
  };
}

/** Sends a calibration with its files now, as a room's anchor needs. */
export function uploadCalibration(calibrationId: string): AppThunk<Calibration> {
  return async (dispatch, _getState, dependencies) => {
    const control = { shouldPause: () => false, onChunkSent: () => undefined };
    await pushCalibrationWithFiles(requireConnection(dependencies), calibrationId, control);
    return dispatch(loadCalibration(calibrationId));
  };
}

function downloadIfAbsent(path: string, key: string | null): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { fileStore } = dependencies;
    if ((await fileStore.getSize(path)) !== null) return;
    if (key === null) throw new RequestError('notFound', `File "${path}" has not been uploaded`);
    const { transferClient } = requireConnection(dependencies);
    const content = await unwrap(
      transferClient.GET('/media/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' }),
    );
    await fileStore.write(path, new Uint8Array(content));
  };
}

/** Resolves to the `FileStore` path of the reference image. */
export function loadReferenceImage(calibrationId: string): AppThunk<string> {
  return async (dispatch) => {
    const { directory, referenceImageKey } = await dispatch(loadCalibrationRecord(calibrationId));
    await dispatch(downloadIfAbsent(getReferenceImagePath(directory), referenceImageKey));
    return getReferenceImagePath(directory);
  };
}

export function loadReferenceJpeg(calibrationId: string): AppThunk<Uint8Array> {
  return async (dispatch, _getState, { fileStore }) =>
    fileStore.readBytes(await dispatch(loadReferenceImage(calibrationId)));
}

export function loadCalibrationMesh(calibrationId: string): AppThunk<TriangleMesh | null> {
  return async (dispatch, _getState, { fileStore }) => {
    const { directory, hasMesh, scanMeshKey } = await dispatch(loadCalibrationRecord(calibrationId));
    if (!hasMesh) return null;
    await dispatch(downloadIfAbsent(getMeshPath(directory), scanMeshKey));
    return JSON.parse((await fileStore.readText(getMeshPath(directory))) ?? 'null');
  };
}
