import { selectAccount } from '@/app/features/account/accountSlice';
import { requireLibrary } from '@/app/features/account/profileContext';
import { loadCalibrationMesh } from '@/app/features/library/calibrationThunks';
import { getRunVideoPath } from '@/app/features/library/paths';
import { loadRun, loadRunAttachments, loadRunTrack } from '@/app/features/library/runThunks';
import { type ApiClient, unwrap } from '@/app/services/api/client';
import { countBatches, sliceBatch } from '@/app/services/api/runRequests';
import { sendMissingChunks, TRANSFER_TIMEOUT_MS } from '@/app/services/api/uploadRequests';
import type { AppThunk } from '@/app/store/types';
import type { PairingAddress } from '@/utils/formats/pairingAddress';

import { createPairingClient } from './pairingRequests';

/** The workstation opens the run after the `track` stage, and adds the video when it arrives. */
export interface SendProgress {
  stage: 'track' | 'video';
  fraction: number;
}

interface SendControl {
  signal: AbortSignal;
  onProgress(progress: SendProgress): void;
}

/** Resolves to the replay's id. Bodies are not compressed, because the server takes gzip only from an account. */
function sendTrack(client: ApiClient, runId: string, { signal, onProgress }: SendControl): AppThunk<string> {
  return async (dispatch, getState) => {
    const { syncState, syncProblem, syncNotice, hasPendingVideo, serverDetails, ...run } = await dispatch(
      loadRun(runId),
    );
    const track = await dispatch(loadRunTrack(runId));
    const batchCount = countBatches(track);
    const content = {
      run,
      batchCount,
      attachments: await dispatch(loadRunAttachments(runId)),
      // The mesh is scenery: a run whose calibration is out of reach still replays.
      mesh: run.calibrationId
        ? await dispatch(loadCalibrationMesh(run.calibrationId)).catch(() => null)
        : null,
      senderName: selectAccount(getState())?.displayName ?? '',
    };
    const { replayId } = await unwrap(client.POST('/pairing/replays', { body: content }));
    for (let batchIndex = 0; batchIndex < batchCount && !signal.aborted; batchIndex++) {
      onProgress({ stage: 'track', fraction: (batchIndex + 1) / (batchCount + 1) });
      await unwrap(
        client.PUT('/pairing/replays/{replayId}/batches/{batchIndex}', {
          params: { path: { replayId, batchIndex } },
          body: sliceBatch(track, batchIndex),
        }),
      );
    }
    return replayId;
  };
}

/** Sends nothing when this phone does not hold the run's video file. */
function sendVideo(
  client: ApiClient,
  { runId, replayId }: { runId: string; replayId: string },
  { signal, onProgress }: SendControl,
): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { storage, crypto } = requireLibrary(dependencies);
    const videoPath = getRunVideoPath(runId);
    const sizeBytes = await storage.fileStore.getSize(videoPath);
    if (!sizeBytes) return;

    onProgress({ stage: 'video', fraction: 0 });
    const status = await unwrap(
      client.POST('/pairing/replays/{replayId}/video', {
        params: { path: { replayId } },
        body: { sizeBytes, contentType: 'video/mp4' },
      }),
    );
    await sendMissingChunks(
      status,
      {
        sizeBytes,
        readBytes: (range) => storage.fileStore.readBytes(videoPath, range),
        computeSha256: crypto.computeSha256,
      },
      {
        shouldPause: () => signal.aborted,
        onChunkSent: (fraction) => onProgress({ stage: 'video', fraction }),
      },
      ({ chunkIndex, sha256, options }) =>
        unwrap(
          client.PUT('/pairing/replays/{replayId}/video/chunks/{chunkIndex}', {
            params: { path: { replayId, chunkIndex }, query: { sha256 } },
            ...options,
          }),
        ),
    );
  };
}

/** Sends a run from this phone's storage, so it needs neither an account nor an earlier upload. */
export function sendReplay(address: PairingAddress, runId: string, control: SendControl): AppThunk {
  return async (dispatch) => {
    const client = createPairingClient(address, TRANSFER_TIMEOUT_MS);
    const replayId = await dispatch(sendTrack(client, runId, control));
    if (!control.signal.aborted) await dispatch(sendVideo(client, { runId, replayId }, control));
  };
}
