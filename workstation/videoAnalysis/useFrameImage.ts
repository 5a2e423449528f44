import { useEffect, useState } from 'react';

import { runVideoTask } from './runVideoTask';

/** Lets the slider settle before a worker is started. */
const SEEK_DELAY_MS = 60;

interface FrameImage {
  /** The previous frame stays until the next is decoded; null before the first. */
  uri: string | null;
  error: unknown;
}

export function useFrameImage(file: File, positionMs: number): FrameImage {
  const [uri, setUri] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => (uri ? () => URL.revokeObjectURL(uri) : undefined), [uri]);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const timeout = setTimeout(async () => {
      try {
        setUri(URL.createObjectURL(await runVideoTask('readFrame', { file, positionMs }, { signal })));
        setError(null);
      } catch (taskError) {
        if (!signal.aborted) setError(taskError);
      }
    }, SEEK_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      abortController.abort();
    };
  }, [file, positionMs]);

  return { uri, error };
}
