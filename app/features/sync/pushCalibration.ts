import { getMeshPath, getReferenceImagePath } from '@/app/features/library/paths';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind } from '@/app/services/api/errors';
import type { ChunkControl } from '@/app/services/api/uploadRequests';

import { pushMedia } from './pushMedia';
import type { Remote } from './remote';

/** Whether the calibration is another user's, such as a room's anchor that this phone saved. */
function isForeignCalibrationError(error: unknown): boolean {
  return hasErrorKind(error, 'forbidden', 'notFound', 'conflict', 'gone');
}

/** Sends a calibration that this phone made, and queues its files. */
export async function pushCalibration({ library, client }: Remote, calibrationId: string): Promise<void> {
  const entry = await library.calibrations.get(calibrationId);
  if (!entry || entry.item.isUploaded) return;
  const { directory, hasMesh, isUploaded, ...body } = entry.item;
  try {
    await unwrap(client.PUT('/calibrations/{calibrationId}', { params: { path: { calibrationId } }, body }));
  } catch (error) {
    if (!isForeignCalibrationError(error)) throw error;
  }
  await library.calibrations.put({ item: { ...entry.item, isUploaded: true }, pending: 'upload' });
}

export async function pushCalibrationWithFiles(
  remote: Remote,
  calibrationId: string,
  control: ChunkControl,
): Promise<void> {
  await pushCalibration(remote, calibrationId);
  const entry = await remote.library.calibrations.get(calibrationId);
  if (!entry?.pending) return;
  const calibration = entry.item;
  const { id: parentId, directory, hasMesh } = calibration;
  let { referenceImageKey, scanMeshKey } = calibration;
  try {
    referenceImageKey ??= await pushMedia(
      remote,
      { purpose: 'referenceImage', parentId, path: getReferenceImagePath(directory) },
      control,
    );
    if (hasMesh)
      scanMeshKey ??= await pushMedia(
        remote,
        { purpose: 'scanMesh', parentId, path: getMeshPath(directory) },
        control,
      );
    if (referenceImageKey === null || (hasMesh && scanMeshKey === null)) return;
  } catch (error) {
    if (!isForeignCalibrationError(error)) throw error;
  }
  await remote.library.calibrations.put({
    item: { ...calibration, referenceImageKey, scanMeshKey },
    pending: null,
  });
}
