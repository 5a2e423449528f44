/** Runs that are built from the clip's ground truth and uploaded through the API. */
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { unwrap } from '@/app/services/api/client';
import clip from '@/dev/clips/castor-handheld.clip.json';
import truth from '@/dev/clips/castor-handheld.truth.json';
import { getClipSetup } from '@/dev/clips/clip';
import { buildRun } from '@/test/fakes/runs';
import type { Run, RunTrack } from '@/types/run';
import { createAnchorPose, getCameraPoseInAnchor } from '@/utils/geometry/pose';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import type { TestServer } from './fixtures';
import { createAccount, postMembership, postRoom, type TestAccount, uploadRun } from './rooms';

export const CLIP_VIDEO_PATH = 'dev/clips/castor-handheld.mp4';

/** The clip's true fall as a run; `timeScale` above 1 slows it down. */
export function buildClipRun(overrides: Partial<Run>, timeScale = 1): { run: Run; track: RunTrack } {
  const { params, scaleMarks } = getClipSetup(clip);
  const anchorPose = createAnchorPose(clip.calibration);
  const track = {
    observations: [],
    points: truth.frames
      .filter(({ tMs }) => tMs >= truth.enterLiquidMs && tMs <= truth.bottomMs)
      .map(({ tMs, x, y, z }) => ({ tMs: tMs * timeScale, x, y, z, confidence: 1 })),
    cameraPath: clip.frames.map((frame) => ({
      tMs: frame.tMs * timeScale,
      pose: getCameraPoseInAnchor(frame, anchorPose),
      intrinsics: clip.intrinsics,
    })),
  };
  const fields: Partial<Run> = {
    id: randomUUID(),
    params: { ...params, liquidId: 'castor_oil' },
    liquid: BUILT_IN_LIQUIDS.castor_oil,
    source: 'tracked',
    scaleMarks,
    events: [{ kind: 'enterLiquid', tMs: truth.enterLiquidMs * timeScale }],
  };
  return { run: buildRun({ ...fields, ...overrides }, track), track };
}

export async function uploadClipRunWithVideo(account: TestAccount, displayCode: string) {
  const { client } = account;
  const video = { key: null, startMs: 0, durationMs: clip.frames.at(-1)!.tMs, imageSize: clip.image };
  const recording = buildClipRun({ displayCode, video });
  await uploadRun(account, recording);

  const bytes = readFileSync(CLIP_VIDEO_PATH);
  const { key, chunkSizeBytes, missingChunkIndexes } = await unwrap(
    client.POST('/media', {
      body: {
        purpose: 'video',
        parentId: recording.run.id,
        sizeBytes: bytes.length,
        contentType: 'video/mp4',
      },
    }),
  );
  for (const chunkIndex of missingChunkIndexes) {
    const chunk = bytes.subarray(chunkIndex * chunkSizeBytes, (chunkIndex + 1) * chunkSizeBytes);
    await client.PUT('/media/{key}/chunks/{chunkIndex}', {
      params: {
        path: { key, chunkIndex },
        query: { sha256: createHash('sha256').update(chunk).digest('hex') },
      },
      headers: { 'Content-Type': 'application/octet-stream' },
      body: '',
      bodySerializer: () => chunk,
    });
  }
}

/** A room with one run from each of `studentCount` students, whose display codes are A001, A002 and so on. */
export async function createClassWithRuns(server: TestServer, studentCount: number) {
  const teacher = await createAccount(server, 'Teacher');
  const room = await postRoom(teacher, { title: 'Viscosity of castor oil' }, { name: 'Bench 4' });
  for (let number = 1; number <= studentCount; number += 1) {
    const student = await createAccount(server, `Student ${number}`);
    await postMembership(student, room);
    await uploadRun(
      student,
      buildClipRun({ displayCode: `A00${number}`, roomId: room.id }, 1 + 0.01 * Math.sin(2 * number)),
    );
  }
  return { teacher, room };
}
