import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from './runVideoTask';

export interface VideoTask {
  /** Null while no task runs. */
  fraction: number | null;
  /** Of the latest task; a cancelled one has none. */
  error: unknown;
  /** Cancels the task in progress first. */
  start(task: (control: Required<TaskControl>) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** The progress and failure of one cancellable task at a time. Unmounting cancels it. */
export function useVideoTask(): VideoTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function cancel(): void {
    abortController.current?.abort();
    setFraction(null);
    setError(null);
  }

  const start: VideoTask['start'] = async (task) => {
    cancel();
    const { signal } = (abortController.current = new AbortController());
    const onProgress = (nextFraction: number | null): void => {
      if (!signal.aborted) setFraction(nextFraction);
    };
    onProgress(0);
    try {
      await task({ signal, onProgress });
    } catch (taskError) {
      if (!signal.aborted) setError(taskError);
    }
    onProgress(null);
  };

  return { fraction, error, start, cancel };
}
