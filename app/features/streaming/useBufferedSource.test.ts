import { renderHook } from '@testing-library/react-native';

import type { DropSource } from '@/app/features/capture/useRunPublisher';
import type { CaptureStatus } from '@/types/detector';

import { useBufferedSource } from './useBufferedSource';

function renderSource() {
  const listeners: Parameters<DropSource['subscribeToUpdates']>[0][] = [];
  const source: DropSource = {
    subscribeToUpdates(listener) {
      listeners.push(listener);
      return () => {};
    },
  };
  const { result } = renderHook(() => useBufferedSource(source));

  function emitUpdate(status: CaptureStatus, timesMs: number[]) {
    const points = timesMs.map((tMs) => ({ tMs, x: 0, y: 0, z: 0, confidence: 1 }));
    const update = { status, points, events: [], observations: [], cameraPath: [], camera: null, run: null };
    listeners.forEach((listener) => listener(update));
  }
  function collectTimes() {
    const timesMs: number[] = [];
    result.current.subscribeToUpdates(({ points }) => timesMs.push(...points.map(({ tMs }) => tMs)));
    return timesMs;
  }
  return { emitUpdate, collectTimes };
}

test('a listener that subscribes during a drop receives each of its points once', () => {
  const { emitUpdate, collectTimes } = renderSource();
  emitUpdate('tracking', [1, 2]);
  const timesMs = collectTimes();
  emitUpdate('tracking', [3]);
  emitUpdate('tracking', [4]);
  expect(timesMs).toEqual([1, 2, 3, 4]);
});

test('the points of an earlier drop are not repeated', () => {
  const { emitUpdate, collectTimes } = renderSource();
  emitUpdate('done', [1, 2]);
  emitUpdate('idle', []);
  const timesMs = collectTimes();
  emitUpdate('tracking', [3]);
  expect(timesMs).toEqual([3]);
});
