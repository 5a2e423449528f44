import type { LiveRun, Sender, ServerMessage } from '@/types/realtime';
import type { Unsubscribe } from '@/types/spatialSession';

import type { RealtimeClient } from './RealtimeClient';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

function isSameSender(first: Sender, second: Sender): boolean {
  return first.deviceId === second.deviceId && first.userId === second.userId;
}

function applyRunState(runs: LiveRun[], message: MessageOfType<'run:state'>): LiveRun[] {
  const { type, channelId, ...state } = message;
  const previous = runs.find(({ sender }) => isSameSender(sender, state.sender));
  const run = { ...state, points: previous?.runId === state.runId ? previous.points : [] };
  return previous ? runs.map((entry) => (entry === previous ? run : entry)) : [...runs, run];
}

function applyRunPoints(runs: LiveRun[], message: MessageOfType<'run:points'>): LiveRun[] {
  const { runId, startIndex, points } = message;
  const run = runs.find((entry) => entry.runId === runId && isSameSender(entry.sender, message.sender));
  if (!run || startIndex > run.points.length || startIndex + points.length <= run.points.length) return runs;
  const track = run.points.slice(0, startIndex).concat(points);
  return runs.map((entry) => (entry === run ? { ...run, points: track } : entry));
}

function removeOfflineSenders(runs: LiveRun[], onlineDeviceIds: string[]): LiveRun[] {
  const remaining = runs.filter(({ sender }) => onlineDeviceIds.includes(sender.deviceId));
  return remaining.length === runs.length ? runs : remaining;
}

/** Applies the receiver's rules of docs/realtime.md. Returns `runs` itself when nothing changes. */
export function reduceLiveRuns(runs: LiveRun[], message: ServerMessage): LiveRun[] {
  switch (message.type) {
    case 'run:state':
      return applyRunState(runs, message);
    case 'run:points':
      return applyRunPoints(runs, message);
    case 'room:state':
      return removeOfflineSenders(
        runs,
        message.room.members.flatMap((member) => member.onlineDeviceIds),
      );
    case 'workstation:state':
      return removeOfflineSenders(
        runs,
        message.workstation.phones.map((phone) => phone.deviceId),
      );
    default:
      return runs;
  }
}

/** Reports one entry per other phone of `channelId`. Call it before joining, which repeats the live runs. */
export function subscribeToLiveRuns(
  client: RealtimeClient,
  channelId: string,
  listener: (runs: LiveRun[]) => void,
): Unsubscribe {
  let runs: LiveRun[] = [];
  return client.subscribe((message) => {
    if (!('channelId' in message) || message.channelId !== channelId) return;
    const previousRuns = runs;
    runs = reduceLiveRuns(runs, message);
    if (runs !== previousRuns) listener(runs);
  });
}
