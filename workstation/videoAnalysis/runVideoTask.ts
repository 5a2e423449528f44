import {
  type TaskName,
  type TaskRequest,
  type TaskResult,
  VideoError,
  type WorkerMessage,
} from './videoTasks';

export interface TaskControl {
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Runs one task in a worker of its own, which `signal` terminates. Otherwise it rejects with a `VideoError`. */
export async function runVideoTask<Name extends TaskName>(
  name: Name,
  request: TaskRequest<Name>,
  { signal, onProgress }: TaskControl,
): Promise<TaskResult<Name>> {
  signal.throwIfAborted();
  const worker = new Worker(new URL('./worker/main', window.location.href));
  try {
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      worker.onerror = () => reject(new VideoError('workerFailed', `The worker for ${name} did not load`));
      worker.onmessage = ({ data }: MessageEvent<WorkerMessage<Name>>) => {
        if (data.kind === 'progress') onProgress?.(data.fraction);
        else if (data.kind === 'result') resolve(data.result);
        else reject(new VideoError(data.problem, data.message, data.codec));
      };
      worker.postMessage({ name, request });
    });
  } finally {
    worker.terminate();
  }
}
