import { randomUUID } from 'node:crypto';

import { requireConnection, requireLibrary } from '@/app/features/account/profileContext';
import { saveCalibration } from '@/app/features/library/calibrationThunks';
import { getRunVideoPath } from '@/app/features/library/paths';
import { createRun } from '@/app/features/library/runThunks';
import { updateConnectivity } from '@/app/features/sync/syncThunks';
import { loadStoredState } from '@/app/store/loadStoredState';
import type { AppDispatch, AppStore, PlatformServices } from '@/app/store/types';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
import { buildCalibration, buildRun, buildTrack } from '@/test/fakes/runs';
import { createFakeServices } from '@/test/fakes/services';
import type { LibraryRun, RunFilter } from '@/types/library';
import type { Run, RunAttachments, RunTrack } from '@/types/run';

import { createTestStore } from './testStore';

export const REFERENCE_JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

interface RecordingOptions {
  run?: Partial<Run>;
  track?: RunTrack;
  video?: Uint8Array;
  attachments?: RunAttachments;
}

/** The app's store on storage that outlives a restart. */
export class TestPhone {
  readonly services = createFakeServices();
  keyValueStore = createFakeKeyValueStore();
  store: AppStore;

  constructor(private readonly overrides: Partial<PlatformServices> = {}) {
    this.store = this.createStore();
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get library() {
    return this.dispatch((_dispatch, _getState, dependencies) => requireLibrary(dependencies));
  }

  get connection() {
    return this.dispatch((_dispatch, _getState, dependencies) => requireConnection(dependencies));
  }

  /** The running app can write nothing more, and its sync engine ends. */
  kill() {
    this.keyValueStore.remainingWriteCount = 0;
    this.dispatch(
      (_dispatch, _getState, { profileContext }) => void profileContext?.connection?.syncEngine.stop(),
    );
  }

  async restart() {
    this.kill();
    this.keyValueStore = createFakeKeyValueStore(this.keyValueStore.values);
    this.store = this.createStore();
    await this.dispatch(loadStoredState());
  }

  /** Resolves when synchronisation has nothing more to do at once. */
  setNetwork(network: 'wifi' | 'cellular' | 'offline') {
    return this.dispatch(
      updateConnectivity({ isOnline: network !== 'offline', isMetered: network === 'cellular' }),
    );
  }

  async calibrate() {
    const calibration = buildCalibration({ id: randomUUID() });
    await this.dispatch(saveCalibration({ calibration, referenceJpeg: REFERENCE_JPEG, mesh: null }));
    return calibration.id;
  }

  async recordRun({ run, track = buildTrack(), video, attachments }: RecordingOptions = {}) {
    const id = run?.id ?? randomUUID();
    if (video) await this.services.fileStore.write(getRunVideoPath(id), video);
    const videoField = video && {
      key: null,
      startMs: 0,
      durationMs: 2000,
      imageSize: { width: 720, height: 1280 },
    };
    return this.dispatch(
      createRun({ run: buildRun({ id, video: videoField ?? null, ...run }, track), track, attachments }),
    );
  }

  async getRun(runId: string): Promise<LibraryRun | undefined> {
    return (await this.library.runs.getRuns([runId]))[0];
  }

  async listRunIds(filter: RunFilter = {}) {
    return (await this.library.runs.query(filter)).map(({ id }) => id);
  }

  listFiles(runId: string) {
    return [...this.services.fileStore.files.keys()].filter((path) => path.includes(runId));
  }

  private createStore() {
    return createTestStore({ ...this.services, keyValueStore: this.keyValueStore, ...this.overrides });
  }
}
