/** The messages between the page and the video worker. */
import type { TimeWindow } from '@/types/analysis';
import type { DetectorSetup } from '@/types/detector';
import type { Size } from '@/types/geometry';
import type { KeyEvent, RunTrack } from '@/types/run';
import type { CameraMotion } from '@/utils/vision/CameraMotionMonitor';

/** The server's limits for a run's video and for its track. */
export const MAX_FILE_SIZE_BYTES = 1_000_000_000;
export const MAX_FRAME_COUNT = 100_000;

export type VideoProblem =
  | 'unsupportedBrowser'
  | 'unsupportedCodec'
  | 'unknownFormat'
  | 'noVideoTrack'
  | 'tooLarge'
  | 'incomplete'
  | 'damaged'
  | 'workerFailed';

export class VideoError extends Error {
  constructor(
    readonly problem: VideoProblem,
    message: string,
    /** The codec's name, for `unsupportedCodec`. */
    readonly codec = '',
  ) {
    super(message);
  }
}

export interface VideoDetails {
  /** After rotation, with square pixels. */
  imageSize: Size;
  /** Of playback. */
  frameRateHz: number;
  durationMs: number;
  /** How much shorter a truncated file is than its header declares; otherwise 0. */
  missingDurationMs: number;
}

export interface TrackedVideo {
  track: RunTrack;
  events: KeyEvent[];
  cameraMotion: CameraMotion;
}

export interface VideoClip extends TimeWindow {
  blob: Blob;
}

/**
 * `positionMs` is playback time from the file's first frame. `timeScale` turns that into real time,
 * which is the clock of every `tMs` and `TimeWindow`.
 */
export interface VideoTasks {
  readDetails: { request: { file: File }; result: VideoDetails };
  readFrame: { request: { file: File; positionMs: number }; result: Blob };
  trackBall: {
    request: { file: File; setup: DetectorSetup; timeScale: number; positionMs: number };
    result: TrackedVideo;
  };
  extractClip: { request: { file: File; range: TimeWindow; timeScale: number }; result: VideoClip };
}

export type TaskName = keyof VideoTasks;
export type TaskRequest<Name extends TaskName> = VideoTasks[Name]['request'];
export type TaskResult<Name extends TaskName> = VideoTasks[Name]['result'];

export type WorkerMessage<Name extends TaskName = TaskName> =
  | { kind: 'progress'; fraction: number }
  | { kind: 'result'; result: TaskResult<Name> }
  | { kind: 'error'; problem: VideoProblem; message: string; codec: string };
