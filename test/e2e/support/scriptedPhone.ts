import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import type { TriangleMesh } from '@/types/geometry';
import type { ClientMessage } from '@/types/realtime';
import type { PairingAddress } from '@/utils/formats/pairingAddress';
import { IDENTITY_POSE, composePoses } from '@/utils/geometry/pose';
import { createRotation } from '@/utils/geometry/quaternion';

import { buildClipRun, CLIP_VIDEO_PATH } from './classData';

const STREAMED_POINT_COUNT = 75;
const SECOND_RUN_ID = '5ec00000-0000-4000-8000-000000000001';

type WithoutChannel<Message> = Message extends unknown ? Omit<Message, 'channelId'> : never;

/** A flat square of bench, 0.4 m wide. */
function createBenchMesh(): TriangleMesh {
  const size = 11;
  const vertexIndexes = range(size * size);
  return {
    positions: vertexIndexes.flatMap((index) => [
      0.04 * (index % size) - 0.2,
      0.04 * Math.floor(index / size) - 0.2,
      0,
    ]),
    indices: vertexIndexes
      .filter((index) => index % size < size - 1 && index < size * (size - 1))
      .flatMap((index) => [index, index + 1, index + size, index + 1, index + size + 1, index + size]),
  };
}

function captureClipFrame(page: Page, tMs: number): Promise<string> {
  const source = `data:video/mp4;base64,${readFileSync(CLIP_VIDEO_PATH).toString('base64')}`;
  return page.evaluate(
    async ({ source, tMs }) => {
      const video = Object.assign(document.createElement('video'), { src: source, currentTime: tMs / 1000 });
      await new Promise((resolve) => video.addEventListener('seeked', resolve));
      const canvas = Object.assign(document.createElement('canvas'), { width: 360, height: 640 });
      canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    { source, tMs },
  );
}

/** Pairs a socket of `page`, sends `messages` to the workstation, and leaves the socket open. */
function sendAsPhone(
  page: Page,
  address: PairingAddress,
  displayName: string,
  messages: WithoutChannel<ClientMessage>[],
) {
  return page.evaluate(
    ({ address: { serverUrl, pairingToken }, displayName, messages }) => {
      const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`);
      const deviceId = crypto.randomUUID();
      socket.onopen = () =>
        socket.send(JSON.stringify({ type: 'auth:pairing', pairingToken, displayName, deviceId }));
      return new Promise<void>((resolve, reject) => {
        socket.onclose = ({ code, reason }) => reject(new Error(`The socket closed: code=${code} ${reason}`));
        socket.onmessage = ({ data }) => {
          const { type, channelId } = JSON.parse(data);
          if (type === 'ping') socket.send(JSON.stringify({ type: 'pong' }));
          if (type !== 'pairing:state') return;
          messages.splice(0).forEach((message) => socket.send(JSON.stringify({ ...message, channelId })));
          resolve();
        };
      });
    },
    { address, displayName, messages },
  );
}

/** Two phones that stay in the middle of one fall, which a real capture passes too quickly to be pictured. */
export async function streamHalfOfFall(page: Page, address: PairingAddress) {
  const { run, track } = buildClipRun({});
  const { id: runId, params, liquid, scaleMarks, events } = run;
  const points = track.points.slice(0, STREAMED_POINT_COUNT);
  const { tMs } = points.at(-1)!;
  const state = {
    type: 'run:state',
    status: 'tracking',
    conditions: { params, liquid },
    scaleMarks,
    events,
  } as const;
  const pose = { type: 'pose', ...track.cameraPath[0], imageSize: scaleMarks!.imageSize } as const;
  const turn = { ...IDENTITY_POSE, orientation: createRotation({ x: 0, y: 0, z: 1 }, -2.2) };

  await sendAsPhone(page, address, 'Teacher', [
    { ...state, runId, followedRunId: null },
    { type: 'run:points', runId, startIndex: 0, points },
    { type: 'frame', tMs, jpegBase64: await captureClipFrame(page, tMs) },
    { type: 'mesh', mesh: createBenchMesh() },
    pose,
  ]);
  await sendAsPhone(page, address, 'Student 1', [
    { ...state, runId: SECOND_RUN_ID, followedRunId: runId },
    {
      type: 'run:points',
      runId: SECOND_RUN_ID,
      startIndex: 0,
      points: points.map((point) => ({ ...point, z: 1.003 * point.z })),
    },
    { ...pose, pose: composePoses(turn, pose.pose) },
  ]);
}

/** One phone without video that is armed, or that has finished its drop. */
export function streamDropState(
  page: Page,
  address: PairingAddress,
  displayName: string,
  status: 'armed' | 'done',
) {
  const { run, track } = buildClipRun({});
  const { id: runId, params, liquid, scaleMarks, events } = run;
  const state = {
    type: 'run:state',
    runId,
    status,
    conditions: { params, liquid },
    scaleMarks,
    followedRunId: null,
  } as const;
  return sendAsPhone(
    page,
    address,
    displayName,
    status === 'armed'
      ? [{ ...state, events: [] }]
      : [
          { ...state, events },
          { type: 'run:points', runId, startIndex: 0, points: track.points },
        ],
  );
}
