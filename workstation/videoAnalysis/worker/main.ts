import {
  type TaskName,
  type TaskRequest,
  type TaskResult,
  VideoError,
  type WorkerMessage,
} from '../videoTasks';
import { extractClip } from './extractClip';
import { readDetails, readFrame } from './readVideo';
import { trackBall } from './trackBall';

const TASKS: {
  [Name in TaskName]: (
    request: TaskRequest<Name>,
    onProgress: (fraction: number) => void,
  ) => Promise<TaskResult<Name>>;
} = { readDetails, readFrame, trackBall, extractClip };

function sendMessage(message: WorkerMessage): void {
  self.postMessage(message);
}

async function runTask<Name extends TaskName>(name: Name, request: TaskRequest<Name>): Promise<void> {
  try {
    const result = await TASKS[name](request, (fraction) => sendMessage({ kind: 'progress', fraction }));
    sendMessage({ kind: 'result', result });
  } catch (error) {
    const { problem, message, codec } =
      error instanceof VideoError ? error : new VideoError('damaged', String(error));
    sendMessage({ kind: 'error', problem, message, codec });
  }
}

self.onmessage = ({ data }) => runTask(data.name, data.request);
