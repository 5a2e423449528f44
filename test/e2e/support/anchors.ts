import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { unwrap } from '@/app/services/api/client';
import { createConditions } from '@/test/fakes/falls';
import { buildCalibration } from '@/test/fakes/runs';

import type { TestAccount } from './rooms';

const DEVICE_ID = 'second-phone';

function readBenchJpeg(view: 'reference' | 'live') {
  return readFileSync(`dev/benchmarks/restore/other-angle.${view}.jpg`);
}

/** Sets or proposes an anchor from a device that no page stands for. Resolves to its calibration's id. */
export async function postAnchor(
  { client }: TestAccount,
  roomId: string,
  view: 'reference' | 'live' = 'reference',
) {
  const calibrationId = randomUUID();
  const jpeg = readBenchJpeg(view);
  await client.PUT('/calibrations/{calibrationId}', {
    params: { path: { calibrationId } },
    body: buildCalibration(),
  });
  const { key } = await unwrap(
    client.POST('/media', {
      body: {
        purpose: 'referenceImage',
        parentId: calibrationId,
        sizeBytes: jpeg.length,
        contentType: 'image/jpeg',
      },
    }),
  );
  await client.PUT('/media/{key}/chunks/{chunkIndex}', {
    params: {
      path: { key, chunkIndex: 0 },
      query: { sha256: createHash('sha256').update(jpeg).digest('hex') },
    },
    headers: { 'Content-Type': 'application/octet-stream' },
    body: '',
    bodySerializer: () => jpeg,
  });
  await client.PUT('/rooms/{roomId}/anchor', {
    params: { path: { roomId } },
    body: { calibrationId, conditions: createConditions(), deviceId: DEVICE_ID },
  });
  return calibrationId;
}

/** Reports a restore that needs review because the lighting has changed. */
export async function postRestoreForReview({ client }: TestAccount, roomId: string, calibrationId: string) {
  await client.PUT('/rooms/{roomId}/restore-state', {
    params: { path: { roomId } },
    body: {
      deviceId: DEVICE_ID,
      calibrationId,
      result: 'needsReview',
      confidence: 0.58,
      reasons: ['lightingChanged'],
      isRecalibrated: false,
      liveImageBase64: readBenchJpeg('live').toString('base64'),
    },
  });
}
