import {
  getPendingWork,
  hasFailed,
  MAX_TRY_COUNT,
  type PendingWork,
} from '@/app/features/library/storage/runRecord';
import { hasErrorKind, isTombstoneError, toApiError } from '@/app/services/api/errors';

import { pullChanges } from './pullChanges';
import { pushCalibrationWithFiles } from './pushCalibration';
import { pushPresetsAndSimulations } from './pushCollections';
import { pushRunVideo } from './pushMedia';
import { pushRunResult } from './pushRun';
import type { Remote } from './remote';
import { addFailure, isTransient } from './retryPolicy';
import type { UploadProgress } from './syncSlice';

export interface SyncEnvironment {
  /** False while the phone is offline or the session has expired. */
  canConnect(): boolean;
  allowsVideoUpload(): boolean;
  getRetryDelayMs(tryCount: number): number;
  onProgress(progress: UploadProgress | null): void;
  onUnexpectedError(error: unknown): void;
}

/** Sends one account's pending work in order of urgency, and pulls its changes. Storage is the only queue. */
export class SyncEngine {
  private activeLoop: Promise<void> | null = null;
  private isPassRequested = false;
  private isPullRequested = false;
  private isServerReachableAgain = false;
  private isStopped = false;
  /** By run id or task name; present while the backoff lasts. */
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly taskTryCounts = new Map<string, number>();
  private readonly resultPushes = new Map<string, Promise<void>>();
  /** By run id: the user's own choice to send or hold a video, which overrides the policy. */
  private readonly videoOverrides = new Map<string, 'send' | 'hold'>();

  constructor(
    private readonly remote: Remote,
    private readonly environment: SyncEnvironment,
  ) {}

  /** Resolves when no work is left that can be done now. It never rejects. */
  push(): Promise<void> {
    this.isPassRequested = true;
    this.activeLoop ??= this.runLoop();
    return this.activeLoop;
  }

  /** Ends every backoff, pushes and pulls. */
  synchronize(): Promise<void> {
    this.clearBackoff();
    this.isPullRequested = true;
    return this.push();
  }

  /** Gives runs a new set of tries; `includesVideo` overrides the video upload policy for them. */
  async retryRuns(runIds: string[], includesVideo: boolean): Promise<void> {
    if (includesVideo) runIds.forEach((runId) => this.videoOverrides.set(runId, 'send'));
    await this.remote.library.runs.updateMany(runIds, (record) => record && { ...record, failure: null });
    await this.synchronize();
  }

  /** Holds a video after its current chunk, and returns the other requested videos to the policy. */
  pauseVideo(runId: string): void {
    for (const [id, override] of this.videoOverrides) {
      if (override === 'send') this.videoOverrides.delete(id);
    }
    this.videoOverrides.set(runId, 'hold');
  }

  /** Sends a run's result ahead of the queue, and rejects on failure. */
  pushResult(runId: string): Promise<void> {
    const onProgress = (fraction: number): void =>
      this.environment.onProgress({ runId, stage: 'result', fraction });
    const push =
      this.resultPushes.get(runId) ??
      pushRunResult(this.remote, runId, onProgress).finally(() => this.resultPushes.delete(runId));
    this.resultPushes.set(runId, push);
    return push;
  }

  /** Starts no further work, and resolves when the request in flight has settled. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.clearBackoff();
    await this.activeLoop;
  }

  private canRun(): boolean {
    return !this.isStopped && this.environment.canConnect();
  }

  /** Files give way to newer work between two chunks, so a result never waits for a video. */
  private shouldPauseFiles(): boolean {
    return this.isPassRequested || !this.canRun();
  }

  private clearBackoff(): void {
    this.retryTimers.forEach(clearTimeout);
    this.retryTimers.clear();
    this.taskTryCounts.clear();
  }

  private async runLoop(): Promise<void> {
    do {
      this.isPassRequested = false;
      await this.runPass().catch(this.environment.onUnexpectedError);
    } while (this.isPassRequested);
    this.activeLoop = null;
  }

