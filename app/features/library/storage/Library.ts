import type { Calibration } from '@/types/calibration';
import type { Preset, Simulation } from '@/types/parameters';
import type { FileStore } from '@/types/services';
import type { CryptoProvider, KeyValueStore } from '@/types/storage';

import { Collection } from './Collection';
import { ProfileStorage } from './ProfileStorage';
import { type RunChangeEvent, RunRepository } from './RunRepository';

/** Its collection entry is pending from the upload of the calibration until that of its files. */
export interface CalibrationRecord extends Calibration {
  directory: string;
  hasMesh: boolean;
  /** Whether the server has the calibration; one that no run or room uses is never uploaded. */
  isUploaded: boolean;
}

export type LibraryEvent =
  | { kind: 'runs'; changes: RunChangeEvent[] }
  | { kind: 'presets' | 'simulations' | 'calibrations'; hasPendingWork: boolean };

export interface LibraryServices {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  crypto: CryptoProvider;
}

/** Everything that one profile stores on the phone. Constructing it reads nothing. */
export class Library {
  readonly storage: ProfileStorage;
  readonly crypto: CryptoProvider;
  readonly runs: RunRepository;
  readonly presets: Collection<Preset>;
  readonly simulations: Collection<Simulation>;
  readonly calibrations: Collection<CalibrationRecord>;
  private readonly listeners = new Set<(event: LibraryEvent) => void>();

  constructor(profileKey: string, { keyValueStore, fileStore, crypto }: LibraryServices) {
    this.storage = new ProfileStorage(profileKey, keyValueStore, fileStore);
    this.crypto = crypto;
    this.runs = new RunRepository(this.storage, (changes) => this.emit({ kind: 'runs', changes }));
    this.presets = this.createCollection('presets');
    this.simulations = this.createCollection('simulations');
    this.calibrations = this.createCollection('calibrations');
  }

  subscribe(listener: (event: LibraryEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emit(event: LibraryEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  private createCollection<Item extends { id: string }>(
    kind: 'presets' | 'simulations' | 'calibrations',
  ): Collection<Item> {
    return new Collection(this.storage, kind, (hasPendingWork) => this.emit({ kind, hasPendingWork }));
  }
}
