import { createHmac, randomBytes, randomUUID } from 'node:crypto';

import { jwtDecode } from 'jwt-decode';

import { unwrap } from '@/app/services/api/client';
import { fetchTrack } from '@/app/services/api/runRequests';
import { buildReference, buildRun, buildTrack } from '@/test/fakes/runs';
import { REFERENCE_JPEG, type TestPhone } from '@/test/support/TestPhone';

import { cutRequest, type Fault, loseResponse, returnServerError } from './support/faultProxy';
import {
  listServerRuns,
  SECRET_KEY,
  setUpSyncEnvironment,
  waitUntil,
  waitUntilSynced,
} from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

/** Two batches and two chunks, so that each transfer has a first and a committing request. */
const track = buildTrack({ pointCount: 2001, frameRate: 400, noiseM: 1e-5 });
const { analysis } = buildRun({}, track);
const video = Uint8Array.from(randomBytes(2 ** 20 + 1000));

const RESULT_STEPS = [
  { step: 'the calibration', pattern: /^PUT \/calibrations/, skipCount: 0 },
  { step: 'the metadata', pattern: /^PUT \/runs\/[^/]+$/, skipCount: 0 },
  { step: 'the first batch', pattern: /batches\/0$/, skipCount: 0 },
  { step: 'the last batch', pattern: /batches\/1$/, skipCount: 0 },
  { step: 'the reference result', pattern: /^PUT .*\/references\//, skipCount: 0 },
];
const MEDIA_STEPS = [
  { step: 'the start of the reference image', pattern: /^POST \/media$/, skipCount: 0 },
  { step: 'the reference image', pattern: /chunks\/0/, skipCount: 0 },
  { step: 'the start of the video', pattern: /^POST \/media$/, skipCount: 1 },
  { step: 'the first video chunk', pattern: /chunks\/0/, skipCount: 1 },
  { step: 'the last video chunk', pattern: /chunks\/1/, skipCount: 0 },
];

/** Media goes up only after the result, so one upload can test a step of each without the two interacting. */
const STEP_PAIRS = RESULT_STEPS.map((resultStep, index) => ({
  title: `${resultStep.step} and at ${MEDIA_STEPS[index].step}`,
  steps: [resultStep, MEDIA_STEPS[index]],
}));

/** Gives the request the same token with an expiry in the past, so that the server itself refuses it. */
const expireToken: Fault = (exchange) => {
  const token = exchange.headers.authorization?.replace('Bearer ', '') ?? '';
  const claims = Buffer.from(JSON.stringify({ ...jwtDecode(token), exp: 1 })).toString('base64url');
  const content = `${token.split('.')[0]}.${claims}`;
  exchange.headers.authorization = `Bearer ${content}.${createHmac('sha256', SECRET_KEY).update(content).digest('base64url')}`;
  return exchange.relay();
};

function injectAtSteps(steps: typeof RESULT_STEPS, fault: Fault) {
  return steps.map(({ pattern, skipCount }) => environment.proxy.inject(pattern, fault, { skipCount }));
}

async function recordRunOffline() {
  const phone = await environment.openPhone();
  await phone.setNetwork('offline');
  const attachments = { references: [buildReference(randomUUID())], views: [] };
  const run = await phone.recordRun({
    run: { analysis, calibrationId: await phone.calibrate() },
    track,
    video,
    attachments,
  });
  return { phone, run, attachments };
}

async function downloadMedia({ connection }: TestPhone, key: string | null | undefined) {
  const params = { path: { key: key ?? '' } };
  return Buffer.from(await unwrap(connection.client.GET('/media/{key}', { params, parseAs: 'arrayBuffer' })));
}

async function expectSyncedOnce({ phone, run, attachments }: Awaited<ReturnType<typeof recordRunOffline>>) {
  await waitUntilSynced(phone);
  await waitUntil(async () => (await phone.library.calibrations.listPending()).length === 0);
  const { client } = phone.connection;
  const serverRuns = await listServerRuns(phone);
  const params = { path: { runId: run.id, calibrationId: run.calibrationId ?? '' } };
  const calibration = await unwrap(client.GET('/calibrations/{calibrationId}', { params }));

  expect(serverRuns).toMatchObject([{ id: run.id, revision: 1, analysis: run.analysis }]);
  expect((await fetchTrack(client, run.id)).track).toEqual(track);
  expect(await unwrap(client.GET('/runs/{runId}/attachments', { params }))).toEqual(attachments);
  expect((await downloadMedia(phone, serverRuns[0].video?.key)).equals(video)).toBe(true);
  expect((await downloadMedia(phone, calibration.referenceImageKey)).equals(REFERENCE_JPEG)).toBe(true);
  expect(await unwrap(client.GET('/users/me/storage'))).toMatchObject({
    usedBytes: video.length + REFERENCE_JPEG.length,
  });
  expect(await phone.getRun(run.id)).toMatchObject({
    syncState: 'synced',
    hasPendingVideo: false,
    revision: 1,
  });
}

describe.each([
  ['the connection is cut', cutRequest],
  ['the server returns 503', returnServerError],
  ['the response is lost', loseResponse],
  ['the token expires', expireToken],
])('when %s', (_description, fault) => {
  it.each(STEP_PAIRS)('at $title, the run ends up synced once and whole', async ({ steps }) => {
    const recording = await recordRunOffline();
    const rules = injectAtSteps(steps, fault);

    await recording.phone.setNetwork('wifi');

    await expectSyncedOnce(recording);
    expect(rules.map((rule) => rule.hitCount)).toEqual([1, 1]);
  });
});

describe('when the app is killed before it sees the response', () => {
  it.each(STEP_PAIRS)('at $title, the run ends up synced once and whole', async ({ steps }) => {
    const recording = await recordRunOffline();
    const { phone } = recording;
    const killApp: Fault = async (exchange) => {
      phone.kill();
      await loseResponse(exchange);
    };
    const rules = injectAtSteps(steps, killApp);
    await phone.setNetwork('wifi');

    for (let restartCount = 0; restartCount < steps.length; restartCount++) {
      await phone.restart();
      await phone.setNetwork('wifi');
    }

    await expectSyncedOnce(recording);
    expect(rules.map((rule) => rule.hitCount)).toEqual([1, 1]);
  });
});

it('syncs the run once and whole when the server restarts between batches and between chunks', async () => {
  const recording = await recordRunOffline();
  const restartServer: Fault = async (exchange) => {
    await environment.server.restart();
    exchange.disconnect();
  };
  const rules = [/batches\/1$/, /chunks\/1/].map((pattern) =>
    environment.proxy.inject(pattern, restartServer),
  );

  await recording.phone.setNetwork('wifi');

  await expectSyncedOnce(recording);
  expect(rules.map((rule) => rule.hitCount)).toEqual([1, 1]);
}, 180_000);

it('sends a chunk again when it arrives damaged', async () => {
  const recording = await recordRunOffline();
  environment.proxy.inject(/chunks\/1/, (exchange) => {
    exchange.body[0] ^= 0xff;
    return exchange.relay();
  });

  await recording.phone.setNetwork('wifi');

  await expectSyncedOnce(recording);
});

it('resumes a video without sending the acknowledged chunks again', async () => {
  const recording = await recordRunOffline();
  environment.proxy.inject(/chunks\/1/, cutRequest);

  await recording.phone.setNetwork('wifi');

  await waitUntilSynced(recording.phone);
  const videoKey = (await recording.phone.getRun(recording.run.id))?.video?.key;
  expect(environment.proxy.requestLines.filter((line) => line.includes(`${videoKey}/chunks/0`))).toHaveLength(
    1,
  );
});