  private async runPass(): Promise<void> {
    if (!this.canRun()) return;
    const { remote } = this;
    await this.tryRuns('result');
    await this.tryTask('collections', () => pushPresetsAndSimulations(remote));
    if (this.isPullRequested) await this.tryTask('pull', () => this.pull());
    await this.tryTask('calibrations', async () => {
      const control = { shouldPause: () => this.shouldPauseFiles(), onChunkSent: () => undefined };
      for (const { item } of await remote.library.calibrations.listPending()) {
        if (!this.shouldPauseFiles()) await pushCalibrationWithFiles(remote, item.id, control);
      }
    });
    await this.tryRuns('video');
    if (!this.isPassRequested) this.isServerReachableAgain = false;
  }

  private async pull(): Promise<void> {
    this.isPullRequested = false;
    try {
      await pullChanges(this.remote);
    } catch (error) {
      this.isPullRequested = true;
      throw error;
    }
    // Runs that failed during an outage get one more try without the user having to ask.
    this.isServerReachableAgain = true;
    this.isPassRequested = true;
  }

  private allowsVideo(runId: string): boolean {
    const override = this.videoOverrides.get(runId);
    return override ? override === 'send' : this.environment.allowsVideoUpload();
  }

  private async tryRuns(work: PendingWork): Promise<void> {
    const { runs } = this.remote.library;
    for (const { id, pendingWork } of await runs.listPending()) {
      if (work === 'video' ? this.shouldPauseFiles() : !this.canRun()) return;
      if (pendingWork !== work || this.retryTimers.has(id) || (work === 'video' && !this.allowsVideo(id)))
        continue;
      const record = await runs.get(id);
      if (!record || getPendingWork(record) !== work) continue;
      const isRecoverable = this.isServerReachableAgain && record.failure && isTransient(record.failure.kind);
      if (!hasFailed(record) || isRecoverable) await this.tryRun(id, work);
    }
  }

  private async tryRun(runId: string, work: PendingWork): Promise<void> {
    const { runs } = this.remote.library;
    const clearFailure = (): Promise<void> => runs.update(runId, (record) => ({ ...record, failure: null }));
    runs.setUploadingRun(runId);
    this.environment.onProgress({ runId, stage: work, fraction: 0 });
    try {
      if (work === 'result') {
        await this.pushResult(runId);
      } else {
        await pushRunVideo(this.remote, runId, {
          shouldPause: () => this.shouldPauseFiles() || !this.allowsVideo(runId),
          onChunkSent: (fraction) => {
            this.environment.onProgress({ runId, stage: work, fraction });
            // A lossy link that still makes progress must not use up the tries.
            return clearFailure();
          },
        });
      }
      await clearFailure();
    } catch (error) {
      await this.handleRunError(runId, error);
    } finally {
      runs.setUploadingRun(null);
      this.environment.onProgress(null);
    }
  }

  private async handleRunError(runId: string, error: unknown): Promise<void> {
    const { runs } = this.remote.library;
    if (isTombstoneError(error)) return runs.update(runId, () => 'purge');
    if (!this.canRun()) return;
    if (hasErrorKind(error, 'unexpected')) this.environment.onUnexpectedError(error);
    await runs.update(runId, (record) => {
      const failure = addFailure(record.failure, toApiError(error));
      this.scheduleRetry(runId, failure.tryCount);
      return { ...record, failure };
    });
  }

  /** Runs work that belongs to no single run, with the same backoff. */
  private async tryTask(name: string, task: () => Promise<void>): Promise<void> {
    if (!this.canRun() || this.retryTimers.has(name)) return;
    try {
      await task();
      this.taskTryCounts.delete(name);
    } catch (error) {
      if (hasErrorKind(error, 'unexpected')) this.environment.onUnexpectedError(error);
      const tryCount = (this.taskTryCounts.get(name) ?? 0) + 1;
      this.taskTryCounts.set(name, tryCount);
      this.scheduleRetry(name, tryCount);
    }
  }

  private scheduleRetry(key: string, tryCount: number): void {
    if (tryCount >= MAX_TRY_COUNT || !this.canRun()) return;
    const retryUpload = (): void => {
      this.retryTimers.delete(key);
      void this.push();
    };
    this.retryTimers.set(key, setTimeout(retryUpload, this.environment.getRetryDelayMs(tryCount)));
  }
}
