import { act, renderHook } from '@testing-library/react-native';

import { usePlayback } from './usePlayback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPlayback(rate: number) {
  return renderHook(() => usePlayback({ startMs: 1000, endMs: 3000, rate, autoPlay: true })).result;
}

describe('usePlayback', () => {
  it('advances at the given rate', () => {
    const playback = renderPlayback(0.25);

    act(() => jest.advanceTimersByTime(1600));

    expect(Math.abs(playback.current.cursorMs - 1400)).toBeLessThan(5);
  });

  it('requests no animation frame once it reaches the end', () => {
    const playback = renderPlayback(10);

    act(() => jest.advanceTimersByTime(1000));

    expect(playback.current).toMatchObject({ cursorMs: 3000, isPlaying: false });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stays paused when the user seeks back from the end', () => {
    const playback = renderPlayback(10);
    act(() => jest.advanceTimersByTime(1000));

    act(() => playback.current.seek(1500));

    expect(playback.current).toMatchObject({ cursorMs: 1500, isPlaying: false });
  });

  it('plays from the start when the cursor is at the end', () => {
    const playback = renderPlayback(10);
    act(() => jest.advanceTimersByTime(1000));

    act(() => playback.current.play());

    expect(playback.current).toMatchObject({ cursorMs: 1000, isPlaying: true });
  });
});
