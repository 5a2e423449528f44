import { useCallback, useEffect, useState } from 'react';

interface PlaybackOptions {
  startMs: number;
  endMs: number;
  /** Timeline milliseconds per real millisecond. */
  rate: number;
  autoPlay?: boolean;
}

export interface Playback {
  cursorMs: number;
  isPlaying: boolean;
  /** Resumes, or starts again when the cursor is at the end. */
  play(): void;
  pause(): void;
  seek(tMs: number): void;
  restart(): void;
}

/** A time cursor that advances on animation frames, and requests none while paused or at the end. */
export function usePlayback({ startMs, endMs, rate, autoPlay = false }: PlaybackOptions): Playback {
  const [positionMs, setPositionMs] = useState(startMs);
  const [isRequested, setIsRequested] = useState(autoPlay);
  const cursorMs = Math.min(Math.max(positionMs, startMs), endMs);
  const isPlaying = isRequested && cursorMs < endMs;

  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs = performance.now();
    let frameId = requestAnimationFrame(function advanceCursor() {
      const timeMs = performance.now();
      const stepMs = (timeMs - previousTimeMs) * rate;
      previousTimeMs = timeMs;
      setPositionMs((currentMs) => Math.max(currentMs, startMs) + stepMs);
      frameId = requestAnimationFrame(advanceCursor);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, rate, startMs]);

  const restart = useCallback(() => {
    setPositionMs(startMs);
    setIsRequested(true);
  }, [startMs]);

  return {
    cursorMs,
    isPlaying,
    play: () => (cursorMs < endMs ? setIsRequested(true) : restart()),
    pause: () => setIsRequested(false),
    seek: (tMs) => {
      setIsRequested(isPlaying);
      setPositionMs(tMs);
    },
    restart,
  };
}
