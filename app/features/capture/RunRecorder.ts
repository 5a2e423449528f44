import type { Size } from '@/types/geometry';
import type { CrashReporter, FileStore } from '@/types/services';
import type { SpatialSession, SpatialSessionEvent, Unsubscribe } from '@/types/spatialSession';

import type { DropTracker, DropUpdate } from './DropTracker';
import type { RecordedDrop, RunHeader, RunJournal } from './RunJournal';

/** About a minute of video. */
export const MIN_FREE_BYTES = 30_000_000;

/** At 60 fps this is 54,000 samples and about 450 MB of video, both within what the server accepts. */
export const MAX_RECORDING_MS = 15 * 60_000;

export class StorageFullError extends Error {
  constructor(freeBytes: number) {
    super(`freeBytes is ${freeBytes}; recording needs at least ${MIN_FREE_BYTES}.`);
  }
}

export interface RecordingOutcome {
  drop: RecordedDrop;
  wasInterrupted: boolean;
  hasTimedOut: boolean;
  videoFailure: 'storageFull' | 'encoder' | null;
}

export interface RecordingRequest {
  header: RunHeader;
  videoPath: string;
  imageSize: Size;
}

/** `run` is null between drops. */
export type RecorderUpdate = DropUpdate & { run: RunHeader | null };

interface Dependencies {
  spatialSession: SpatialSession;
  fileStore: FileStore;
  crashReporter: CrashReporter;
  tracker: DropTracker;
  journal: RunJournal;
}

/** Records one drop at a time: its video, and its track into the journal. */
export class RunRecorder {
  private header: RunHeader | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Called outside the frame callback, so that a slow listener never holds up a frame. */
  subscribeToUpdates(listener: (update: RecorderUpdate) => void): Unsubscribe {
    return this.dependencies.tracker.subscribeToUpdates((update) =>
      listener({ ...update, run: update.status === 'idle' ? null : this.header }),
    );
  }

  /**
   * Arms the tracker, and resolves when the drop has ended: at the bottom, on `tracker.stop()`, on an
   * interruption, after `MAX_RECORDING_MS`, or when `signal` aborts. The journal remains until the caller
   * has saved the drop.
   */
  async record(request: RecordingRequest, signal: AbortSignal): Promise<RecordingOutcome> {
    const { spatialSession, fileStore, tracker, journal } = this.dependencies;
    const freeBytes = await fileStore.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) throw new StorageFullError(freeBytes);
    await journal.begin(request.header);

    const problems: Omit<RecordingOutcome, 'drop'> = {
      wasInterrupted: false,
      hasTimedOut: false,
      videoFailure: null,
    };
    const handleEvent = (event: SpatialSessionEvent): void => {
      if (event.kind === 'recordingFailed') problems.videoFailure = event.cause;
      if (event.kind === 'interrupted' || event.kind === 'failed') {
        problems.wasInterrupted = true;
        tracker.stop();
      }
    };
    const stopTracker = (): void => tracker.stop();
    const unsubscribeFromEvents = spatialSession.subscribeToEvents(handleEvent);
    signal.addEventListener('abort', stopTracker);
    const timeout = setTimeout(() => {
      problems.hasTimedOut = true;
      tracker.stop();
    }, MAX_RECORDING_MS);

    try {
      await spatialSession.setCameraLocked(true);
      const originMs = tracker.frameTimeMs;
      await spatialSession.startRecording(request.videoPath);
      this.header = request.header;
      const tracking = this.writeTrackToJournal();
      tracker.arm(originMs);
      if (signal.aborted || problems.wasInterrupted) tracker.stop();
      await tracking;
      if (!(await this.finishVideo(request, originMs))) problems.videoFailure ??= 'encoder';
    } finally {
      clearTimeout(timeout);
      unsubscribeFromEvents();
      signal.removeEventListener('abort', stopTracker);
      await spatialSession.setCameraLocked(false).catch(this.reportError);
    }

    const drop = await journal.read();
    if (!drop) throw new Error(`The journal of run ${request.header.id} is unreadable.`);
    return { drop, ...problems };
  }

  /** Resolves with the drop's last update. */
  private writeTrackToJournal(): Promise<void> {
    const { tracker, journal } = this.dependencies;
    return new Promise((resolve) => {
      const unsubscribe = tracker.subscribeToUpdates((update) => {
        void journal.appendTrack(update);
        if (update.status !== 'done') return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves to whether there is a video. */
  private async finishVideo({ imageSize }: RecordingRequest, originMs: number): Promise<boolean> {
    const { spatialSession, journal } = this.dependencies;
    const recording = await spatialSession.stopRecording().catch(this.reportError);
    if (!recording) return false;
    const { startMs, durationMs } = recording;
    await journal.appendVideo({ key: null, startMs: startMs - originMs, durationMs, imageSize });
    return true;
  }

  private reportError = (error: unknown): void => this.dependencies.crashReporter.reportError(error);
}
